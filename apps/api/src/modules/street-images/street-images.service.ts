import { Injectable, NotFoundException } from "@nestjs/common";
import type { NearestStreetImageDto } from "@piljido/domain";
import type { NearestQueryDto } from "./dto/nearest-query.dto.js";
import { StreetImagesRepository } from "./street-images.repository.js";

export const NEAR_METERS = 60;

@Injectable()
export class StreetImagesService {
  constructor(private readonly repository: StreetImagesRepository) {}

  async nearest({ lng, lat }: NearestQueryDto): Promise<NearestStreetImageDto> {
    const found = await this.repository.nearest([lng, lat], NEAR_METERS);
    if (!found) return { image: null };
    const { id, ...details } = found;
    return { image: { url: `/street-images/${id}`, ...details } };
  }

  async jpeg(id: string): Promise<Buffer> {
    const jpeg = await this.repository.jpeg(id);
    if (!jpeg) throw new NotFoundException("There is no such photo");
    return jpeg;
  }
}
