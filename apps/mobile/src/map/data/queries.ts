import {
  DATA_CELL_ZOOM,
  MIN_ZOOM,
  THEMES,
  type Bbox,
  type DealFilter,
  type Theme,
  type ZoneFilter,
} from "@piljido/domain";
import type { CellQuery } from "./useCells";

const THEME_ZOOM = { points: 15, rent: 13 };

/** Outlines come in a few levels of detail, so that zooming reuses replies. */
function detailAt(zoom: number): { cellZoom: number; zoom: number } {
  if (zoom < 9) return { cellZoom: 5, zoom: 8 };
  if (zoom < 12) return { cellZoom: 8, zoom: 11 };
  return zoom < 15 ? { cellZoom: 11, zoom: 14 } : { cellZoom: 13, zoom: 18 };
}

export function baseQuery(viewZoom: number): CellQuery<"baseLayer"> {
  const { cellZoom, zoom } = detailAt(viewZoom);
  return { cellZoom, params: (bbox) => ({ bbox, zoom }) };
}

export function zonesQuery(
  viewZoom: number,
  filter: ZoneFilter,
): CellQuery<"zoneLayer"> {
  const { cellZoom, zoom } = detailAt(viewZoom);
  return { cellZoom, params: (bbox) => ({ ...filter, bbox, zoom }) };
}

export function markersQuery(
  zoom: number,
  filter: DealFilter,
  zoneOnly: boolean,
): CellQuery<"markers"> | null {
  if (zoom < MIN_ZOOM.markers) return null;
  // Markers are the same at every zoom that has them, so the cell's own keeps their address fixed.
  const everywhere = (bbox: Bbox) => ({
    ...filter,
    bbox,
    zoom: DATA_CELL_ZOOM,
  });
  return zoneOnly
    ? {
        cellZoom: DATA_CELL_ZOOM,
        params: (bbox) => ({ ...everywhere(bbox), zoneOnly }),
        fallback: everywhere,
      }
    : { cellZoom: DATA_CELL_ZOOM, params: everywhere };
}

/** Parcels that are filled, as a colour layer or as the base map, start further out than plain outlines. */
export function parcelsQuery(
  zoom: number,
  areFilled: boolean,
): CellQuery<"parcelLayer"> | null {
  if (zoom < (areFilled ? MIN_ZOOM.colorLayers : MIN_ZOOM.outlines))
    return null;
  return { cellZoom: DATA_CELL_ZOOM, params: (bbox) => ({ bbox }) };
}

export function themePointsQuery(
  zoom: number,
  chosen: Theme[],
): CellQuery<"themePoi"> | null {
  const theme = THEMES.filter(
    (each) => each !== "rent" && chosen.includes(each),
  );
  if (zoom < THEME_ZOOM.points || theme.length === 0) return null;
  return { cellZoom: 15, params: (bbox) => ({ theme, bbox }) };
}

export function rentQuery(
  zoom: number,
  chosen: Theme[],
): CellQuery<"themePoi"> | null {
  if (zoom < THEME_ZOOM.rent || !chosen.includes("rent")) return null;
  // The largest cell within the API's limit on a box.
  return { cellZoom: 14, params: (bbox) => ({ theme: ["rent"], bbox }) };
}
