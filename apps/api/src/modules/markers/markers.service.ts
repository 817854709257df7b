import { Injectable } from "@nestjs/common";
import {
  DEAL_TYPES,
  MIN_ZOOM,
  PROPERTY_TYPES,
  type MarkersQuery,
} from "@piljido/domain";
import { featureCollection } from "../../common/index.js";
import { MarkersRepository } from "./markers.repository.js";

@Injectable()
export class MarkersService {
  constructor(private readonly repository: MarkersRepository) {}

  async list(query: MarkersQuery): Promise<Buffer> {
    if (query.zoom < MIN_ZOOM.markers) return featureCollection([]);

    const { types = PROPERTY_TYPES, dealTypes = ["sale"], from, to } = query;
    const isSalesOnly = dealTypes.every((type) => type === "sale");
    const isPrepared =
      types.length === PROPERTY_TYPES.length &&
      !from &&
      !to &&
      (isSalesOnly || dealTypes.length === DEAL_TYPES.length);
    return isPrepared
      ? this.repository.prepared(query, isSalesOnly)
      : this.repository.filtered({ ...query, dealTypes });
  }
}
