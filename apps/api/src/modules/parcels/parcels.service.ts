import { Injectable } from "@nestjs/common";
import {
  isMetropolitan,
  lotLabelOf,
  type ParcelDto,
  type RoadFrontage,
} from "@piljido/domain";
import { toHistory } from "./history.js";
import { parcelNotFound } from "./parcel-not-found.js";
import { ParcelsRepository } from "./parcels.repository.js";

/** The ministry's codes run from the widest road down, and also tell corner lots apart. */
const FRONTAGES: [lastCode: number, RoadFrontage][] = [
  [3, "wide"],
  [5, "medium"],
  [7, "small"],
  [9, "carLane"],
  [11, "footLane"],
  [12, "none"],
];

function frontageOf(code: number | null): RoadFrontage | null {
  return code
    ? (FRONTAGES.find(([lastCode]) => code <= lastCode)?.[1] ?? null)
    : null;
}

@Injectable()
export class ParcelsService {
  constructor(private readonly parcels: ParcelsRepository) {}

  async get(pnu: string): Promise<ParcelDto> {
    const row = await this.parcels.find(pnu);
    if (!row) throw parcelNotFound(pnu);
    const {
      regionName,
      roadFrontageCode,
      register,
      totals,
      newestDeals,
      ...parcel
    } = row;
    return {
      ...parcel,
      ...register,
      lotLabel: lotLabelOf(parcel.dongName, parcel.pnu),
      address: lotLabelOf(regionName, parcel.pnu),
      roadFrontage: frontageOf(roadFrontageCode),
      hasUnits:
        (parcel.hasUnits || totals.hasUnitDeals) && isMetropolitan(parcel.pnu),
      history: toHistory({ totals, newestDeals }),
    };
  }
}
