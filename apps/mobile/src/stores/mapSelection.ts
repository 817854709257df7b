import type { Bbox, LngLat } from "@piljido/domain";
import { create } from "zustand";

export type CameraRequest = { center: LngLat; zoom?: number } | { bbox: Bbox };

/** A labelled pin, such as a comparable sale or a station that was searched for. */
export interface HighlightedPlace {
  id: string;
  lng: number;
  lat: number;
  label: string;
  /** Stays on the place where the label finds no room. */
  letter?: string;
}

interface MapSelection {
  pnu: string | null;
  zoneId: string | null;
  places: HighlightedPlace[];
  /** Waits here until the map has moved and calls `requestCamera(null)`. */
  cameraRequest: CameraRequest | null;
}

export const useMapSelection = create<MapSelection>(() => ({
  pnu: null,
  zoneId: null,
  places: [],
  cameraRequest: null,
}));

/** Opens a parcel's panel, or closes it with null. Highlighted places go with the earlier parcel. */
export function selectParcel(pnu: string | null): void {
  const { places } = useMapSelection.getInitialState();
  if (pnu !== useMapSelection.getState().pnu)
    useMapSelection.setState({ pnu, places });
}

export function highlightZone(zoneId: string | null): void {
  useMapSelection.setState({ zoneId });
}

export function highlightPlaces(places: HighlightedPlace[]): void {
  useMapSelection.setState({ places });
}

export function requestCamera(cameraRequest: CameraRequest | null): void {
  useMapSelection.setState({ cameraRequest });
}
