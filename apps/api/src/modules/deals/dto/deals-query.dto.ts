import { IntersectionType } from "@nestjs/swagger";
import { PLACEMENTS } from "@piljido/domain";
import type { DealsQuery, Placement } from "@piljido/domain";
import {
  BooleanParam,
  DealFilterDto,
  DongParam,
  ListParam,
  NumberParam,
  PageQueryDto,
  PnuParam,
  TextParam,
} from "../../../common/index.js";

export class DealsQueryDto
  extends IntersectionType(DealFilterDto, PageQueryDto)
  implements DealsQuery
{
  @PnuParam()
  readonly pnu?: string;

  @TextParam({ description: "A renewal zone's id." })
  readonly zoneId?: string;

  @DongParam()
  readonly dong?: string;

  @ListParam(PLACEMENTS)
  readonly placement?: Placement[];

  @BooleanParam({ description: "Whether the deal stands on a loaded parcel." })
  readonly onMap?: boolean;

  @NumberParam({ description: "The least `areaM2`." })
  readonly areaMin?: number;

  @NumberParam({ description: "The greatest `areaM2`." })
  readonly areaMax?: number;
}
