import { Injectable } from "@nestjs/common";
import { koreanDate, type Bbox } from "@piljido/domain";
import { ParcelLayerRepository } from "./parcel-layer.repository.js";

@Injectable()
export class ParcelLayerService {
  constructor(private readonly layer: ParcelLayerRepository) {}

  /** A `ParcelLayerDto` as text. */
  geoJson(bbox: Bbox): Promise<Buffer> {
    return this.layer.geoJson(bbox, koreanDate(new Date()));
  }
}
