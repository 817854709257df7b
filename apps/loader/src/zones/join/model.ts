import type { IsoDate } from "@piljido/domain";
import type {
  OutlineFields,
  ProjectFields,
  ProjectKind,
  RecordFields,
  RowFields,
} from "../source-rows.js";
import type { SourceId } from "../sources.js";

export interface Edition {
  id: string;
  source: SourceId;
  dated: IsoDate | null;
  statedDate: IsoDate | null;
  fetchedOn: IsoDate;
  loadNumber: number;
}

export interface StoredRow {
  key: string;
  edition: Edition;
  fields: RowFields;
  /** The zone that the last join gave it. */
  zoneId: string | null;
  /** An outline's measured area, and the loaded dongs that it touches, the one at its middle first. */
  shape: { areaM2: number; dongCodes: string[] } | null;
}

export interface Region {
  code: string;
  sido: string;
  district: string;
  placeName: string | null;
}

export interface ProjectRow extends ProjectFields {
  key: string;
  zoneId: string | null;
  source: SourceId;
  edition: Edition;
  /** When the row was true. */
  asOf: IsoDate | null;
  /** The date of a newer edition that stands in for this row's. */
  replacedOn: IsoDate | null;
  /** A city or district, without a city's ward. */
  district: string;
  nameKey: string;
  lots: string[];
}

export interface DesignationRecord extends RecordFields {
  nameKey: string;
  lots: string[];
}

export interface Outline extends OutlineFields {
  key: string;
  edition: Edition;
  areaM2: number;
  /** Empty where neither the layer nor a loaded boundary tells. */
  districts: string[];
  dongCodes: string[];
  dongKeys: string[];
  nameKeys: string[];
  /** Lots that its name gives. */
  lots: string[];
  /** The records with its notice id and area. */
  records: DesignationRecord[];
  /** Shared by the copies of one shape, in any layer. */
  shapeId: string;
}

/** For each lot whose parcel is loaded, by `district lot`: the keys of the outlines that it lies in. */
export type LotPlaces = Map<string, string[]>;

export function namesOf({ nameKeys, records }: Outline): string[] {
  return [...nameKeys, ...records.map(({ nameKey }) => nameKey)];
}

export function shareAny<Item>(a: Item[], b: Item[]): boolean {
  return a.some((item) => b.includes(item));
}

export function isWithin(
  a: number | null | undefined,
  b: number | null | undefined,
  share: number,
): boolean {
  return !!a && !!b && Math.abs(a - b) <= share * b;
}

/** 재개발 and 재건축, with or without 신속통합기획, go by one Act; the other kinds by their own. */
function actOf({ method, programme }: ProjectKind): string {
  if (programme === "moaTown") return programme;
  return method === "streetHousing" || method === "urbanPublic"
    ? method
    : "renewal";
}

export function isSameAct(a: ProjectKind, b: ProjectKind): boolean {
  return actOf(a) === actOf(b);
}

export function isSameMethod(a: ProjectKind, b: ProjectKind): boolean {
  return !a.method || !b.method || a.method === b.method;
}
