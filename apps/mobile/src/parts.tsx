import { createContext, use, type ComponentType } from "react";
import type { Backend } from "./api/backend";
import type { StreetImageSource } from "./api/streetImages";
import type { MapViewProps } from "./map/mapView";

export interface SharedLink {
  title: string;
  url: string;
}

/** What an entry point hands to the app. */
export interface Parts {
  backend: Backend;
  MapView: ComponentType<MapViewProps>;
  streetImages: StreetImageSource;
  /** Resolves also when the user backs out. */
  share: (link: SharedLink) => Promise<void>;
  /** Hands a text file to the user. */
  saveFile: (name: string, text: string) => Promise<void>;
  /** The offline cache's budget, where the device's storage holds more than Android's default. */
  cacheBytes?: number;
}

export const PartsContext = createContext<Parts | null>(null);

export function useParts(): Parts {
  const parts = use(PartsContext);
  if (!parts) throw new Error("useParts needs the App above it");
  return parts;
}
