import { THEMES } from "@piljido/domain";
import type { Theme, ThemePoiQuery } from "@piljido/domain";
import { BboxQueryDto, ListParam } from "../../../common/index.js";

export class ThemePointsQueryDto extends BboxQueryDto implements ThemePoiQuery {
  @ListParam(THEMES, { required: true })
  readonly theme: Theme[];
}
