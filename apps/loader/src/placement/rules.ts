import type { MatchedFact, PropertyType } from "@piljido/domain";
import {
  areaGap,
  hasIdenticalFloor,
  cadastreMatch,
  isSameArea,
  isSameYear,
  siteGap,
  siteMatch,
  summedFloorArea,
} from "./facts.js";
import type {
  CandidateLot,
  MaskedDeal,
  Structure,
  Survey,
} from "./mask-group.js";

/** What is known of a whole mask. */
export interface Surroundings extends Pick<Survey, "registerYear"> {
  /** Sales that the register alone placed on the lot. */
  salesOn(lot: CandidateLot): MaskedDeal[];
}

export interface Rule {
  name: string;
  types: PropertyType[];
  /** A loose rule allows no circumstance against the lot, and other deals never lean on its result. */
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

function isSiteBelievable(deal: MaskedDeal, lot: CandidateLot): boolean {
  return (
    deal.isShare || deal.siteM2 === null || siteGap(deal, lot) <= NEAR_SITE
  );
}

/** Sites given in whole square metres repeat all along a street, so the building must be of a like size too. */
function isDistinctive(
  deal: MaskedDeal,
  { structures }: CandidateLot,
): boolean {
  return (
    !Number.isInteger(deal.siteM2) ||
    structures.some(({ floorM2 }) => areaGap(deal.areaM2, floorM2) <= EXTENSION)
  );
}

/** One building, or one that was built after the other was sold. */
function canShareLot(a: MaskedDeal, b: MaskedDeal): boolean {
  const replaces = (later: MaskedDeal, earlier: MaskedDeal) =>
    (later.buildYear ?? Infinity) >= earlier.contractYear;
  return a.buildYear === b.buildYear || replaces(a, b) || replaces(b, a);
}

/** Only such a sale can bear on where another is placed. */
function areRelated(a: MaskedDeal, b: MaskedDeal): boolean {
  return (
    a.roadName !== null &&
    a.roadName === b.roadName &&
    (isSameArea(a.areaM2, b.areaM2) || isSameArea(a.siteM2, b.siteM2))
  );
}

/** The deals with these ids, the sales related to them, and so on. */
export function withRelatedSales(
  deals: MaskedDeal[],
  ids: string[],
): MaskedDeal[] {
  const found = new Set(deals.filter(({ id }) => ids.includes(id)));
  for (const deal of found)
    for (const other of deals)
      if (other.isSale && areRelated(deal, other)) found.add(other);
  return [...found];
}

/** The register shows the building before or after the one that was sold. */
function wasRebuilt(
  deal: MaskedDeal,
  { structures }: CandidateLot,
  { registerYear }: Surroundings,
): boolean {
  const { buildYear, contractYear } = deal;
  if (buildYear === null || registerYear === 0) return false;
  const isTooNewForRegister = buildYear >= registerYear;
  const isOther = ({ year }: Structure) =>
    year !== null &&
    (year > buildYear ? year >= contractYear : isTooNewForRegister);
  return structures.length > 0
    ? structures.every(isOther)
    : isTooNewForRegister;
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
    // Floor areas that differ in their last digit are mostly chance, unless the site fits too.
    confirms: (deal, lot) =>
      hasIdenticalFloor(deal, lot) || isSiteBelievable(deal, lot),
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
    confirms: isDistinctive,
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
        ? withFacts(siteMatch(deal, lot), "buildYear")
        : null,
    // Measured and whole-number areas fit a neighbour of the same year too often.
    confirms: (deal, lot) =>
      lot.areaIsRegistered === true && !Number.isInteger(deal.siteM2),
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
      lot.structures.some(({ year }) => isSameYear(deal, year)) &&
      isSiteBelievable(deal, lot),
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
      hasIdenticalFloor(deal, lot) &&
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
        .filter((sale) => areRelated(deal, sale));
      if (onRoad.some((sale) => isSameArea(deal.areaM2, sale.areaM2)))
        return ["otherSale", "floorArea"];
      return !deal.isShare &&
        onRoad.some(
          (sale) =>
            !sale.isShare &&
            canShareLot(deal, sale) &&
            isSameArea(deal.siteM2, sale.siteM2),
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
    confirms: (deal, lot, around) =>
      !Number.isInteger(deal.siteM2) && wasRebuilt(deal, lot, around),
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
