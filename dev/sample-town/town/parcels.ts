import { composePnu, lotLabelOf } from "@piljido/domain";
import { polygonArea, polygonContains } from "d3-polygon";
import { rounded } from "../figures.js";
import { least } from "../lists.js";
import { onGround, outlineOf } from "../plan/ground.js";
import { layLots, widestRoadOf, type Lot } from "../plan/lots.js";
import { DISTRICT, DONGS, PROVINCE, type Dong } from "../plan/places.js";
import {
  along,
  cornersOf,
  leftOf,
  middleOf,
  type Point,
  type Road,
  type Shape,
} from "../plan/shapes.js";

export interface Parcel extends Lot {
  pnu: string;
  dong: Dong;
  middle: Point;
  areaM2: number;
  road?: Road;
  buildingNumber?: number;
}

/** Numbers grow along each road, odd on its left. */
function numbered(parcels: Parcel[]): Parcel[] {
  const starts = new Map<Road, number>();
  for (const { road, middle } of parcels)
    if (road)
      starts.set(
        road,
        Math.min(along(road, middle), starts.get(road) ?? Infinity),
      );
  return parcels.map((parcel) => {
    const { road, middle } = parcel;
    if (!road) return parcel;
    const steps = Math.floor(
      (along(road, middle) - (starts.get(road) ?? 0)) / 7,
    );
    return {
      buildingNumber: 2 * steps + (leftOf(road, middle) > 0 ? 1 : 2),
      ...parcel,
    };
  });
}

/** The lots of a block share a main number, as if they had been split from one field. */
export function surveyParcels(): Parcel[] {
  const latest = new Map<Dong, { block: Shape; main: number; sub: number }>();
  const parcels = layLots().map((lot) => {
    const blockMiddle = middleOf(lot.block);
    const dong = least(DONGS, ({ shape }) =>
      polygonContains(cornersOf(shape), blockMiddle) ? 0 : 1,
    );
    const last = latest.get(dong);
    const number =
      last?.block === lot.block
        ? { ...last, sub: last.sub + 1 }
        : { block: lot.block, main: (last?.main ?? 0) + 1, sub: 0 };
    latest.set(dong, number);
    return {
      ...lot,
      dong,
      pnu: composePnu(dong.code, {
        ...number,
        isMountain: lot.use === "forest",
      }),
      middle: middleOf(lot.shape),
      areaM2: groundAreaOf(lot.shape),
      road: widestRoadOf(lot.shape),
    };
  });
  return numbered(parcels);
}

export function groundAreaOf(shape: Shape): number {
  return rounded(Math.abs(polygonArea(outlineOf(shape).map(onGround))), 1);
}

export const lotAddressOf = ({ dong, pnu }: Parcel) =>
  lotLabelOf(dong.fullName, pnu);

export const shortAddressOf = ({ dong, pnu }: Parcel) =>
  lotLabelOf(dong.name, pnu);

export function streetAddressOf(parcel: Parcel): string | undefined {
  return parcel.road && `${parcel.road.name} ${parcel.buildingNumber}`;
}

export function roadAddressOf(parcel: Parcel): string | undefined {
  return (
    parcel.road &&
    `${PROVINCE.name} ${DISTRICT.name} ${streetAddressOf(parcel)}`
  );
}
