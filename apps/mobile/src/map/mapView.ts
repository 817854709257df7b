import type { Bbox, LngLat } from "@piljido/domain";
import type { FeatureCollection, GeoJsonProperties } from "geojson";

export type BaseStyle = "light" | "dark" | "satellite";

/** A style-spec constant or expression. */
export type StyleValue =
  | string
  | number
  | boolean
  | readonly StyleValue[]
  | { readonly [key: string]: StyleValue };

/** A style-spec layer without `text-font`, which depends on the adapter's glyphs. */
export interface SceneLayer {
  id: string;
  type: "fill" | "line" | "circle" | "symbol";
  source: string;
  minzoom?: number;
  maxzoom?: number;
  filter?: StyleValue;
  layout?: Record<string, StyleValue>;
  paint?: Record<string, StyleValue>;
}

/**
 * All that a map draws, as plain data. Every scene has the same sources and layers in the same
 * order, and whatever did not change keeps its identity, so adapters send only the differences.
 */
export interface Scene {
  baseStyle: BaseStyle;
  /** The ground's colour where there are no tiles. */
  background: string;
  sources: Record<string, FeatureCollection>;
  layers: SceneLayer[];
}

export interface Camera {
  center: LngLat;
  zoom: number;
}

export interface CameraMove extends Camera {
  durationMs: number;
}

export interface MapViewport extends Camera {
  bbox: Bbox;
}

export interface MapTap {
  lngLat: LngLat;
  /** The properties of what `tapLayers` draw under the finger. */
  hits: GeoJsonProperties[];
}

/** What the entry point's map component takes. The map fills its parent and keeps north up. */
export interface MapViewProps {
  scene: Scene;
  initialCamera: Camera;
  /** Each new object moves the camera once. */
  move: CameraMove | null;
  tapLayers: string[];
  /** How far a panel covers the map's corner, so that the provider's credit can stay in sight. */
  creditInset: { left: number; bottom: number };
  accessibilityLabel: string;
  /** Called once the map is ready, and as often as the camera moves. */
  onViewChange: (viewport: MapViewport) => void;
  onTap: (tap: MapTap) => void;
  /** Whether a provider's tiles lie under the scene. Without them the scene draws its own base. */
  onTilesChange: (hasTiles: boolean) => void;
}
