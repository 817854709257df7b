import type { MatchedFact, UnplacedReason } from "@piljido/domain";
import {
  circumstances,
  hasIdenticalFloor,
  siteGap,
  siteMatch,
} from "./facts.js";
import type {
  CandidateLot,
  MaskedDeal,
  MaskGroup,
  Outcome,
  Placed,
} from "./mask-group.js";
import { NEAR_SITE, RULES, type Rule, type Surroundings } from "./rules.js";
import { slotsAround, slotsOf, slotsOfLot } from "./survey.js";

/** Among twins, one whose site is this close wins over those that are not even near. */
const CLOSE_SITE = 0.02;

/** Where lots are missing, the true one may be among them, so two facts are not enough. */
const FACTS_IN_PARTLY_LOADED_DONG = 3;

const unplaced = (reason: UnplacedReason): Outcome => ({ pnu: null, reason });

function isUncontradicted(deal: MaskedDeal, lot: CandidateLot): boolean {
  return circumstances(deal, lot).every(([, agrees]) => agrees !== false);
}

function isByExactRule(outcome: Outcome): outcome is Placed {
  return (
    outcome.pnu !== null &&
    RULES.some(({ name, isExact }) => isExact && name === outcome.evidence.rule)
  );
}

function breakTie(
  deal: MaskedDeal,
  candidates: CandidateLot[],
): CandidateLot[] {
  const narrow = (
    lots: CandidateLot[],
    fits: (lot: CandidateLot) => boolean,
  ) => (lots.length > 1 && lots.some(fits) ? lots.filter(fits) : lots);
  const left = [
    (lot: CandidateLot) => siteMatch(deal, lot) !== null,
    (lot: CandidateLot) => hasIdenticalFloor(deal, lot),
    (lot: CandidateLot) => isUncontradicted(deal, lot),
  ].reduce(narrow, candidates);
  return left.some((lot) => siteGap(deal, lot) <= CLOSE_SITE)
    ? narrow(left, (lot) => siteGap(deal, lot) <= NEAR_SITE)
    : left;
}

/** Finds the lots of one mask's deals. */
export class Matcher implements Surroundings {
  readonly registerYear: number;
  private readonly lotsBySlot = new Map<number, Set<CandidateLot>>();
  private readonly salesByPnu = new Map<string, MaskedDeal[]>();

  constructor(private readonly group: MaskGroup) {
    this.registerYear = group.survey.registerYear;
    const lots = group.survey.areasAreRough
      ? group.lots.map((lot) => ({ ...lot, areaIsRough: true }))
      : group.lots;
    for (const lot of lots) this.index(lot, slotsOfLot(lot));
    // All are matched before any is learnt from, so that the order of deals cannot matter.
    const lotsByPnu = new Map(lots.map((lot) => [lot.pnu, lot]));
    const firstPass = group.deals.map((deal) => ({
      deal,
      outcome: this.match(deal),
    }));
    for (const { deal, outcome } of firstPass) {
      const lot = isByExactRule(outcome) && lotsByPnu.get(outcome.pnu);
      if (!lot) continue;
      this.salesByPnu.set(lot.pnu, [...this.salesOn(lot), deal]);
      this.index(lot, slotsOf([deal.areaM2, deal.siteM2]));
    }
  }

  salesOn(lot: CandidateLot): MaskedDeal[] {
    return this.salesByPnu.get(lot.pnu) ?? [];
  }

  /** `hiddenPnu` leaves one lot out, which is how wrong pins are estimated. */
  match(deal: MaskedDeal, hiddenPnu?: string): Outcome {
    if (!this.group.survey.hasParcels) return unplaced("parcelsNotLoaded");
    // A lease's area is that of the rooms let, and a share of land has no area to compare.
    if (!deal.isSale || (deal.propertyType === "land" && deal.isShare))
      return unplaced("tooFewFacts");

    const nearby = this.lotsNear(deal).filter(({ pnu }) => pnu !== hiddenPnu);
    for (const rule of RULES.filter(({ types }) =>
      types.includes(deal.propertyType),
    )) {
      const candidates = breakTie(
        deal,
        nearby.filter((lot) => rule.matches(deal, lot, this)),
      );
      const lot = candidates.find(
        (candidate) =>
          (rule.confirms?.(deal, candidate, this) ?? true) &&
          (rule.isExact || isUncontradicted(deal, candidate)),
      );
      if (lot)
        return candidates.length > 1
          ? unplaced("ambiguous")
          : this.conclude(deal, lot, rule);
    }
    return unplaced(this.group.isPartlyLoaded ? "parcelsNotLoaded" : "noMatch");
  }

  private conclude(deal: MaskedDeal, lot: CandidateLot, rule: Rule): Outcome {
    const facts = new Set<MatchedFact>(rule.matches(deal, lot, this));
    const site = siteMatch(deal, lot);
    if (site && !facts.has("parcelArea") && !facts.has("attachedLots"))
      facts.add(site);
    if (facts.has("otherSale")) facts.add("roadName");
    const agreeing = circumstances(deal, lot).flatMap(([fact, agrees]) =>
      agrees ? [fact] : [],
    );
    if (agreeing.includes("roadName")) facts.add("roadName");

    const isTooWeak =
      this.group.isPartlyLoaded && facts.size < FACTS_IN_PARTLY_LOADED_DONG;
    if (lot.parcelM2 === null || isTooWeak) return unplaced("parcelsNotLoaded");
    return {
      pnu: lot.pnu,
      evidence: {
        rule: rule.name,
        matched: [...new Set([...facts, ...agreeing])],
      },
    };
  }

  private index(lot: CandidateLot, slots: number[]): void {
    for (const slot of slots) {
      this.lotsBySlot.set(
        slot,
        (this.lotsBySlot.get(slot) ?? new Set<CandidateLot>()).add(lot),
      );
    }
  }

  private lotsNear(deal: MaskedDeal): CandidateLot[] {
    const near = new Set<CandidateLot>();
    for (const slot of slotsAround(deal))
      for (const lot of this.lotsBySlot.get(slot) ?? []) near.add(lot);
    return [...near];
  }
}

/** Each deal's outcome. A deal stays where it is once its lot is merged or its building demolished. */
export function placeGroup(
  group: MaskGroup,
  matcher = new Matcher(group),
): { deal: MaskedDeal; outcome: Outcome }[] {
  const retired = new Set(
    group.lots.filter(({ hasRetired }) => hasRetired).map(({ pnu }) => pnu),
  );
  return group.deals.map((deal) => ({
    deal,
    outcome:
      deal.previous?.pnu && retired.has(deal.previous.pnu)
        ? deal.previous
        : matcher.match(deal),
  }));
}
