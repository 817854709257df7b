import type { LngLat } from "@piljido/domain";
import { PolygonParam } from "../../../common/index.js";

export class AgesQueryDto {
  @PolygonParam({ required: true })
  readonly polygon: LngLat[];
}
