import { PROPERTY_TYPES } from "@piljido/domain";
import type { ComparablesQuery, PropertyType } from "@piljido/domain";
import { EnumParam, NumberParam } from "../../../common/index.js";

export class ComparablesQueryDto implements ComparablesQuery {
  @EnumParam(PROPERTY_TYPES, {
    description: "By default, the lot's latest deal or its register decides.",
  })
  readonly type?: PropertyType;

  @NumberParam({
    min: 0.01,
    description: "A unit's exclusive area, or a whole property's land area.",
  })
  readonly areaM2?: number;
}
