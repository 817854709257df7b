import type { IsoDate } from "./common.js";

export interface StreetImage {
  /** A path on the API. */
  url: string;
  meters: number;
  takenOn: IsoDate | null;
  credit: string | null;
}

/** `GET /street-images/nearest?lat=&lng=`. */
export interface NearestStreetImageDto {
  image: StreetImage | null;
}
