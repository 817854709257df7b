import type { MatchedFact, PropertyType } from "@piljido/domain";
import {
  areaGap,
  cadastreMatch,
  isSameArea,
  isSameYear,
  siteGap,
  siteMatch,
  summedFloorArea,
} from "./facts.js";
import type { CandidateLot, MaskedDeal, Structure } from "./mask-group.js";

/** What is known of a whole mask. */
export interface Surroundings {
  /** The newest approval in the register; later buildings cannot be in it. */
  registerYear: number;
  /** Sales that the register alone placed on the lot. */
  salesOn(lot: CandidateLot): MaskedDeal[];
}

export interface Rule {
  name: string;
  types: PropertyType[];
  /** A loose rule needs a wholly loaded dong and no circumstance against the lot. */
  isExact: boolean;
  /** The facts by which the lot is a candidate, or null if it is none. */
  matches(
    deal: MaskedDeal,
    lot: CandidateLot,
    around: Surroundings,
  ): MatchedFact[] | null;
  /** A further test for the only candidate. Rivals need not pass it to count. */
  confirms?(deal: MaskedDeal, lot: CandidateLot, around: Surroundings): boolean;
}

const HOUSES: PropertyType[] = ["detached", "multiFamily"];
const BUSINESSES: PropertyType[] = ["commercial", "factory"];
const BUILDINGS = [...HOUSES, ...BUSINESSES];
const UNITS: PropertyType[] = ["commercialUnit", "knowledgeCenter"];

/** Road setbacks make the register's site area up to a tenth smaller than the land that is sold. */
export const NEAR_SITE = 0.1;

/** An added floor or a roof room changes the floor area by up to this much. */
const EXTENSION = 0.25;

function byStructure(
  facts: MatchedFact[],
  fits: (deal: MaskedDeal, structure: Structure, lot: CandidateLot) => boolean,
): Rule["matches"] {
  return (deal, lot) =>
    lot.structures.some((structure) => fits(deal, structure, lot))
      ? facts
      : null;
}

function withFacts(
  site: MatchedFact | null,
  ...others: MatchedFact[]
): MatchedFact[] | null {
  return site && [site, ...others];
}

/** The register shows the building before or after the one that was sold. */
function wasRebuilt(
  deal: MaskedDeal,
  { structures }: CandidateLot,
  { registerYear }: Surroundings,
): boolean {
  const { buildYear, contractYear } = deal;
  const isOther = ({ year }: Structure) =>
    year !== null &&
    buildYear !== null &&
    (year > buildYear ? year >= contractYear : buildYear >= registerYear);
  return structures.length > 0 && structures.every(isOther);
}

/** Strongest first. The first rule that finds any candidate decides. */
export const RULES: Rule[] = [
  {
    name: "floorAreaAndYear",
    types: BUILDINGS,
    isExact: true,
    matches: byStructure(
      ["floorArea", "buildYear"],
      (deal, { floorM2, year }) =>
        isSameArea(deal.areaM2, floorM2) && isSameYear(deal, year),
    ),
  },
  {
    name: "floorAndSiteArea",
    types: BUILDINGS,
    isExact: true,
    matches: byStructure(
      ["floorArea", "siteArea"],
      (deal, { floorM2, siteM2 }) =>
        isSameArea(deal.areaM2, floorM2) && isSameArea(deal.siteM2, siteM2),
    ),
  },
  {
    name: "siteAreaAndYear",
    types: BUSINESSES,
    isExact: true,
    matches: byStructure(
      ["siteArea", "buildYear"],
      (deal, { siteM2, year }) =>
        isSameArea(deal.siteM2, siteM2) && isSameYear(deal, year),
    ),
  },
  {
    name: "registeredLand",
    types: ["land"],
    isExact: true,
    matches: (deal, lot) =>
      !deal.isShare &&
      lot.landCategory === deal.landCategory &&
      cadastreMatch(deal, lot) === "parcelArea"
        ? ["landCategory", "parcelArea"]
        : null,
    confirms: (_deal, lot) => lot.areaIsRegistered === true,
  },
  {
    name: "cadastreAndYear",
    types: BUSINESSES,
    isExact: false,
    matches: (deal, lot) =>
      !deal.isShare && lot.structures.some(({ year }) => isSameYear(deal, year))
        ? withFacts(cadastreMatch(deal, lot), "buildYear")
        : null,
  },
  {
    name: "extendedHouse",
    types: HOUSES,
    isExact: false,
    matches: (deal, lot) =>
      lot.structures.some(({ year }) => isSameYear(deal, year))
        ? withFacts(siteMatch(deal, lot), "buildYear")
        : null,
    confirms: (deal, lot) =>
      lot.structures.some(
        ({ floorM2 }) => areaGap(deal.areaM2, floorM2) <= EXTENSION,
      ),
  },
  {
    name: "summedFloorArea",
    types: BUILDINGS,
    isExact: false,
    matches: (deal, lot) =>
      isSameArea(deal.areaM2, summedFloorArea(lot))
        ? ["floorArea", "buildYear"]
        : null,
    confirms: (deal, lot) =>
      lot.structures.some(({ year }) => isSameYear(deal, year)),
  },
  {
    name: "floorArea",
    types: BUILDINGS,
    isExact: false,
    matches: byStructure(["floorArea"], (deal, { floorM2 }) =>
      isSameArea(deal.areaM2, floorM2),
    ),
    // A share sale reports the whole building's floor area but only its own part of the land.
    confirms: (deal, lot) =>
      lot.structures.some(({ floorM2 }) => floorM2 === deal.areaM2) &&
      (deal.isShare
        ? deal.buildYear === null && (deal.siteM2 ?? 0) < (lot.parcelM2 ?? 0)
        : siteGap(deal, lot) <= NEAR_SITE),
  },
  {
    name: "otherSale",
    types: BUILDINGS,
    isExact: false,
    matches(deal, lot, around) {
      const onRoad = around
        .salesOn(lot)
        .filter(
          ({ roadName }) => roadName !== null && roadName === deal.roadName,
        );
      if (onRoad.some((sale) => isSameArea(deal.areaM2, sale.areaM2)))
        return ["otherSale", "floorArea"];
      return !deal.isShare &&
        onRoad.some(
          (sale) => !sale.isShare && isSameArea(deal.siteM2, sale.siteM2),
        )
        ? ["otherSale", "siteArea"]
        : null;
    },
  },
  {
    name: "rebuilt",
    types: BUILDINGS,
    isExact: false,
    matches: (deal, lot) =>
      deal.isShare ? null : withFacts(siteMatch(deal, lot)),
    confirms: wasRebuilt,
  },
  {
    name: "unitArea",
    types: UNITS,
    isExact: false,
    matches(deal, lot) {
      const isOfYear = [...lot.units, ...lot.structures].some(({ year }) =>
        isSameYear(deal, year),
      );
      return isOfYear &&
        lot.units.some(({ areaM2 }) => isSameArea(deal.areaM2, areaM2))
        ? ["unitArea", "buildYear"]
        : null;
    },
  },
];
