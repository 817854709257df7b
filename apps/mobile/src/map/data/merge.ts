import type { ParcelLayerDto } from "@piljido/domain";
import { featureCollection } from "@turf/helpers";
import { PARCEL_SOURCES } from "../layers/parcels";
import { sameItems, type LoadedCell } from "./cellLoader";

export type ParcelFeature = ParcelLayerDto["features"][number];

interface Identified {
  properties: { id: string } | { pnu: string };
}

/** A filter that lets a feature through once, however many cells it spans. */
function firstSighting(): (feature: Identified) => boolean {
  const seen = new Set<string>();
  return ({ properties }) =>
    seen.size <
    seen.add("id" in properties ? properties.id : properties.pnu).size;
}

export function mergeCells<Item extends Identified>(
  cells: LoadedCell<Item>[],
): Item[] {
  return cells.flatMap((cell) => cell.data.features).filter(firstSighting());
}

/** Deals cells out to the parcel sources. A source whose parcels are unchanged keeps its identity. */
export function shardParcels(
  cells: LoadedCell<ParcelFeature>[],
  before: Record<string, ParcelLayerDto>,
): Record<string, ParcelLayerDto> {
  const isFirst = firstSighting();
  const shares = cells.map(({ cell, data }) => ({
    // Neighbours in a row or a column never share a source.
    shard: (cell.x + 2 * cell.y) % PARCEL_SOURCES.length,
    parcels: data.features.filter(isFirst),
  }));
  return Object.fromEntries(
    PARCEL_SOURCES.map((source, shard) => {
      const parcels = shares.flatMap((share) =>
        share.shard === shard ? share.parcels : [],
      );
      const earlier = before[source];
      return [
        source,
        earlier && sameItems(earlier.features, parcels)
          ? earlier
          : featureCollection(parcels),
      ];
    }),
  );
}
