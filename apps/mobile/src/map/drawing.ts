import {
  LIMITS,
  polygonFault,
  type LngLat,
  type PolygonFault,
} from "@piljido/domain";
import { distance } from "@turf/distance";

export const TOOLS = ["distance", "area", "ages"] as const;
export type Tool = (typeof TOOLS)[number];

export interface Drawing {
  tool: Tool;
  vertices: LngLat[];
  closed: boolean;
}

export function newDrawing(tool: Tool, vertices: LngLat[] = []): Drawing {
  return { tool, vertices, closed: false };
}

export function isFull({ vertices }: Drawing): boolean {
  return vertices.length >= LIMITS.polygonVertices;
}

export function addVertex(drawing: Drawing, vertex: LngLat): Drawing {
  return drawing.closed || isFull(drawing)
    ? drawing
    : { ...drawing, vertices: [...drawing.vertices, vertex] };
}

export function canClose({ tool, vertices, closed }: Drawing): boolean {
  return tool !== "distance" && !closed && vertices.length >= 3;
}

export function closeShape(drawing: Drawing): Drawing {
  return canClose(drawing) ? { ...drawing, closed: true } : drawing;
}

export function undo(drawing: Drawing): Drawing {
  return drawing.closed
    ? { ...drawing, closed: false }
    : { ...drawing, vertices: drawing.vertices.slice(0, -1) };
}

/** The vertices in order, and back to the first once they enclose an area. */
export function pathOf({ tool, vertices }: Drawing): LngLat[] {
  return tool !== "distance" && vertices.length >= 3
    ? [...vertices, ...vertices.slice(0, 1)]
    : vertices;
}

/** Metres from the start to each point of the path. */
export function runningMeters(drawing: Drawing): number[] {
  let total = 0;
  return pathOf(drawing).map((vertex, index, path) => {
    total += distance(path[index - 1] ?? vertex, vertex, { units: "meters" });
    return total;
  });
}

/** Any size can be measured; only counting buildings has a limit. */
export function drawingFault({
  tool,
  vertices,
}: Drawing): Extract<PolygonFault, "invalid" | "tooLarge"> | null {
  if (tool === "distance" || vertices.length < 3) return null;
  const fault = polygonFault(vertices);
  if (fault === "tooLarge") return tool === "ages" ? fault : null;
  return fault && "invalid";
}
