import { PROJECT_TYPES, STAGES, ZONE_STATUSES } from "@piljido/domain";
import type {
  ProjectType,
  Stage,
  ZoneFilter,
  ZoneStatus,
} from "@piljido/domain";
import { IntParam, ListParam } from "../../../common/index.js";

export class ZoneFilterDto implements ZoneFilter {
  @ListParam(undefined, { description: "Names from /zones/districts." })
  readonly districts?: string[];

  @ListParam(STAGES, { description: "All but completed by default." })
  readonly stages?: Stage[];

  @ListParam(ZONE_STATUSES, { description: "All but canceled by default." })
  readonly statuses?: ZoneStatus[];

  @ListParam(PROJECT_TYPES, { description: "A zone's type or its method." })
  readonly projectTypes?: ProjectType[];

  @ListParam(undefined, { description: "Names from /zones/contractors." })
  readonly contractors?: string[];

  @IntParam()
  readonly householdsMin?: number;

  @IntParam()
  readonly householdsMax?: number;

  @IntParam()
  readonly generalUnitsMin?: number;

  @IntParam()
  readonly generalUnitsMax?: number;

  @IntParam()
  readonly memberUnitsMin?: number;

  @IntParam()
  readonly memberUnitsMax?: number;
}
