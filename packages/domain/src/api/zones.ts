import type { FeatureCollection, Point } from "geojson";
import type { Bbox, IsoDate, Page, PageQuery, Period } from "./common.js";
import type {
  DealCounts,
  DealDto,
  DealFilter,
  PriceBasis,
  PriceFigure,
  PropertyType,
  TrendSeries,
} from "./deals.js";
import type { Entitlement } from "./entitlement.js";
import type { Deterioration, Outline } from "./map.js";

export const PROJECT_TYPES = [
  "redevelopment",
  "reconstruction",
  "moaTown",
  "streetHousing",
  "rapidIntegrated",
  "urbanPublic",
] as const;
export type ProjectType = (typeof PROJECT_TYPES)[number];

/** The legal method, which a programme such as 신속통합기획 sits on top of. */
export type ProjectMethod = Exclude<ProjectType, "moaTown" | "rapidIntegrated">;

/** In the order that a project passes them. */
export const STAGES = [
  "candidate",
  "designated",
  "association",
  "implementationApproved",
  "dispositionApproved",
  "construction",
  "completed",
] as const;
export type Stage = (typeof STAGES)[number];

export const ZONE_STATUSES = ["active", "suspended", "canceled"] as const;
export type ZoneStatus = (typeof ZONE_STATUSES)[number];

export const RANKING_TABS = [
  "popularity",
  "price",
  "investment",
  "reconstruction",
] as const;
export type RankingTab = (typeof RANKING_TABS)[number];

export const NEW_DEAL_KINDS = ["redevelopment", "reconstruction"] as const;
export type NewDealKind = (typeof NEW_DEAL_KINDS)[number];

export const MAX_COMPARED_ZONES = 4;

/** Without `stages` and `statuses`, only live zones match. */
export interface ZoneFilter {
  districts?: string[];
  stages?: Stage[];
  statuses?: ZoneStatus[];
  /** Matches a zone's `projectType` or its `method`. */
  projectTypes?: ProjectType[];
  contractors?: string[];
  householdsMin?: number;
  householdsMax?: number;
  generalUnitsMin?: number;
  generalUnitsMax?: number;
  memberUnitsMin?: number;
  memberUnitsMax?: number;
}

export interface ZoneLink {
  id: string;
  name: string;
  projectType: ProjectType;
  method: ProjectMethod | null;
  stage: Stage;
  status: ZoneStatus;
}

/** What a zone's badge shows. */
export interface ZoneBadge extends ZoneLink {
  /** Null where neither an outline nor the project's lot is known. */
  lat: number | null;
  lng: number | null;
  areaM2: number | null;
  investmentScaleWon: number | null;
  deteriorationPct: number | null;
  /** From disposition approval on, when deterioration no longer means anything. */
  beingCleared: boolean;
}

/** `GET /layers/zones`. Outlines are simplified for `zoom`; a zone without one is a point. */
export interface ZoneLayerQuery extends ZoneFilter {
  bbox?: Bbox;
  zoom?: number;
}
export type ZoneLayerDto = FeatureCollection<Outline | Point, ZoneBadge>;

export interface InvestmentScale {
  propertyType: PropertyType;
  won: number;
  count: number;
  period: Period;
}

/** `GET /zones` gives `Page<ZoneSummaryDto>`. */
export interface ZonesQuery extends ZoneFilter, PageQuery {
  /** Words that must each occur in the zone's place or one of its names. */
  q?: string;
}

export interface ZoneSummaryDto extends ZoneBadge {
  sido: string;
  district: string;
  hasOutline: boolean;
  /** When the current stage began. */
  stageDate: IsoDate | null;
  /** `contractors`, joined for display. */
  contractor: string | null;
  contractors: string[];
  totalHouseholds: number | null;
  generalSaleUnits: number | null;
  memberSaleUnits: number | null;
  pricePerPyeong: PriceFigure | null;
  investmentScale: InvestmentScale | null;
  /** Sales over 90 days; null where the zone's deals are not loaded. */
  popularityScore: number | null;
}

export interface StageDate {
  stage: Stage;
  date: IsoDate;
  noticeRef: string | null;
  /** The published name of the table that gave the date. */
  source: string;
}

export interface CountedShare {
  pct: number;
  count: number;
  total: number;
}

