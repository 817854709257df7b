import { cellBbox, cellsTouching, type Bbox, type Cell } from "@piljido/domain";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useReader, type Params, type Reply } from "../../api";
import { pathOf } from "../../api/routes";
import type { MapViewport } from "../mapView";
import { createCellLoader, type Cells } from "./cellLoader";

export type CellRoute =
  "markers" | "parcelLayer" | "baseLayer" | "zoneLayer" | "themePoi";

export interface CellQuery<Name extends CellRoute> {
  cellZoom: number;
  params: (bbox: Bbox) => Params<Name>;
  /** A wider request, whose cached reply will do when the first has none. */
  fallback?: (bbox: Bbox) => Params<Name>;
}

function middleFirst(cells: Cell[]): Cell[] {
  const mean = (axis: "x" | "y") =>
    cells.reduce((sum, cell) => sum + cell[axis], 0) / cells.length;
  const [middleX, middleY] = [mean("x"), mean("y")];
  const remoteness = ({ x, y }: Cell) => Math.hypot(x - middleX, y - middleY);
  return cells.sort((a, b) => remoteness(a) - remoteness(b));
}

/** Reads a route for each grid cell that touches the view. A null query asks for nothing. */
export function useCells<Name extends CellRoute>(
  route: Name,
  viewport: MapViewport | null,
  query: CellQuery<Name> | null,
): Cells<Reply<Name>["features"][number]> & { retry: () => void } {
  const reader = useReader();
  const [loader] = useState(createCellLoader<Reply<Name>["features"][number]>);

  // Runs on every render: the loader ignores a wish that it already has.
  useEffect(() => {
    if (!viewport || !query) return loader.want([]);
    const { cellZoom, params, fallback } = query;
    loader.want(
      middleFirst(cellsTouching(viewport.bbox, cellZoom)).map((cell) => {
        const bbox = cellBbox(cell);
        const load = () => reader.load(route, params(bbox));
        return {
          key: pathOf(route, params(bbox)),
          cell,
          load: fallback
            ? () => load().catch(() => reader.load(route, fallback(bbox)))
            : load,
        };
      }),
    );
  });
  useEffect(() => reader.onRefresh(loader.refresh), [reader, loader]);
  useEffect(() => () => loader.want([]), [loader]);

  return { ...useStore(loader.store), retry: loader.refresh };
}
