import type { MatchedFact, UnplacedReason } from "@piljido/domain";
import {
  circumstances,
  hasIdenticalFloor,
  joinedArea,
  siteGap,
  siteMatch,
  summedFloorArea,
  withRoughAreasMarked,
} from "./facts.js";
import type {
  CandidateLot,
  MaskedDeal,
  MaskGroup,
  Outcome,
  Placed,
} from "./mask-group.js";
import { NEAR_SITE, RULES, type Rule, type Surroundings } from "./rules.js";

/** Among twins, one whose site is this close wins over those that are not even near. */
const CLOSE_SITE = 0.02;

/** Where lots are missing, the true one may be among them, so two facts are not enough. */
const FACTS_IN_PARTLY_LOADED_DONG = 3;

const unplaced = (reason: UnplacedReason): Outcome => ({ pnu: null, reason });

/** Slots are wider than any area tolerance of the rules, so a match lies in the same slot or the next. */
function slotOf(areaM2: number): number {
  return Math.round(Math.log(areaM2 + 20) / 0.004);
}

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
  readonly registerYear: number = 0;
  private readonly hasParcels: boolean;
  private readonly lotsBySlot = new Map<number, Set<CandidateLot>>();
  private readonly salesByPnu = new Map<string, MaskedDeal[]>();

  constructor(private readonly group: MaskGroup) {
    this.hasParcels = group.lots.some(({ parcelM2 }) => parcelM2 !== null);
    const lots = withRoughAreasMarked(group.lots);
    for (const lot of lots) {
      this.index(lot, [
        lot.parcelM2,
        joinedArea(lot),
        summedFloorArea(lot),
        ...lot.units.map(({ areaM2 }) => areaM2),
      ]);
      for (const { floorM2, siteM2, year } of lot.structures) {
        this.index(lot, [floorM2, siteM2]);
        this.registerYear = Math.max(this.registerYear, year ?? 0);
      }
    }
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
      this.index(lot, [deal.areaM2, deal.siteM2]);
    }
  }

  salesOn(lot: CandidateLot): MaskedDeal[] {
    return this.salesByPnu.get(lot.pnu) ?? [];
  }

  /** `hiddenPnu` leaves one lot out, which is how wrong pins are estimated. */
  match(deal: MaskedDeal, hiddenPnu?: string): Outcome {
    if (!this.hasParcels) return unplaced("parcelsNotLoaded");
    // A lease's area is that of the rooms let, and a share of land has no area to compare.
    if (!deal.isSale || (deal.propertyType === "land" && deal.isShare))
      return unplaced("tooFewFacts");

    const nearby = this.lotsNear([deal.areaM2, deal.siteM2]).filter(
      ({ pnu }) => pnu !== hiddenPnu,
    );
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

  private index(lot: CandidateLot, areas: (number | null)[]): void {
    for (const slot of areas.filter((areaM2) => areaM2 !== null).map(slotOf)) {
      this.lotsBySlot.set(
        slot,
        (this.lotsBySlot.get(slot) ?? new Set<CandidateLot>()).add(lot),
      );
    }
  }

  private lotsNear(areas: (number | null)[]): CandidateLot[] {
    const slots = areas
      .filter((areaM2) => areaM2 !== null)
      .map(slotOf)
      .flatMap((slot) => [slot - 1, slot, slot + 1]);
    return [
      ...new Set(
        slots.flatMap((slot) => [...(this.lotsBySlot.get(slot) ?? [])]),
      ),
    ];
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
      deal.previous && retired.has(deal.previous.pnu)
        ? deal.previous
        : matcher.match(deal),
  }));
}
