import { cycle, least } from "../lists.js";
import { distance, sidesOf, type Point } from "../plan/shapes.js";
import type { Parcel } from "./parcels.js";
import type { Blueprint } from "./sites.js";

const TRIO_AGES = [5, 25, 35];

export type Roles = ReturnType<typeof castRoles>;

/** Parcels near the middle of the town whose buildings and deals are fixed, for tests to rely on. */
export function castRoles(parcels: Parcel[]) {
  const nearest = (point: Point, fits: (parcel: Parcel) => boolean) =>
    least(parcels.filter(fits), ({ middle }) => distance(middle, point));
  const isHomeLot = ({ use, areaM2 }: Parcel) =>
    use === "houses" && areaM2 > 330;
  const inRoomyBlocks = parcels.filter(
    ({ use, block }) =>
      (use === "downtown" || use === "strip") &&
      sidesOf(block).every(({ length, road }) => road && length > 25),
  );
  const blockOf = ({ block }: Parcel) =>
    inRoomyBlocks.filter((other) => other.block === block);
  return {
    twoSales: nearest([-20, 40], isHomeLot),
    newDeal: nearest([70, 30], isHomeLot),
    fiftySquareMeters: nearest([110, -110], isHomeLot),
    shopBuilding: nearest(
      [-20, -65],
      ({ use, areaM2 }) => use === "strip" && areaM2 > 500,
    ),
    complex: nearest(
      [0, 0],
      ({ use, quarter }) => use === "apartments" && !quarter?.project,
    ),
    ageTrio: blockOf(nearest([0, 0], (parcel) => blockOf(parcel).length === 3)),
  };
}

export function blueprintsFor(roles: Roles): Map<Parcel, Blueprint> {
  return new Map<Parcel, Blueprint>([
    [roles.twoSales, { kind: "villa", ageYears: 12.4, unitM2: 59.5 }],
    [roles.newDeal, { kind: "villa", ageYears: 8.4, unitM2: 62.4 }],
    [roles.fiftySquareMeters, { kind: "villa", ageYears: 31.4, unitM2: 50 }],
    [roles.shopBuilding, { kind: "shops", ageYears: 22.4 }],
    ...roles.ageTrio.map((parcel, index): [Parcel, Blueprint] => [
      parcel,
      { kind: "shops", ageYears: cycle(TRIO_AGES, index) + 0.3 },
    ]),
  ]);
}
