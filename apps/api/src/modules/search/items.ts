import {
  lotLabelOf,
  MIN_ZOOM,
  type SearchItem,
  type SearchKind,
} from "@piljido/domain";
import type { Region } from "./regions.js";

/** What the indexes alone tell of a result. */
export interface Match {
  kind: "lot" | "building" | "road" | "roadAddress" | "station" | "zone";
  key: string;
  rank: number;
  target: string;
}

export interface FoundRow extends Match {
  title: string;
  lng: number | null;
  lat: number | null;
  /** The full name of its region, or a station's lines. */
  within: string | null;
  placeName: string | null;
  isRetired: boolean;
  /** A zone's width or height in degrees, whichever is more. */
  span: number | null;
}

const SHOWN_AS: Record<
  FoundRow["kind"],
  { kind: SearchKind; zoom: number; opensParcel?: true }
> = {
  lot: { kind: "lot", zoom: 17, opensParcel: true },
  building: { kind: "building", zoom: 17, opensParcel: true },
  roadAddress: { kind: "address", zoom: 17, opensParcel: true },
  road: { kind: "address", zoom: 16 },
  station: { kind: "station", zoom: 16 },
  zone: { kind: "zone", zoom: 16 },
};

/** The closest zoom, in halves, at which a phone's width shows this many degrees. */
function zoomToFit(span: number, closest: number): number {
  return Math.min(closest, Math.floor(2 * Math.log2(250 / span)) / 2);
}

export function foundItem({
  kind,
  target,
  title,
  lng,
  lat,
  within,
  placeName,
  span,
}: FoundRow): SearchItem {
  const shown = SHOWN_AS[kind];
  return {
    id: `${kind}:${target}${shown.kind === "address" ? `:${title}` : ""}`,
    kind: shown.kind,
    title: kind === "lot" ? lotLabelOf(placeName, target) : title,
    subtitle:
      shown.opensParcel && kind !== "lot" ? lotLabelOf(within, target) : within,
    lat,
    lng,
    zoom: zoomToFit(span ?? 0, shown.zoom),
    pnu: shown.opensParcel ? target : null,
    zoneId: kind === "zone" ? target : null,
  };
}

export function regionItem({
  name,
  prefix,
  bbox: [west, south, east, north],
}: Region): SearchItem {
  const words = name.split(" ");
  const isDong = /[동가로리)]$/.test(name);
  return {
    id: `region:${name}`,
    kind: "address",
    title: words.at(-1) ?? name,
    subtitle: words.slice(0, -1).join(" ") || null,
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    // A dong opens where its prices show, even if not all of it fits.
    zoom: zoomToFit(
      isDong ? 0 : Math.max(east - west, north - south),
      MIN_ZOOM.markers,
    ),
    pnu: null,
    zoneId: null,
    region: prefix,
  };
}
