import { UNIT_PROPERTY_TYPES } from "@piljido/domain";
import type { JeonseRatioQuery, PropertyType } from "@piljido/domain";
import { EnumParam, NumberParam } from "../../../common/index.js";

export class JeonseRatioQueryDto implements JeonseRatioQuery {
  @EnumParam(UNIT_PROPERTY_TYPES, { required: true })
  readonly type: PropertyType;

  @NumberParam({
    required: true,
    description: "The least exclusive area, in m².",
  })
  readonly areaMin: number;

  @NumberParam({
    required: true,
    description: "The greatest exclusive area, in m².",
  })
  readonly areaMax: number;
}
