import type { IsoDate, Page, PartialDate, Period } from "./common.js";
import type {
  DealCounts,
  DealDto,
  PriceBasis,
  PriceFigure,
  PropertyType,
  TrendSeries,
} from "./deals.js";
import type { Outline } from "./map.js";
import type { ZoneLink } from "./zones.js";

export interface AssessedPrice {
  year: number;
  wonPerM2: number;
}

export interface LandUsePlan {
  code: string;
  name: string;
  relation: "inside" | "partlyInside" | "adjoining";
}

export type RoadFrontage =
  "wide" | "medium" | "small" | "carLane" | "footLane" | "none";

export interface NearbyStation {
  name: string;
  /** `lines`, joined for display. */
  line: string;
  lines: string[];
  /** In a straight line. */
  meters: number;
  lat: number;
  lng: number;
}

export interface BuildingFloor {
  /** Negative below ground. */
  floor: number;
  isRooftop: boolean;
  use: string | null;
  areaM2: number | null;
}

export interface Tenant {
  floor: number | null;
  category: string;
  name: string;
}

export interface BuildingDto {
  id: string;
  pnu: string;
  name: string | null;
  block: string | null;
  use: string | null;
  structure: string | null;
  approvalDate: PartialDate | null;
  underConstruction: boolean;
  constructionStartedOn: IsoDate | null;
  totalFloorAreaM2: number | null;
  siteAreaM2: number | null;
  footprintM2: number | null;
  coveragePct: number | null;
  floorAreaRatioPct: number | null;
  heightM: number | null;
  floorsAbove: number | null;
  floorsBelow: number | null;
  households: number | null;
  parkingSpaces: number | null;
  lifts: number | null;
  hasViolation: boolean | null;
  floors: BuildingFloor[];
  tenants: Tenant[];
}

export interface ParcelHistory {
  counts: DealCounts;
  /** Means of live, whole deals; the one to lead with comes first. */
  averages: (PriceFigure & { averagePriceWon: number })[];
  trends: TrendSeries[];
  /** The first page of `/deals?pnu=`, so that one request fills the panel. */
  deals: Page<DealDto>;
}

/** `GET /parcels/{pnu}`. A PNU under an earlier district code answers with today's. */
export interface ParcelDto {
  pnu: string;
  /** `논현동 37-16`. */
  lotLabel: string;
  /** `서울특별시 강남구 논현동 37-16`. */
  address: string;
  roadAddress: string | null;
  sido: string | null;
  dongCode: string;
  dongName: string | null;
  /** The complex's or the largest building's name. */
  name: string | null;
  lat: number;
  lng: number;
  geometry: Outline;
  /** When the lot left the cadastre, by merger or otherwise. */
  retiredOn: IsoDate | null;
  /** 지목. */
  landCategory: string | null;
  areaM2: number;
  /** False where the area was measured from the outline. */
  areaIsRegistered: boolean;
  /** The zoning (용도지역). */
  landUse: string | null;
  secondLandUse: string | null;
  actualUse: string | null;
  terrain: string | null;
  shape: string | null;
  roadFrontage: RoadFrontage | null;
  plans: LandUsePlan[];
  /** Oldest first; the last price set in each year. */
  assessedPrices: AssessedPrice[];
  slopeDeg: number | null;
  buildingId: string | null;
  /** Largest first. */
  buildings: BuildingDto[];
  /** Shops on the lot that the source does not tie to one of its buildings. */
  otherTenants: Tenant[];
  zoneId: string | null;
  zones: ZoneLink[];
  nearestStations: NearbyStation[];
  hasUnits: boolean;
  history: ParcelHistory;
  /** The total of `/deals?dong=&onMap=false`. */
  offMapDealsInDong: number;
}

export interface JeonseRatio {
  /** Median deposit over median sale price. */
  pct: number;
  saleWon: number;
  jeonseWon: number;
  period: Period;
  sales: DealDto[];
  leases: DealDto[];
}

/** Units of one type and nearly the same exclusive area. */
export interface UnitSize {
  propertyType: PropertyType;
  /** Pass both to `/deals` for this size's rows. */
  areaMin: number;
  areaMax: number;
  counts: DealCounts;
  /** Null where the unit register is not loaded. */
  unitCount: number | null;
  landShareM2: { low: number; high: number } | null;
  officialPrices: { year: number; lowWon: number; highWon: number }[];
}

/** `GET /parcels/{pnu}/units`. */
export interface ParcelUnitsDto {
  pnu: string;
  complexName: string | null;
  sizes: UnitSize[];
}

export interface JeonseRatioQuery {
  type: PropertyType;
  areaMin: number;
  areaMax: number;
}

/** `GET /parcels/{pnu}/jeonse-ratio`. */
export interface JeonseRatioDto {
  /** Null with fewer than `minimumDeals` sales or leases in the last `months`. */
  ratio: JeonseRatio | null;
  minimumDeals: number;
  months: number;
}

/** `GET /units/{id}`. */
export interface UnitDto {
  id: string;
  pnu: string;
  complexName: string | null;
  dong: string | null;
  ho: string;
  areaM2: number | null;
  landShareM2: number | null;
  officialPrices: { year: number; won: number }[];
}

export interface ComparableSale {
  deal: DealDto;
  lotLabel: string;
  lat: number;
  lng: number;
  meters: number;
  /** How much larger than the subject it is; negative when smaller. */
  sizeDifferencePct: number;
  wonPerPyeong: number;
}

/** What to value. Without them, the parcel's latest sale or its register decides. */
export interface ComparablesQuery {
  type?: PropertyType;
  areaM2?: number;
}

/** `GET /parcels/{pnu}/comparables`. */
export interface ComparablesDto {
  /** Null where nothing tells what kind of property stands on the lot. */
  subject: {
    propertyType: PropertyType;
    basis: PriceBasis;
    areaM2: number;
    zoning: string | null;
    /** A price inside a live zone includes the claim to a new home, so the two sides are never compared. */
    inRenewalZone?: boolean;
  } | null;
  rule: {
    radiusM: number;
    sizeTolerancePct: number;
    minimumSales: number;
    period: Period | null;
  };
  sales: ComparableSale[];
  /** Quartiles per pyeong; null with too few sales. */
  range: { lowWon: number; medianWon: number; highWon: number } | null;
}
