import type { MatchedFact } from "@piljido/domain";
import type { CandidateLot, MaskedDeal, Structure } from "./mask-group.js";

/** Registers and reports round to 0.01 or 0.1 m². The last digit allows for floating point. */
const EXACT_M2 = 0.0501;

/** How far an area measured from a surveyed outline strays from the registered one. */
const MEASURED_TOLERANCE = 0.003;

export function isSameArea(a: number | null, b: number | null): boolean {
  return a !== null && b !== null && Math.abs(a - b) <= EXACT_M2;
}

/** The difference as a share of the larger area; infinite where either is unknown. */
export function areaGap(a: number | null, b: number | null): number {
  return a && b ? Math.abs(a - b) / Math.max(a, b) : Infinity;
}

export function isSameYear(deal: MaskedDeal, year: number | null): boolean {
  return year !== null && year === deal.buildYear;
}

export function hasIdenticalFloor(
  deal: MaskedDeal,
  { structures }: CandidateLot,
): boolean {
  const hundredths = (areaM2: number | null) =>
    Math.round((areaM2 ?? NaN) * 100);
  return structures.some(
    ({ floorM2 }) => hundredths(floorM2) === hundredths(deal.areaM2),
  );
}

const LEAST_COMPARED_LOTS = 20;
const LEAST_AGREEING_SHARE = 0.3;

function fitsCadastre(
  siteM2: number | null,
  areaM2: number | null,
  { areaIsRegistered }: CandidateLot,
): boolean {
  return areaIsRegistered
    ? isSameArea(siteM2, areaM2)
    : areaGap(siteM2, areaM2) <= MEASURED_TOLERANCE;
}

/** Rough outlines, and computed areas passed off as registered ones, seldom equal the building register's. */
export function areAreasRough(lots: CandidateLot[]): boolean {
  const compared = lots.filter(
    (lot) =>
      lot.parcelM2 !== null &&
      lot.structures.some(({ siteM2 }) => siteM2 !== null),
  );
  const agreeing = compared.filter((lot) =>
    lot.structures.some(({ siteM2 }) =>
      fitsCadastre(siteM2, lot.parcelM2, lot),
    ),
  );
  return (
    compared.length >= LEAST_COMPARED_LOTS &&
    agreeing.length < LEAST_AGREEING_SHARE * compared.length
  );
}

/** The lot with its attached lots, where it has any. */
export function joinedArea({
  parcelM2,
  attachedM2,
}: CandidateLot): number | null {
  return parcelM2 && attachedM2 ? parcelM2 + attachedM2 : null;
}

/** All the lot's buildings together, where it has several. */
export function summedFloorArea({ structures }: CandidateLot): number | null {
  return structures.length > 1
    ? structures.reduce((sum, { floorM2 }) => sum + (floorM2 ?? 0), 0)
    : null;
}

/** Whether the cadastre gives the deal's site area, for the many buildings whose register does not. */
export function cadastreMatch(
  deal: MaskedDeal,
  lot: CandidateLot,
): MatchedFact | null {
  if (lot.areaIsRough) return null;
  const fits = (areaM2: number | null) =>
    fitsCadastre(deal.siteM2, areaM2, lot);
  if (fits(lot.parcelM2)) return "parcelArea";
  return fits(joinedArea(lot)) ? "attachedLots" : null;
}

const UNBUILDABLE = ["도로", "하천", "구거", "제방", "철도용지", "공원"];

/** The register's site area decides where it has one, and the cadastre's otherwise. */
export function siteMatch(
  deal: MaskedDeal,
  lot: CandidateLot,
): MatchedFact | null {
  if (lot.structures.some(({ siteM2 }) => isSameArea(deal.siteM2, siteM2)))
    return "siteArea";
  if (
    lot.structures.length === 0 &&
    UNBUILDABLE.includes(lot.landCategory ?? "")
  )
    return null;
  const registerHasSite = lot.structures.some(({ siteM2 }) => siteM2 !== null);
  return registerHasSite && !lot.areaIsRegistered
    ? null
    : cadastreMatch(deal, lot);
}

export function siteGap(deal: MaskedDeal, lot: CandidateLot): number {
  const sites = [
    lot.parcelM2,
    joinedArea(lot),
    ...lot.structures.map(({ siteM2 }) => siteM2),
  ];
  return Math.min(...sites.map((siteM2) => areaGap(deal.siteM2, siteM2)));
}

/** The land survey's frontage codes that each of the ministry's road widths can mean. */
const FRONTAGES_BY_WIDTH: Partial<
  Record<string, [lowest: number, highest: number]>
> = {
  "25m이상": [1, 3],
  "25m미만": [4, 5],
  "12m미만": [6, 7],
  "8m미만": [8, 12],
};

function among<Value>(
  value: Value | null,
  known: (Value | null)[],
  isSame = (a: Value, b: Value) => a === b,
): boolean | null {
  const values = known.filter((other) => other !== null);
  return value === null || values.length === 0
    ? null
    : values.some((other) => isSame(value, other));
}

function suitsUse(
  { propertyType }: MaskedDeal,
  { useClass }: Structure,
): boolean | null {
  if (useClass === null) return null;
  if (propertyType === "detached" || propertyType === "multiFamily")
    return useClass === "house" || useClass === "retail";
  if (propertyType === "commercial") return useClass !== "multiUnit";
  return propertyType === "factory"
    ? useClass === "industrial" || useClass === "other"
    : null;
}

/** Facts too coarse to place a deal, but able to rule a lot out. Null means that one side does not say. */
export function circumstances(
  deal: MaskedDeal,
  lot: CandidateLot,
): [fact: MatchedFact, agrees: boolean | null][] {
  const frontages = FRONTAGES_BY_WIDTH[deal.roadWidth ?? ""];
  return [
    [
      "roadName",
      among(
        deal.roadName,
        [...lot.structures, ...lot.units].map(({ roadName }) => roadName),
      ),
    ],
    [
      "roadWidth",
      frontages && lot.frontageCode
        ? lot.frontageCode >= frontages[0] && lot.frontageCode <= frontages[1]
        : null,
    ],
    [
      "zoning",
      among(deal.zoning, lot.zonings, (reported, surveyed) =>
        surveyed.startsWith(reported),
      ),
    ],
    [
      "buildingUse",
      among(
        true,
        lot.structures.map((structure) => suitsUse(deal, structure)),
      ),
    ],
  ];
}
