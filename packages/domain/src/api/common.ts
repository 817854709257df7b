/** A calendar day, `YYYY-MM-DD`. */
export type IsoDate = string;

/** A day known only as far as its source gives it: `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export type PartialDate = string;

export type LngLat = [lng: number, lat: number];
export type Bbox = [west: number, south: number, east: number, north: number];

export interface Page<Item> {
  items: Item[];
  total: number;
  nextCursor: string | null;
}

export interface PageQuery {
  limit?: number;
  cursor?: string;
}

export interface Period {
  from: IsoDate;
  to: IsoDate;
}

/** The body of every failed request. */
export interface ErrorDto {
  statusCode: number;
  error: string;
  message: string;
  requestId: string;
}

export const LIMITS = {
  bboxKm2: 10,
  polygonKm2: 4,
  polygonVertices: 200,
  pageSize: 200,
  queryLength: 100,
} as const;

export const MIN_ZOOM = { markers: 15, colorLayers: 15, outlines: 16 } as const;
