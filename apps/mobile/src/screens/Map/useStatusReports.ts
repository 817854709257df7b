import { useEffect, useEffectEvent } from "react";
import { shallow } from "zustand/shallow";
import type { Cells } from "../../map/data/cellLoader";
import type { MapData } from "../../map/data/useMapData";
import type { Scene } from "../../map/mapView";
import { useMapState, type MapStatus } from "./mapState";

function isKnownEmpty({
  loaded,
  isLoading,
  hasFailed,
}: Cells<unknown>): boolean {
  return (
    !isLoading &&
    !hasFailed &&
    loaded.length > 0 &&
    loaded.every(({ data }) => data.features.length === 0)
  );
}

/** Tells the notices how the data stands, and retries when they ask. */
export function useStatusReports(
  data: MapData,
  scene: Scene,
  hasTiles: boolean,
): void {
  const reads = Object.values(data);
  const retries = useMapState((state) => state.retries);

  useEffect(() => {
    const times = reads.flatMap(({ loaded }) =>
      loaded.map((cell) => cell.fetchedAt),
    );
    const themes = [data.themePoints, data.rent].filter(
      ({ isLoading, loaded }) => isLoading || loaded.length > 0,
    );
    const status: MapStatus = {
      isLoading: reads.some((read) => read.isLoading),
      hasFailed: reads.some((read) => read.hasFailed),
      lacksParcels: isKnownEmpty(data.parcels),
      lacksDeals: isKnownEmpty(data.markers),
      lacksThemes: themes.length > 0 && themes.every(isKnownEmpty),
      lacksImagery: scene.baseStyle === "satellite" && !hasTiles,
      fetchedAt: times.length > 0 ? Math.min(...times) : undefined,
    };
    if (!shallow(status, useMapState.getState().status))
      useMapState.setState({ status });
  });

  const retry = useEffectEvent(() => reads.forEach((read) => read.retry()));
  useEffect(() => {
    if (retries > 0) retry();
  }, [retries]);
}