export interface Regulation {
  kind: "speculationZone" | "adjustmentArea" | "landPermit" | "priceCap";
  /** `needsChecking` once the known period has lapsed. */
  state: "inForce" | "needsChecking";
  scope: "all" | "apartments";
  from: IsoDate | null;
  until: IsoDate | null;
  source: string;
  checkedOn: IsoDate;
}

/** `GET /zones/{id}`. An earlier id answers with today's. */
export interface ZoneDto extends ZoneSummaryDto {
  address: string | null;
  /** Set once every table has dropped the project, which is all that its stage or status then rests on. */
  unlistedSince?: IsoDate;
  polygon: Outline | null;
  bbox: Bbox | null;
  stageDates: StageDate[];
  /** Against the time that zones of the same method took to leave this stage. */
  stageTime: {
    days: number;
    peerMedianDays: number | null;
    peerCount: number;
  } | null;
  constructionCostWon: number | null;
  plannedName: string | null;
  rentalUnits: number | null;
  existingHouseholds: number | null;
  memberCount: number | null;
  supplyBySize: {
    tenure: "sale" | "rental";
    minM2: number | null;
    maxM2: number | null;
    units: number;
  }[];
  floorAreaRatioPct: number | null;
  proportionalRatePct: number | null;
  rightsCutoffDate: IsoDate | null;
  parcelCount: number;
  /** The share of the outline that loaded parcels cover. */
  parcelCoveragePct: number | null;
  deterioration: Deterioration | null;
  avgAgeYears: number | null;
  smallParcelPct: number | null;
  smallParcels: CountedShare | null;
  roadAccessPct: number | null;
  roadAccess: CountedShare | null;
  /** Null while a lapsed designation needs checking. */
  permitArea: boolean | null;
  /** The kinds in `regulationDetails` that are in force. */
  regulations: Regulation["kind"][];
  regulationDetails: Regulation[];
  /** Land transaction permits granted inside the zone; null where none are loaded. */
  landPermits: {
    count: number;
    period: Period;
    latest: { pnu: string; lotLabel: string; date: IsoDate }[];
  } | null;
  /** A buyer may be paid out in cash instead of becoming a member. */
  transferMayBeRestricted: boolean;
  /** Null where the zone's deals are not loaded. */
  dealCounts: DealCounts | null;
  trends: TrendSeries[];
  entitlement: Entitlement | null;
  sources: { name: string; asOf: IsoDate | null }[];
}

/** The part of a zone that comes straight from the project tables. */
export type ZoneFacts = Pick<
  ZoneDto,
  | "address"
  | "unlistedSince"
  | "constructionCostWon"
  | "plannedName"
  | "rentalUnits"
  | "existingHouseholds"
  | "memberCount"
  | "supplyBySize"
  | "floorAreaRatioPct"
  | "proportionalRatePct"
  | "rightsCutoffDate"
  | "sources"
>;

/** `GET /zones/contractors` gives `Page<ContractorDto>`, most zones first. */
export interface ContractorDto {
  name: string;
  zones: number;
}

/** `GET /zones/districts` gives `Page<ZoneDistrictDto>`, Seoul's first. */
export interface ZoneDistrictDto {
  sido: string;
  name: string;
  zones: number;
}

export interface PriceGroup {
  propertyType: PropertyType;
  basis: PriceBasis;
}

/** `propertyType` and `basis` choose the group that the price tab ranks within. */
export type RankingQuery = ZoneFilter &
  PageQuery &
  Pick<DealFilter, "types"> &
  Partial<PriceGroup>;

/** `GET /rankings/{tab}`. */
export interface RankingDto extends Page<ZoneSummaryDto & { rank: number }> {
  period: Period | null;
  minimumSales: number | null;
  group: PriceGroup | null;
  groups: (PriceGroup & { zones: number })[];
}

/** `date` defaults to today in Korea. */
export type NewDealsQuery = ZoneFilter &
  DealFilter &
  PageQuery & { date?: IsoDate };

/** `GET /new-deals/{kind}`. */
export interface NewDealsDto extends Page<DealDto & { zone: ZoneLink }> {
  date: IsoDate;
  /** The last earlier day that had any. */
  previousDate: IsoDate | null;
}
