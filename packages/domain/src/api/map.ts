import type { FeatureCollection, MultiPolygon, Point, Polygon } from "geojson";
import type { AgeBand, UseClass } from "../rules/bands.js";
import type { Bbox, IsoDate } from "./common.js";
import type { DealFilter, DealType, PropertyType } from "./deals.js";

export type Outline = Polygon | MultiPolygon;

/** `GET /markers`. `dealTypes` defaults to sales. */
export interface MarkersQuery extends DealFilter {
  bbox: Bbox;
  zoom: number;
  zoneOnly?: boolean;
}

export interface MarkerProperties {
  pnu: string;
  /** The smallest live zone around the parcel. */
  zoneId: string | null;
  propertyType: PropertyType;
  dealType: DealType;
  contractDate: IsoDate;
  priceWon: number;
  monthlyRentWon?: number;
  /** Set when the parcel has no live, whole deal to take the price from. */
  priceTag?: "canceled" | "share";
  count: number;
  /** The newest deal was canceled and has no live twin. */
  canceled: boolean;
  confirmedAt: IsoDate;
}

export type MarkersDto = FeatureCollection<Point, MarkerProperties>;

/** Unknown values are left out, since a view holds thousands of parcels. */
export interface ParcelLayerProperties {
  pnu: string;
  /** 지목 by its full name: 대, 도로, 하천, 공원… */
  landCategory?: string;
  wonPerM2?: number;
  /** Of the parcel's largest building, as is `use`. */
  approvalYear?: number;
  ageBand?: AgeBand;
  use?: UseClass;
  slopeDeg?: number;
}

/** `GET /layers/parcels?bbox=`: every parcel that touches the box. */
export type ParcelLayerDto = FeatureCollection<Outline, ParcelLayerProperties>;

export interface BaseLayerProperties {
  /** Unique, so that neighbouring replies can be merged. */
  id: string;
  /** Districts and dongs are outlines; their labels and stations are points. */
  kind: "district" | "dong" | "districtLabel" | "dongLabel" | "station";
  name: string;
  /** A station's lines, as riders call them. */
  lines?: string[];
}

/** `GET /layers/base?bbox=&zoom=`: districts always; dongs and stations from zoom 12. */
export type BaseLayerDto = FeatureCollection<
  Outline | Point,
  BaseLayerProperties
>;

/** The legal 노후도. */
export interface Deterioration {
  pct: number;
  old: number;
  total: number;
  /** Buildings held to 30 years because their structure or use is unknown. */
  assumed: number;
}

/** `GET /layers/age?polygon=`. */
export interface AreaAgesDto {
  areaM2: number;
  /** Buildings in a band. Percentages are shares of this. */
  total: number;
  unknown: number;
  bands: { band: AgeBand; count: number; pct: number }[];
  deterioration: Deterioration | null;
}
