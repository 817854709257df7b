import { FileError } from "../../errors.js";
import { isPlausible, WEB_MERCATOR, WGS84 } from "../../files/projection.js";
import { editionInName } from "../../files/edition.js";
import type { DocumentDataset } from "../../reading/dataset.js";
import { openElevationGrid, type ElevationGrid } from "../elevation-grid.js";
import { OPERATOR } from "../operator.js";
import { slopeDegrees, type Heights } from "../slope.js";
import { SLOPE_TILES } from "../stages.js";

/** Small enough that PostgreSQL reads a cell without unpacking anything. */
const TILE_CELLS = 16;
const ROWS_AT_ONCE = 32 * TILE_CELLS;
const TILE_OFFSETS = [...Array(TILE_CELLS).keys()];

const EARTH_RADIUS_M = 6_378_137;
const RADIANS = Math.PI / 180;

function cellMetersAt(
  y: number,
  { srid, cellWidth, cellHeight }: ElevationGrid,
) {
  if (srid === WGS84) {
    const degree = EARTH_RADIUS_M * RADIANS;
    return {
      wide: cellWidth * degree * Math.cos(y * RADIANS),
      high: cellHeight * degree,
    };
  }
  const stretch = srid === WEB_MERCATOR ? Math.cosh(y / EARTH_RADIUS_M) : 1;
  return { wide: cellWidth / stretch, high: cellHeight / stretch };
}

/** Null for a tile that is empty or lies outside Korea. */
function tileAt(
  left: number,
  top: number,
  grid: ElevationGrid,
  heights: Heights,
) {
  const { srid, cellWidth, cellHeight } = grid;
  const [west, north] = [
    grid.west + left * cellWidth,
    grid.north - top * cellHeight,
  ];
  if (!isPlausible(srid, west, north)) return null;
  const meters = cellMetersAt(north, grid);
  const rows = TILE_OFFSETS.map((row) =>
    TILE_OFFSETS.map((column) =>
      slopeDegrees(heights, left + column, top + row, meters),
    ),
  );
  if (rows.every((row) => row.every((slope) => slope === null))) return null;
  const tenths = rows.map(
    (row) =>
      `{${row.map((slope) => (slope === null ? "NULL" : Math.round(slope * 10))).join()}}`,
  );
  return {
    srid,
    west,
    north,
    cell_width: cellWidth,
    cell_height: cellHeight,
    cell_meters: meters.high,
    tenths: `{${tenths.join()}}`,
  };
}

export const elevationModel: DocumentDataset = {
  format: "tiff",
  title: "elevation model",
  source: {
    id: "elevation",
    name: { ko: "수치표고모형", en: "Digital elevation model" },
    publisher: OPERATOR,
    url: null,
  },
  open: (_head, file) => async (out) => {
    const grid = await openElevationGrid(file);
    const edition = editionInName(file.name);
    for (let first = 0; first < grid.rows; first += ROWS_AT_ONCE) {
      const heights = await grid.readRows(first, ROWS_AT_ONCE);
      for (
        let top = first;
        top < Math.min(grid.rows, first + ROWS_AT_ONCE);
        top += TILE_CELLS
      ) {
        for (let left = 0; left < grid.columns; left += TILE_CELLS) {
          const tile = tileAt(left, top, grid, heights);
          if (tile)
            out.row(out.read + 1, () =>
              out.put(SLOPE_TILES, { ...tile, edition }),
            );
        }
        if (out.isFull) await out.flush();
      }
    }
    if (out.read === 0)
      throw new FileError(
        `it has no heights inside Korea in EPSG:${grid.srid}`,
      );
    out.dated(edition);
  },
};
