import type { Position } from "geojson";
import isInside from "point-in-polygon-hao";

type Ring = Position[];

export function isClosed(ring: Ring): boolean {
  const first = ring[0];
  const last = ring.at(-1);
  return (
    ring.length >= 4 && first?.[0] === last?.[0] && first?.[1] === last?.[1]
  );
}

function isClockwise(ring: Ring): boolean {
  const turn = ring.reduce((sum, [x = 0, y = 0], index) => {
    const [lastX = 0, lastY = 0] = ring.at(index - 1) ?? [];
    return sum + (lastY * x - lastX * y);
  }, 0);
  return turn >= 0;
}

const ON_THE_EDGE = 0;

function surrounds(shell: Ring, hole: Ring): boolean {
  for (const point of hole) {
    const verdict = isInside(point, [shell]);
    if (verdict !== ON_THE_EDGE) return verdict;
  }
  return false;
}

/** Sorts a shapefile's rings into polygons. Outer rings run clockwise; a hole that lies in none is one too. */
export function polygonsOf(rings: Ring[]): Ring[][] {
  if (rings.length === 1 || !rings.every(isClosed)) return [rings];
  const polygons = rings
    .filter(isClockwise)
    .map((shell): [Ring, ...Ring[]] => [shell]);
  for (const hole of rings.filter((ring) => !isClockwise(ring))) {
    const around = polygons.find(([shell]) => surrounds(shell, hole));
    if (around) around.push(hole);
    else polygons.push([hole]);
  }
  return polygons;
}
