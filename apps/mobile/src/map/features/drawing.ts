import { featureCollection, lineString, point, polygon } from "@turf/helpers";
import type { Feature, FeatureCollection } from "geojson";
import {
  canClose,
  drawingFault,
  pathOf,
  runningMeters,
  type Drawing,
} from "../drawing";

function shapes(drawing: Drawing): Feature[] {
  const path = pathOf(drawing);
  const invalid = drawingFault(drawing) !== null;
  const enclosesArea = path.length > drawing.vertices.length;
  return [
    ...(enclosesArea && !invalid ? [polygon([path], { part: "area" })] : []),
    ...(path.length > 1 ? [lineString(path, { part: "line", invalid })] : []),
    ...drawing.vertices.map((vertex, index) =>
      point(vertex, {
        part: "vertex",
        invalid,
        ...(index === 0 && canClose(drawing) && { tap: "closeShape" }),
      }),
    ),
  ];
}

function runningTotals(
  drawing: Drawing,
  length: (meters: number) => string,
): Feature[] {
  const meters = runningMeters(drawing);
  return drawing.vertices
    .map((vertex, index) =>
      point(vertex, { label: length(meters[index] ?? 0), order: -index }),
    )
    .slice(1);
}

export function drawingSources(
  drawing: Drawing | null,
  length: (meters: number) => string,
): Record<"drawing" | "drawingLabels", FeatureCollection> {
  return {
    drawing: featureCollection(drawing ? shapes(drawing) : []),
    drawingLabels: featureCollection(
      drawing?.tool === "distance" ? runningTotals(drawing, length) : [],
    ),
  };
}
