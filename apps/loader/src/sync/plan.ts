import { SetupError, type Queryable } from "@piljido/database";
import type { IsoDate } from "@piljido/domain";
import { DEAL_KINDS } from "../deals/kinds.js";
import { addMonths } from "../deals/months.js";
import { quoted } from "../errors.js";
import type { MonthRequest } from "./ministry.js";

export const FIRST_SALE_MONTH = "2006-01";
const FIRST_LEASE_MONTH = "2011-01";

/** This month and the three before it, which hold every contract that can still be NEW. */
const RECENT_MONTHS = 4;
const LATELY = { months: 16, days: 7 };
const LONG_AGO = { days: 60 };

export interface PlannedMonth extends MonthRequest {
  purpose: "recent" | "rotation" | "backfill";
}

/** Today's district codes. A city with wards is left out, since its own code answers with no deals. */
export async function listDistricts(
  db: Queryable,
  provinces: string[],
): Promise<string[]> {
  const { rows } = await db.query<{ code: string; sido: string }>(
    "SELECT DISTINCT left(code, 5) AS code, sido FROM region WHERE place_name IS NOT NULL AND NOT is_abolished ORDER BY 1",
  );
  if (rows.length === 0)
    throw new SetupError(
      "The sync asks by district, so load the dong code list from code.go.kr first: npm run load -- FILE.",
    );

  const chosen = provinces.flatMap((province) => {
    // 충청북도 is 충북 for short.
    const found = rows.filter(
      ({ code, sido }) =>
        code.startsWith(province) ||
        sido.startsWith(province) ||
        sido.replace(/^(.).([남북])도$/, "$1$2") === province,
    );
    if (province.length >= 2 && found.length > 0) return found;
    const known = new Set(
      rows.map(({ code, sido }) => `${code.slice(0, 2)} ${sido}`),
    );
    throw new SetupError(
      `${quoted(province)} is no province of the code list, which has ${[...known].join(", ")}.`,
    );
  });
  return [
    ...new Set((provinces.length > 0 ? chosen : rows).map(({ code }) => code)),
  ];
}

interface PlanOptions {
  districts: string[];
  today: IsoDate;
  since: string;
  dailyQuota: number;
}

/**
 * What to ask today, most urgent first: the recent months, today's share of the older ones (longest
 * unseen first), then those never pulled. Published coverage is the only state, so any run resumes the last.
 * It lists one month past the quota, so that the run reports where it stopped.
 */
export async function planMonths(
  db: Queryable,
  { districts, today, since, dailyQuota }: PlanOptions,
): Promise<PlannedMonth[]> {
  const monthsAgo = (count: number) =>
    `${addMonths(today.slice(0, 7), -count)}-01`;
  const { rows } = await db.query<PlannedMonth>(
    `WITH pulled AS (
       SELECT kind, scope, month, max(whole_on) AS pulled_on FROM deal_coverage WHERE scope = ANY($2) GROUP BY 1, 2, 3),
     months AS (
       SELECT *, CASE WHEN month > $6 THEN 1 WHEN pulled_on IS NOT NULL THEN 2 ELSE 3 END AS urgency,
         CASE WHEN month > $7 THEN ${LATELY.days} ELSE ${LONG_AGO.days} END AS cycle
       FROM (
         SELECT kind, scope, month::date
         FROM unnest($1::text[]) AS kind, unnest($2::text[]) AS scope,
           generate_series($4::timestamp, $3::date, '1 month') AS month
         WHERE kind LIKE '%Trade' OR month >= $5::date) wanted
       LEFT JOIN pulled USING (kind, scope, month)),
     turns AS (
       SELECT *, row_number() OVER (tier ORDER BY pulled_on < $3, pulled_on, month DESC, scope)
         <= ceil(count(*) OVER tier / cycle::real) AND pulled_on < $3 AS has_turn
       FROM months WINDOW tier AS (PARTITION BY kind, urgency, cycle)),
     due AS (
       SELECT *, row_number() OVER (PARTITION BY kind ORDER BY urgency, month DESC, scope) AS position
       FROM turns WHERE urgency <> 2 OR has_turn)
     SELECT kind, scope AS district, to_char(month, 'YYYY-MM') AS month, (ARRAY['recent', 'rotation', 'backfill'])[urgency] AS purpose
     FROM due WHERE position <= $8::integer + 1 ORDER BY urgency, position, kind`,
    [
      DEAL_KINDS,
      districts,
      today,
      `${since}-01`,
      `${FIRST_LEASE_MONTH}-01`,
      monthsAgo(RECENT_MONTHS),
      monthsAgo(LATELY.months),
      dailyQuota,
    ],
  );
  return rows;
}
