import { registerLot, type Cell } from "@piljido/file-writers";
import { rounded } from "../figures.js";
import type { Coded } from "../town/building-kinds.js";
import { lotAddressOf, roadAddressOf } from "../town/parcels.js";
import type { Site } from "../town/sites.js";

export const MAIN_BUILDING: Coded = ["0", "주건축물"];

export function titleKindCells({ kind }: Site): Cell[] {
  return kind.unitsM2 ? [2, "집합", 3, "표제부"] : [1, "일반", 2, "일반건축물"];
}

/** Both addresses, the name and the lot's codes. */
export function addressCells({ parcel, name }: Site): Cell[] {
  const road = roadAddressOf(parcel);
  return [
    `${lotAddressOf(parcel)}번지`,
    road && `${road} (${parcel.dong.name})`,
    name,
    ...registerLot(parcel.pnu),
  ];
}

export function roadCells({ parcel }: Site): Cell[] {
  return [
    null,
    `${parcel.dong.code.slice(5, 8)}01`,
    0,
    parcel.buildingNumber,
    0,
  ];
}

export function structureCells({ kind, ageYears }: Site): Coded {
  if (kind.type === "factory") return ["31", "일반철골구조"];
  return kind.floors[1] <= 5 && ageYears > 31
    ? ["11", "벽돌구조"]
    : ["21", "철근콘크리트구조"];
}

export function areaCells(
  siteM2: number,
  footprintM2: number,
  floors: number,
  basements: number,
): Cell[] {
  const aboveM2 = footprintM2 * floors;
  const ofSite = (m2: number) => (100 * m2) / siteM2;
  return [
    siteM2,
    footprintM2,
    ofSite(footprintM2),
    footprintM2 * (floors + basements),
    aboveM2,
    ofSite(aboveM2),
  ].map((figure) => rounded(figure, 2));
}

/** Basements count down from -1. */
export function floorCells(floor: number): Cell[] {
  return floor < 0 ? [10, "지하", -floor] : [20, "지상", floor];
}

export const floorLabel = (floor: number) =>
  floor < 0 ? `지${-floor}층` : `${floor}층`;
