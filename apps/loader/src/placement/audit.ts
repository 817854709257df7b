import type { Queryable } from "@piljido/database";
import { dongCodeOf } from "@piljido/domain";
import type { AuditTable } from "../audit/table.js";
import type { MaskedDeal, MaskGroup, Outcome } from "./mask-group.js";
import { Matcher, placeGroup } from "./matcher.js";
import { readGroups } from "./read-groups.js";

/** Far beyond any rounding, and near enough to keep an area plausible for its neighbourhood. */
const DECOY_FACTORS = [0.93, 0.96, 1.04, 1.07];

interface Trial {
  deal: MaskedDeal;
  rule: string | null;
  /** The rule that placed the deal on another parcel while its own was hidden. */
  strayRule: string | null;
  /** The share of its copies with falsified areas that were placed. */
  decoysPlaced: number;
}

function falsified(areaM2: number | null, factor: number): number | null {
  if (areaM2 === null) return null;
  // Whole square metres keep the area's decimals, and so its chance of meeting another.
  return Number((areaM2 + (Math.round(areaM2 * (factor - 1)) || 1)).toFixed(4));
}

function ruleOf(outcome: Outcome): string | null {
  return outcome.pnu === null ? null : outcome.evidence.rule;
}

function trialsOf(group: MaskGroup): Trial[] {
  const matcher = new Matcher(group);
  return placeGroup(group, matcher).map(({ deal, outcome }) => {
    const hidden = outcome.pnu ?? undefined;
    const decoys = DECOY_FACTORS.map((factor) =>
      matcher.match(
        {
          ...deal,
          areaM2: falsified(deal.areaM2, factor),
          siteM2: falsified(deal.siteM2, factor),
        },
        hidden,
      ),
    );
    return {
      deal,
      rule: ruleOf(outcome),
      strayRule: hidden ? ruleOf(matcher.match(deal, hidden)) : null,
      decoysPlaced: decoys.filter(ruleOf).length / decoys.length,
    };
  });
}

class Tally {
  deals = 0;
  placed = 0;
  elsewhere = 0;
  decoys = 0;

  add({ rule, strayRule, decoysPlaced }: Trial): void {
    this.deals++;
    this.placed += Number(rule !== null);
    this.elsewhere += Number(strayRule !== null);
    this.decoys += decoysPlaced;
  }
}

const percent = (share: number, digits = 1) =>
  Number.isNaN(share) ? null : `${(100 * share).toFixed(digits)}%`;

function figuresOf({ deals, placed, elsewhere, decoys }: Tally) {
  return {
    deals,
    placed,
    "placed share": percent(placed / deals),
    "land elsewhere": percent(elsewhere / placed),
    "wrong pins": percent((elsewhere / placed) * (1 - placed / deals), 2),
    "decoys placed": percent(decoys / deals),
  };
}

function tallyIn(tallies: Map<string, Tally>, key: string): Tally {
  const tally = tallies.get(key) ?? new Tally();
  tallies.set(key, tally);
  return tally;
}

export interface AuditScope {
  /** Region codes, or their beginnings. */
  regions: string[];
  fromYear: number;
  toYear: number;
}

/** How many masked sales are placed and how many wrongly, in the dongs that have parcels. */
export async function auditPlacement(
  db: Queryable,
  { regions, fromYear, toYear }: AuditScope,
): Promise<AuditTable[]> {
  const { rows: masks } = await db.query<{ prefix: string; name: string }>(
    `SELECT mask_prefix(dong_code, lot) AS prefix, min(dong_name) AS name FROM deal_source
     WHERE lot_form = 'masked' AND dong_code IN (SELECT dong_code FROM dong_summary WHERE parcels > 0 AND dong_code ^@ ANY($1))
     GROUP BY 1 ORDER BY 1`,
    [regions],
  );
  const names = new Map(masks.map(({ prefix, name }) => [prefix, name]));
  const [byType, byDong, byRule] = [
    new Map<string, Tally>(),
    new Map<string, Tally>(),
    new Map<string, Tally>(),
  ];
  for await (const groups of readGroups(db, masks)) {
    for (const group of groups) {
      for (const trial of trialsOf(group)) {
        const { isSale, contractYear, propertyType } = trial.deal;
        if (!isSale || contractYear < fromYear || contractYear > toYear)
          continue;
        tallyIn(byType, propertyType).add(trial);
        tallyIn(
          byDong,
          `${dongCodeOf(group.prefix)} ${names.get(group.prefix)}, ${propertyType}`,
        ).add(trial);
        if (trial.rule)
          tallyIn(byRule, `${propertyType}, ${trial.rule}`).placed++;
        if (trial.strayRule)
          tallyIn(byRule, `${propertyType}, ${trial.strayRule}`).elsewhere++;
      }
    }
  }

  const sorted = (tallies: Map<string, Tally>) =>
    [...tallies].sort(([a], [b]) => a.localeCompare(b));
  const ruleRows = sorted(byRule).map(([rule, { placed, elsewhere }]) => {
    const type = tallyIn(byType, rule.slice(0, rule.indexOf(",")));
    const wrongPins = percent(
      (elsewhere / type.placed) * (1 - type.placed / type.deals),
      2,
    );
    return {
      rule,
      placed,
      "placed share": percent(placed / type.deals),
      "stray landings": elsewhere,
      "wrong pins": wrongPins,
    };
  });
  return [
    {
      title: "Masked sales by property type, in dongs that have parcels",
      rows: sorted(byType).map(([type, tally]) => ({
        type,
        ...figuresOf(tally),
      })),
      note: "Wrong pins: the share that lands elsewhere once its parcel is hidden, times the share left unplaced. Decoys are copies with falsified areas.",
    },
    {
      title: "Masked sales by rule",
      rows: ruleRows,
      note: "A stray landing is charged to the rule that made it, so the rules of a type add up to its figures.",
    },
    {
      title: "Masked sales by dong",
      rows: sorted(byDong).map(([dong, tally]) => ({
        dong,
        ...figuresOf(tally),
      })),
    },
  ];
}
