import type { FeatureCollection, Point } from "geojson";
import type { Bbox, IsoDate, Page, PageQuery } from "./common.js";
import type { PropertyType } from "./deals.js";
import type { Outline } from "./map.js";

export const THEMES = [
  "medical",
  "academy",
  "professional",
  "food",
  "lodging",
  "smallUnderConstruction",
  "entertainment",
  "rent",
] as const;
export type Theme = (typeof THEMES)[number];

export const CASE_KINDS = ["exit", "loss"] as const;
export type CaseKind = (typeof CASE_KINDS)[number];

export interface ThemeCaseDto {
  id: string;
  pnu: string;
  lotLabel: string;
  district: string | null;
  kind: CaseKind;
  propertyType: PropertyType;
  landAreaM2: number | null;
  purchaseDate: IsoDate;
  purchaseWon: number;
  /** An estimate; 0 without a rebuild. */
  buildCostWon: number;
  rebuild: { year: number; floorAreaM2: number; wonPerM2: number } | null;
  saleDate: IsoDate;
  saleYear: number;
  saleWon: number;
  /** Before tax, interest and fees. */
  profitWon: number;
  holdingMonths: number;
}

export interface ThemeCasesQuery extends PageQuery {
  kind?: CaseKind;
  year?: number;
  dong?: string;
  /** A search result's `region`. */
  region?: string;
}

/** `GET /themes/cases`, latest sale first. `years` ignores `kind` and `year`. */
export interface ThemeCasesDto extends Page<ThemeCaseDto> {
  years: ({ year: number } & Record<CaseKind, number>)[];
}

export interface ThemePoiQuery {
  theme: Theme[];
  bbox: Bbox;
}

export interface ThemePoiProperties {
  id: string;
  theme: Theme;
  lat: number;
  lng: number;
  pnu: string | null;
  /** The name of the business or rent district. */
  value: string | null;
  /** Businesses of this theme on the lot. */
  count: number;
  /** Monthly; on rent districts only, as is `quarter` (`2025-Q3`). */
  rentWonPerM2?: number;
  quarter?: string;
}

/** `GET /themes/poi`. Rent districts are outlines; the rest are points. */
export type ThemePoiDto = FeatureCollection<
  Point | Outline,
  ThemePoiProperties
>;
