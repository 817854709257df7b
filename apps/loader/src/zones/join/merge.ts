import type {
  IsoDate,
  ProjectMethod,
  ProjectType,
  Stage,
  StageDate,
  ZoneFacts,
  ZoneStatus,
} from "@piljido/domain";
import { creditOf } from "../sources.js";
import type { Project } from "./assign-outlines.js";
import { foldContractors } from "./contractors.js";
import { leadRow, type Group } from "./group-rows.js";
import {
  isWithin,
  type DesignationRecord,
  type Outline,
  type ProjectRow,
} from "./model.js";
import { displayName } from "./names.js";
import { cityOf, type Places } from "./places.js";
import { progressOf, sourceNameOf, stageDatesOf } from "./progress.js";

/** Named as the columns of `zone` are. */
export interface MergedZone {
  name: string;
  sido: string;
  district: string;
  place_name: string | null;
  project_type: ProjectType;
  method: ProjectMethod | null;
  rebuilds: "apartments" | "houses" | null;
  stage: Stage;
  status: ZoneStatus;
  stage_date: IsoDate | null;
  stage_dates: StageDate[];
  area_m2: number | null;
  total_households: number | null;
  general_sale_units: number | null;
  member_sale_units: number | null;
  contractors: string[];
  other_names: string[];
  facts: ZoneFacts;
  outline_key: string | null;
  outline_rule: string | null;
  /** Where its badge may stand if it has no outline, best first. */
  lot_pnus: string[];
}

export interface MergeContext {
  places: Places;
  copiesByShape: Map<string, Outline[]>;
  recordsByName: Map<string, DesignationRecord[]>;
}

function newest<Name extends keyof ProjectRow>(
  rows: ProjectRow[],
  name: Name,
): NonNullable<ProjectRow[Name]> | null {
  return rows.find((row) => (row[name] ?? null) !== null)?.[name] ?? null;
}

/** A breakdown belongs to its own plan: one that does not fit today's total is left out. */
function supplyOf(rows: Group) {
  const total = newest(rows, "totalHouseholds");
  const samePlan = rows.filter(
    (row) => (row.totalHouseholds ?? total) === total,
  );
  const bySize = rows
    .map((row) => row.supplyBySize ?? [])
    .find(
      (bands) =>
        bands.length > 0 &&
        (total === null ||
          isWithin(
            bands.reduce((sum, { units }) => sum + units, 0),
            total,
            0.01,
          )),
    );
  return { total, samePlan, bySize: bySize ?? [] };
}

/** Land for each new home, in m². Downtown 재개발 may plan offices and hardly a home, so only 재건축 has a top. */
const M2_PER_HOME = { least: 2, mostInReconstruction: 1000 };

/** Tables slip a digit or two, so an area that cannot hold the planned homes gives way to the next. */
function statedArea(
  rows: Group,
  method: ProjectMethod | null,
  homes: number | null,
): number | null {
  const most =
    method === "reconstruction" ? M2_PER_HOME.mostInReconstruction : Infinity;
  const isPossible = ({ areaM2 }: ProjectRow) =>
    !areaM2 ||
    !homes ||
    (areaM2 >= M2_PER_HOME.least * homes && areaM2 <= most * homes);
  return newest(rows.filter(isPossible), "areaM2");
}

function sourcesOf({ rows, match }: Project): ZoneFacts["sources"] {
  const cited = rows.map((row) => ({
    name: sourceNameOf(row),
    asOf: row.citation?.date ?? row.edition.statedDate,
  }));
  if (match)
    cited.push({
      name: creditOf(match.outline.edition.source).name.ko,
      asOf: match.outline.edition.statedDate,
    });
  return cited.filter(
    ({ name }, index) =>
      cited.findIndex((other) => other.name === name) === index,
  );
}

/** One zone from a project's rows, field by field, newest first. */
export function mergeZone(
  project: Project,
  { places, copiesByShape, recordsByName }: MergeContext,
): MergedZone {
  const { rows, match } = project;
  const lead = leadRow(rows);
  const name = displayName(lead.name);
  const lots = [...new Set([lead, ...rows].flatMap((row) => row.lots))];
  const region = [
    ...lots.map((lot) => places.dongOf(lead.district, lot)),
    ...(match?.outline.dongCodes ?? []).map((code) => places.region(code)),
  ].find((found) => found && cityOf(found.district) === lead.district);
  const stageDates = stageDatesOf(
    rows,
    copiesByShape.get(match?.outline.shapeId ?? "") ?? [],
  );
  const { stage, status, unlistedSince } = progressOf(
    project,
    stageDates,
    recordsByName,
  );
  const method = newest(rows, "method") ?? match?.outline.method ?? null;
  const supply = supplyOf(rows);

  return {
    name,
    sido: newest(rows, "sido") ?? "",
    district: region?.district ?? lead.district,
    place_name: region?.placeName ?? null,
    project_type: newest(rows, "programme") ?? method ?? "redevelopment",
    method,
    rebuilds: newest(rows, "rebuilds"),
    stage,
    status,
    stage_date: stageDates.find((dated) => dated.stage === stage)?.date ?? null,
    stage_dates: stageDates,
    // Tables often give the building site alone, without its roads and parks.
    area_m2: match
      ? Math.round(match.outline.areaM2)
      : statedArea(rows, method, supply.total),
    total_households: supply.total,
    general_sale_units: newest(supply.samePlan, "generalSaleUnits"),
    member_sale_units: newest(supply.samePlan, "memberSaleUnits"),
    contractors: foldContractors(newest(rows, "contractor") ?? ""),
    other_names: [...new Set(rows.map((row) => displayName(row.name)))]
      .filter((other) => other !== name)
      .sort(),
    facts: {
      address: lead.address ?? newest(rows, "address"),
      unlistedSince,
      constructionCostWon: newest(rows, "constructionCostWon"),
      plannedName: newest(rows, "plannedName"),
      rentalUnits: newest(supply.samePlan, "rentalUnits"),
      existingHouseholds: newest(rows, "existingHouseholds"),
      memberCount: newest(rows, "memberCount"),
      supplyBySize: supply.bySize,
      floorAreaRatioPct: newest(rows, "floorAreaRatioPct"),
      proportionalRatePct: newest(rows, "proportionalRatePct"),
      rightsCutoffDate: newest(rows, "rightsCutoffDate"),
      sources: sourcesOf(project),
    },
    outline_key: match?.outline.key ?? null,
    outline_rule: match?.rule ?? null,
    lot_pnus: lots.flatMap((lot) => places.pnuOf(lead.district, lot) ?? []),
  };
}
