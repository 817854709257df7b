import type { Bbox } from "@piljido/domain";
import { BboxParam, ZoomParam } from "../../../common/index.js";

export class BaseLayerQueryDto {
  @BboxParam({ required: true, unlimited: true })
  readonly bbox: Bbox;

  @ZoomParam({ required: true })
  readonly zoom: number;
}
