import { isoDate, type IsoDate } from "@piljido/domain";
import { rememberingLast } from "../collections.js";
import { RowError } from "../errors.js";
import type { Output } from "../reading/output.js";
import { readInteger, readPositive } from "../values/numbers.js";
import { required, textOrNull } from "../values/text.js";
import { categoryInLabel } from "./land-category.js";
import type { PlanEntry } from "./plan-entries.js";
import { FACTS, PLANS, PRICES } from "./stages.js";

type LotField =
  | "pnu"
  | "dongName"
  | "label"
  | "dataDate"
  | "year"
  | "month"
  | "price"
  | "category"
  | "area"
  | "zoning"
  | "secondZoning"
  | "actualUse"
  | "terrain"
  | "shape"
  | "frontageCode";

/** One row of any land layout, its cells still unread. */
export interface LotRecord extends Partial<Record<LotField, string>> {
  /** The year before's first. */
  earlierPrices?: (string | undefined)[];
  plans?: PlanEntry[];
}

interface LotEdition {
  pnu: string;
  edition: IsoDate | null;
}

/** When the lot was assessed. */
interface Survey {
  year: number;
  month: number;
}

const FIRST_ASSESSMENT_YEAR = 1989;
const LAST_FRONTAGE_CODE = 12;

function readSurvey(record: LotRecord): Survey | null {
  const year = readInteger(record.year, "the year");
  if (!year) return null;
  const month = readInteger(record.month, "the month") ?? 1;
  if (year < FIRST_ASSESSMENT_YEAR || year > 2099 || month < 1 || month > 12)
    throw new RowError(
      `year ${year} and month ${month} are no date of an assessment`,
    );
  return { year, month };
}

/** "Not designated" is an answer, which replaces an older one. It is kept as empty text. */
function readTrait(cell: string | undefined): string | null {
  return textOrNull(cell)?.replace(/^지정되지\s?않음$/, "") ?? null;
}

function readFrontage(cell: string | undefined): number | "" | null {
  const code = readInteger(cell, "the road frontage code");
  return code === null || (code >= 1 && code <= LAST_FRONTAGE_CODE) ? code : "";
}

const digitsOf = rememberingLast(
  (edition: IsoDate | null) => edition?.replaceAll("-", "") ?? "00000000",
);

/** The month that the facts describe, then the edition that states them: one file can hold many years. */
function stampOf(survey: Survey | null, edition: IsoDate | null): string {
  const stated = digitsOf(edition);
  return `${survey ? survey.year * 100 + survey.month : stated.slice(0, 6)}${stated}`;
}

function stageFacts(
  record: LotRecord,
  { pnu, edition }: LotEdition,
  survey: Survey | null,
  out: Output,
): void {
  const stamp = stampOf(survey, edition);
  const stamped = (value: string | number | null) =>
    value === null ? null : `${stamp}${value}`;
  const facts = {
    pnu,
    land_category: stamped(
      readTrait(record.category) ?? categoryInLabel(record.label),
    ),
    area_m2: stamped(readPositive(record.area, "the area")),
    zoning: stamped(readTrait(record.zoning)),
    second_zoning: stamped(readTrait(record.secondZoning)),
    actual_use: stamped(readTrait(record.actualUse)),
    terrain: stamped(readTrait(record.terrain)),
    shape: stamped(readTrait(record.shape)),
    road_frontage_code: stamped(readFrontage(record.frontageCode)),
  };
  if (Object.values(facts).some((fact) => fact !== null && fact !== pnu))
    out.put(FACTS, facts);
}

function stagePrices(
  { price, earlierPrices = [] }: LotRecord,
  { pnu, edition }: LotEdition,
  survey: Survey | null,
  out: Output,
): void {
  for (const [yearsBack, cell] of [price, ...earlierPrices].entries()) {
    const won = readInteger(cell, "the price");
    if (won === null || won <= 0) continue;
    const { year, month } = required(survey, "the price's year");
    const isFirstHand = yearsBack === 0;
    out.put(PRICES, {
      pnu,
      edition,
      year: year - yearsBack,
      month: isFirstHand ? month : 1,
      won_per_m2: won,
      is_first_hand: isFirstHand,
    });
  }
}

/** Stages whatever facts, prices and plans the record has. */
export function stageRecord(
  record: LotRecord,
  lot: LotEdition,
  out: Output,
): void {
  const survey = readSurvey(record);
  stageFacts(record, lot, survey, out);
  stagePrices(record, lot, survey, out);
  for (const { code, name, relation } of record.plans ?? [])
    out.put(PLANS, { plan_code: code, name, relation, ...lot });
  out.dated(lot.edition ?? (survey && isoDate(survey.year, survey.month, 1)));
}
