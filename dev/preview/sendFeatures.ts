import type { Feature } from "geojson";
import type { GeoJSONSource } from "maplibre-gl";

const ids = new WeakMap<Feature, number>();
let lastId = 0;

function idOf(feature: Feature): number {
  const id = ids.get(feature) ?? ++lastId;
  ids.set(feature, id);
  return id;
}

function without(features: Feature[], others: Feature[]): Feature[] {
  const excluded = new Set(others);
  return features.filter((feature) => !excluded.has(feature));
}

/** Sends only the features that came and went, so that MapLibre redoes only their tiles. */
export function sendFeatures(
  source: GeoJSONSource,
  features: Feature[],
  sent: Feature[],
): void {
  const add = without(features, sent).map((feature) => ({
    ...feature,
    id: idOf(feature),
  }));
  const remove = without(sent, features).map(idOf);
  if (add.length + remove.length === 0) return;
  if (add.length === features.length)
    source.setData({ type: "FeatureCollection", features: add });
  else source.updateData({ add, remove });
}
