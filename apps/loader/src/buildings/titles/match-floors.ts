import { onlyOne } from "../../collections.js";
import type { Building } from "./merge-lot.js";

/** The floors that the register lists under one title. */
export interface FloorList {
  pnu: string;
  key: string;
  block: string | null;
  areaM2: number | null;
}

const AREA_TOLERANCE_M2 = 0.5;

const FITS: ((building: Building, list: FloorList) => boolean)[] = [
  (building, list) => building.block === list.block,
  (building, list) =>
    Math.abs((building.floor_area_m2 ?? NaN) - (list.areaM2 ?? NaN)) <=
    AREA_TOLERANCE_M2,
];

/** Gives floors to one lot's buildings that came without the register's key, where only one pairing fits. */
export function matchFloors(buildings: Building[], lists: FloorList[]): void {
  const areAlone = () =>
    buildings.filter(({ became_id }) => !became_id).length === 1 &&
    lists.length === 1;
  for (const fits of areAlone() ? [areAlone] : FITS) {
    const taken = new Set(buildings.map((building) => building.floors_key));
    const free = lists.filter((list) => !taken.has(list.key));
    const lacking = buildings.filter(
      (building) => !building.floors_key && !building.retired_on,
    );
    for (const list of free) {
      const building = onlyOne(
        lacking.filter((candidate) => fits(candidate, list)),
      );
      if (building && onlyOne(free.filter((other) => fits(building, other))))
        building.floors_key = list.key;
    }
  }
}
