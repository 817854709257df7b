export const SEARCH_KINDS = [
  "address",
  "lot",
  "building",
  "station",
  "zone",
] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export interface SearchItem {
  id: string;
  kind: SearchKind;
  title: string;
  subtitle: string | null;
  /** Null for a zone whose place is not published. */
  lat: number | null;
  lng: number | null;
  /** A zoom that suits the target's size. */
  zoom: number;
  pnu: string | null;
  zoneId: string | null;
  /** On a province, district or dong: what its PNUs start with. */
  region?: string;
}

/** `GET /search?q=`. Empty groups are left out; the best match's group comes first. */
export interface SearchDto {
  groups: { kind: SearchKind; items: SearchItem[] }[];
}
