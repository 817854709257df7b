import { BadRequestException, Injectable } from "@nestjs/common";
import { bboxAreaM2, M2_PER_KM2 } from "@piljido/domain";
import { BaseLayerRepository } from "./base-layer.repository.js";
import type { BaseLayerQueryDto } from "./dto/base-layer-query.dto.js";

export const DETAIL = { minZoom: 12, maxKm2: 10_000 };

@Injectable()
export class BaseLayerService {
  constructor(private readonly repository: BaseLayerRepository) {}

  find({ bbox, zoom }: BaseLayerQueryDto): Promise<Buffer> {
    const isDetailed = zoom >= DETAIL.minZoom;
    if (isDetailed && bboxAreaM2(bbox) > DETAIL.maxKm2 * M2_PER_KM2)
      throw new BadRequestException(
        `bbox must cover at most ${DETAIL.maxKm2} km² from zoom ${DETAIL.minZoom}`,
      );
    return this.repository.features(bbox, Math.floor(zoom), isDetailed);
  }
}
