import type { IsoDate, LngLat } from "./common.js";

export interface Bilingual {
  ko: string;
  en: string;
}

export interface SourceCredit {
  id: string;
  name: Bilingual;
  publisher: Bilingual;
  url: string | null;
}

export interface SourceDto extends SourceCredit {
  /** The newest date that the data itself carries. */
  dataDate: IsoDate | null;
  loadedOn: IsoDate;
}

/** `GET /meta`. */
export interface MetaDto {
  /** When a load last changed anything, as an ISO timestamp. */
  updatedAt: string | null;
  sample: boolean;
  counts: Record<
    | "parcels"
    | "buildings"
    | "zones"
    | "deals"
    | "canceled"
    | "reported"
    | "inferred"
    | "unplaced",
    number
  >;
  newestContractDate: IsoDate | null;
  /** The middle of the dong with the most markers: somewhere to go from an empty view. */
  busiestPlace: LngLat | null;
  /** The server's https address for shared pages (`/s/parcel/{pnu}`, `/s/zone/{id}`), if it has one. */
  publicUrl: string | null;
  sources: SourceDto[];
}
