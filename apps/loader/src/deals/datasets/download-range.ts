import { daysBetween, type IsoDate, type Period } from "@piljido/domain";
import type { Output } from "../../reading/output.js";
import { tidyName } from "../../regions/codes.js";
import { parseDate } from "../../values/dates.js";
import type { DealKind } from "../kinds.js";
import { lastDayOf } from "../months.js";
import { RANGES } from "../stages.js";

/** The `key : value` lines above a download's header. */
export type Conditions = Map<string, string>;

const PLACE_CONDITIONS = ["시도", "시군구", "읍면동"];
const LONGEST_SEARCH_DAYS = 50 * 365;
const NO_FILTER = ["전체", "", "지번주소"];

export function readConditions(preamble: string[][]): Conditions {
  const conditions: Conditions = new Map();
  for (const cells of preamble) {
    const [, key, value] =
      /^([가-힣]{2,8})\s*:\s*([^\t]*)/.exec(cells.join("\t").trim()) ?? [];
    if (key) conditions.set(key, value?.trim() ?? "");
  }
  return conditions;
}

function statedRange(
  conditions: Conditions,
): (Period & { scope: string }) | null {
  const [from, to] = (conditions.get("계약일자") ?? "")
    .split("~")
    .map(parseDate);
  if (
    !from ||
    !to ||
    daysBetween(from, to) > LONGEST_SEARCH_DAYS ||
    !PLACE_CONDITIONS.every((key) => conditions.has(key))
  )
    return null;
  const names = PLACE_CONDITIONS.map((key) => conditions.get(key) ?? "");
  return {
    from,
    to,
    scope: tidyName(
      names.filter((name) => !NO_FILTER.includes(name)).join(" "),
    ),
  };
}

function isUnfiltered(conditions: Conditions): boolean {
  return [...conditions].every(
    ([key, value]) =>
      ["계약일자", "실거래구분", ...PLACE_CONDITIONS].includes(key) ||
      NO_FILTER.includes(value),
  );
}

/** Follows a download's rows, and then stages what it covers. */
export class DownloadRange {
  private readonly placesByDistrict = new Map<string, Set<string>>();
  private days: Period | null = null;

  constructor(
    private readonly kind: DealKind,
    private readonly conditions: Conditions,
  ) {}

  include(place: string, district: string, day: IsoDate): void {
    this.placesByDistrict.set(
      district,
      (this.placesByDistrict.get(district) ?? new Set<string>()).add(place),
    );
    this.days ??= { from: day, to: day };
    if (day < this.days.from) this.days.from = day;
    if (day > this.days.to) this.days.to = day;
  }

  /** A header without conditions may only be a page break, which can fall within a day. */
  overlaps(earlier: DownloadRange): boolean {
    if (!this.days || !earlier.days) return false;
    const sharedDays =
      1 +
      Math.min(
        daysBetween(this.days.from, earlier.days.to),
        daysBetween(earlier.days.from, this.days.to),
      );
    return (
      sharedDays > (this.conditions.size > 0 ? 0 : 1) &&
      [...this.placesByDistrict].some(([district, places]) =>
        [...places].some((place) =>
          earlier.placesByDistrict.get(district)?.has(place),
        ),
      )
    );
  }

  stage(out: Output): void {
    const { kind, conditions, days, placesByDistrict } = this;
    const put = (
      scope: string,
      { from, to }: Period,
      isExact: boolean,
      isInner = false,
    ) =>
      out.put(RANGES, {
        kind,
        scope,
        first_day: from,
        last_day: to,
        is_unfiltered: isUnfiltered(conditions),
        is_exact: isExact,
        is_inner: isInner,
      });

    const stated = statedRange(conditions);
    if (stated && this.liesWithin(stated))
      return put(stated.scope, stated, days !== null);
    if (!days) return;
    // The rows can withdraw only within their own dongs and days.
    const months = {
      from: `${days.from.slice(0, 7)}-01`,
      to: lastDayOf(days.to.slice(0, 7)),
    };
    for (const [district, places] of placesByDistrict) {
      for (const place of places) put(place, days, true, true);
      for (const scope of places.size > 1 ? [district] : places)
        put(scope, months, false);
    }
  }

  /** Rows pasted in from another download show that the conditions no longer describe the file. */
  private liesWithin({ scope, from, to }: Period & { scope: string }): boolean {
    const bare = (name: string) => name.replace(/시? |시$/g, "");
    return (
      (!this.days || (this.days.from >= from && this.days.to <= to)) &&
      [...this.placesByDistrict.values()]
        .flatMap((places) => [...places])
        .every((place) => bare(place).startsWith(bare(scope)))
    );
  }
}
