import { dealTypesOf, type Filters } from "../../stores/filters";
import { typedNumber } from "../../utils/typedNumber";

export const COUNT_RANGES = [
  ["householdsMin", "householdsMax"],
  ["generalUnitsMin", "generalUnitsMax"],
  ["memberUnitsMin", "memberUnitsMax"],
] as const;
export const YEAR_RANGE = ["from", "to"] as const;
const RANGES = [...COUNT_RANGES, YEAR_RANGE];
const LISTS = [
  "districts",
  "projectTypes",
  "stages",
  "statuses",
  "contractors",
  "types",
  "dealTypes",
] as const;

const MAX_COUNT = 100_000;
const FIRST_YEAR = 1900;

export type Range = (typeof RANGES)[number];
export type Bound = Range[number];

/** The form as it stands: bounds are still the text that was typed. */
export type Draft = Omit<Filters, Bound> & Partial<Record<Bound, string>>;

export interface Problem {
  bound: Bound;
  kind: "count" | "year" | "countOrder" | "yearOrder";
  max: number;
}

/** Only the lists that narrow anything, so that equal filters are stored alike. */
function chosenLists(source: Omit<Filters, Bound>): Omit<Filters, Bound> {
  const names = LISTS.filter((name) =>
    name === "dealTypes"
      ? dealTypesOf(source).join() !== "sale"
      : source[name]?.length,
  );
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

export function draftOf(filters: Filters): Draft {
  const draft: Draft = chosenLists(filters);
  for (const bound of RANGES.flat()) draft[bound] = filters[bound]?.toString();
  return draft;
}

/** The filters that a draft stands for, which hold only while there is no problem. */
export function readDraft(draft: Draft, thisYear: number) {
  const filters: Filters = chosenLists(draft);
  const problems: Problem[] = [];
  for (const range of RANGES) {
    const [kind, min, max] =
      range === YEAR_RANGE
        ? (["year", FIRST_YEAR, thisYear] as const)
        : (["count", 0, MAX_COUNT] as const);
    for (const bound of range) {
      const value = typedNumber(draft[bound] ?? "");
      if (value === null) continue;
      if (Number.isInteger(value) && value >= min && value <= max)
        filters[bound] = value;
      else problems.push({ bound, kind, max });
    }
    const [low, high] = range;
    if ((filters[low] ?? min) > (filters[high] ?? max))
      problems.push({ bound: high, kind: `${kind}Order`, max });
  }
  return { filters, problems };
}
