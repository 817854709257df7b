import { NumberParam } from "../../../common/index.js";

export class NearestQueryDto {
  @NumberParam({ required: true, min: -90, max: 90 })
  readonly lat: number;

  @NumberParam({ required: true, min: -180, max: 180 })
  readonly lng: number;
}
