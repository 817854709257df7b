import type { IsoDate, PageQuery, Period } from "./common.js";

/** Sold with their land. The ministry masks their lot numbers. */
export const WHOLE_PROPERTY_TYPES = [
  "detached",
  "multiFamily",
  "commercial",
  "land",
  "factory",
] as const;
export const UNIT_PROPERTY_TYPES = [
  "apartment",
  "villa",
  "officetel",
  "knowledgeCenter",
  "commercialUnit",
] as const;
export const PROPERTY_TYPES = [
  ...WHOLE_PROPERTY_TYPES,
  ...UNIT_PROPERTY_TYPES,
] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const DEAL_TYPES = ["sale", "jeonse", "monthly"] as const;
export type DealType = (typeof DEAL_TYPES)[number];

export const PLACEMENTS = ["reported", "inferred", "unplaced"] as const;
export type Placement = (typeof PLACEMENTS)[number];

/** The area that a price is divided by: the first two for units, the others for whole properties. */
export const PRICE_BASES = [
  "exclusiveArea",
  "landShare",
  "landArea",
  "floorArea",
] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

/** A fact that a masked deal and its parcel have in common, besides the dong and the mask. */
export type MatchedFact =
  | "floorArea"
  | "siteArea"
  | "parcelArea"
  | "attachedLots"
  | "buildYear"
  | "landCategory"
  | "zoning"
  | "buildingUse"
  | "roadName"
  | "roadWidth"
  | "unitArea"
  | "otherSale";

export interface PlacementEvidence {
  /** The rule's name, as `npm run audit` prints it. */
  rule: string;
  matched: MatchedFact[];
}

export type UnplacedReason =
  | "noLot"
  | "unreadableLot"
  | "unknownDong"
  | "parcelsNotLoaded"
  | "tooFewFacts"
  | "noMatch"
  | "ambiguous";

export interface PricePerPyeong {
  basis: PriceBasis;
  /** Unrounded. */
  won: number;
}

export interface LeaseTerms {
  /** `YYYY-MM`. */
  startMonth: string | null;
  endMonth: string | null;
  isRenewal: boolean | null;
  usedRenewalRight: boolean | null;
  previousDepositWon: number | null;
  previousMonthlyRentWon: number | null;
}

export interface DealDto {
  id: string;
  pnu: string | null;
  dongCode: string | null;
  /** The 읍, 면 or 동, with the 리 if there is one. */
  dongName: string;
  /** The lot as the ministry published it, such as `7**`. */
  reportedLot: string | null;
  unitId: string | null;
  propertyType: PropertyType;
  dealType: DealType;
  contractDate: IsoDate;
  /** The sale price, or a lease's deposit. */
  priceWon: number;
  depositWon: number | null;
  monthlyRentWon: number | null;
  /** A unit's exclusive area, a building's floor area, or the area of land. */
  areaM2: number | null;
  landAreaM2: number | null;
  landShareM2: number | null;
  /** The main basis first. Empty for share sales and monthly rents. */
  pricesPerPyeong: PricePerPyeong[];
  floor: number | null;
  block: string | null;
  buildingName: string | null;
  buildYear: number | null;
  buildingUse: string | null;
  zoning: string | null;
  landCategory: string | null;
  lease: LeaseTerms | null;
  isShare: boolean;
  isDirect: boolean;
  /** One of five or more sales on one parcel and day. */
  isBulk: boolean;
  confirmedAt: IsoDate;
  status: "active" | "canceled";
  canceledAt: IsoDate | null;
  placement: Placement;
  evidence: PlacementEvidence | null;
  unplacedReason: UnplacedReason | null;
  /** False without a `pnu`, and where the reported lot's parcel is not loaded. */
  onMap: boolean;
}

export interface DealFilter {
  types?: PropertyType[];
  dealTypes?: DealType[];
  /** Contract years, inclusive. */
  from?: number;
  to?: number;
}

/** `GET /deals` gives `Page<DealDto>`. It takes exactly one of `pnu`, `zoneId` and `dong`. */
export interface DealsQuery extends DealFilter, PageQuery {
  pnu?: string;
  zoneId?: string;
  dong?: string;
  placement?: Placement[];
  onMap?: boolean;
  /** Bounds on `areaM2`, inclusive. */
  areaMin?: number;
  areaMax?: number;
}

/** Canceled deals count in `total` and under their deal type too. */
export type DealCounts = Record<DealType | "total" | "canceled", number>;

/** A figure per pyeong, with what it is made of. */
export interface PriceFigure {
  propertyType: PropertyType;
  dealType: DealType;
  basis: PriceBasis;
  wonPerPyeong: number;
  count: number;
  period: Period;
}

export interface TrendPoint {
  /** The first day of the month or quarter. */
  date: IsoDate;
  wonPerPyeong: number;
  count: number;
}

export interface TrendSeries {
  propertyType: PropertyType;
  dealType: DealType;
  basis: PriceBasis;
  interval: "month" | "quarter";
  /** Oldest first. Intervals without a deal are left out. */
  points: TrendPoint[];
}
