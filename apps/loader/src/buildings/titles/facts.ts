import type { PartialDate } from "@piljido/domain";
import { readNumber, readPositive } from "../../values/numbers.js";
import {
  soleOwnerBuildingName,
  withoutOwnerNames,
} from "../../values/owner-names.js";
import { textOrNull } from "../../values/text.js";
import { readBlock, readRecordKey, readRoadAddress } from "../labels.js";
import { pastPartialDate } from "../past-dates.js";

/** What one record says of a building, named as the columns of `building`. What it leaves blank is absent. */
export interface BuildingFacts {
  record_key?: string;
  name?: string;
  block?: string;
  road_address?: string;
  road_name?: string;
  is_strata?: boolean;
  is_annex?: boolean;
  use_code?: string;
  use_name?: string;
  structure_code?: string;
  structure?: string;
  approval_date?: PartialDate;
  floor_area_m2?: number;
  site_area_m2?: number;
  footprint_m2?: number;
  coverage_pct?: number;
  floor_area_ratio_pct?: number;
  height_m?: number;
  floors_above?: number;
  floors_below?: number;
  households?: number;
  parking_spaces?: number;
  lifts?: number;
  has_violation?: boolean;
}

type Cell = string | undefined;
type Summed = "households" | "parking_spaces" | "lifts";
export type FactName = Exclude<keyof BuildingFacts, Summed | "road_name">;
export type FactCells = Partial<
  Record<FactName, Cell> & Record<Summed, Cell[]>
>;

type Flags = Partial<Record<string, boolean>>;
const IS_STRATA: Flags = { 1: false, 2: true };
const YES_OR_NO: Flags = { 0: false, 1: true, N: false, Y: true };

/** Past these, a figure is a typing slip: registers hold coverage ratios of 79,095%. */
const MOST = {
  areaM2: 1e8,
  coveragePct: 100,
  ratioPct: 3000,
  heightM: 700,
  floors: 150,
  count: 50_000,
};

function figure(cell: Cell, field: string, most: number): number | undefined {
  const value = readPositive(cell, field);
  // Shapefiles carry float noise, such as 11.9499999999999.
  return value !== null && value <= most
    ? Math.round(value * 1e4) / 1e4
    : undefined;
}

function total(
  cells: Cell[] | undefined,
  field: string,
  most = MOST.count,
): number | undefined {
  return (
    cells?.reduce(
      (sum, cell) => sum + Math.round(figure(cell, field, most) ?? 0),
      0,
    ) || undefined
  );
}

function code(cell: Cell, pattern: RegExp): string | undefined {
  return pattern.exec(cell?.toUpperCase() ?? "")?.[0];
}

export function readFacts(cells: FactCells): BuildingFacts {
  const is_strata = IS_STRATA[cells.is_strata ?? ""];
  const use_code = code(cells.use_code, /^(?!0+$)[A-Z\d]?\d{4}$/)?.padStart(
    5,
    "0",
  );
  const hasManyOwners = is_strata ?? use_code?.startsWith("02");
  const withoutOwners = hasManyOwners
    ? withoutOwnerNames
    : soleOwnerBuildingName;
  const road = readRoadAddress(cells.road_address);
  const floors_above = total(
    [cells.floors_above],
    "the floor count",
    MOST.floors,
  );
  // No basement is a fact only in a record that counts its floors at all.
  const hasNoBasement =
    floors_above && readNumber(cells.floors_below, "the basement count") === 0;
  return {
    record_key: readRecordKey(cells.record_key) ?? undefined,
    name: withoutOwners(textOrNull(cells.name)) ?? undefined,
    block: readBlock(cells.block, withoutOwners) ?? undefined,
    road_address: road?.address,
    road_name: road?.road,
    is_strata,
    is_annex: YES_OR_NO[cells.is_annex ?? ""],
    use_code,
    use_name: textOrNull(cells.use_name) ?? undefined,
    structure_code: code(cells.structure_code, /^[1-9]\d$/),
    structure: textOrNull(cells.structure) ?? undefined,
    approval_date: pastPartialDate(cells.approval_date) ?? undefined,
    floor_area_m2: figure(cells.floor_area_m2, "the floor area", MOST.areaM2),
    site_area_m2: figure(cells.site_area_m2, "the site area", MOST.areaM2),
    footprint_m2: figure(cells.footprint_m2, "the footprint", MOST.areaM2),
    coverage_pct: figure(
      cells.coverage_pct,
      "the coverage ratio",
      MOST.coveragePct,
    ),
    floor_area_ratio_pct: figure(
      cells.floor_area_ratio_pct,
      "the floor area ratio",
      MOST.ratioPct,
    ),
    height_m: figure(cells.height_m, "the height", MOST.heightM),
    floors_above,
    floors_below: hasNoBasement
      ? 0
      : total([cells.floors_below], "the basement count", MOST.floors),
    households: total(cells.households, "the household count"),
    parking_spaces: total(cells.parking_spaces, "the parking count"),
    lifts: total(cells.lifts, "the lift count"),
    has_violation: YES_OR_NO[cells.has_violation?.toUpperCase() ?? ""],
  };
}
