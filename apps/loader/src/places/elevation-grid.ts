import { groupDigits } from "@piljido/domain";
import type { GeoTIFFImage } from "geotiff";
import { FileError } from "../errors.js";
import { knownSrid, sridOfPrj, WGS84 } from "../files/projection.js";
import { readWhole, type SourceFile } from "../files/source-file.js";
import type { Heights } from "./slope.js";

export interface ElevationGrid {
  srid: number;
  west: number;
  north: number;
  cellWidth: number;
  cellHeight: number;
  columns: number;
  rows: number;
  /** These rows, and one more on either side. */
  readRows(first: number, count: number): Promise<Heights>;
}

const MOST_CELLS = 64_000_000;
const KOREA_2000_DEGREES = 4737;
const USER_DEFINED = 32767;
const BESSEL_AXIS_M = 6_377_397;
const PIXEL_IS_POINT = 2;

/** Models mark empty cells with -9999 or the like, often without saying so. No ground in Korea lies outside this. */
const GROUND_METERS = { lowest: -90, highest: 3000 };

function sridOf(keys: ReturnType<GeoTIFFImage["getGeoKeys"]>): number {
  const code = Number(
    keys?.ProjectedCSTypeGeoKey ?? keys?.GeographicTypeGeoKey,
  );
  if (!keys || !code)
    throw new FileError("it names no coordinate system, so it is no GeoTIFF");
  if (code !== USER_DEFINED)
    return knownSrid(code === KOREA_2000_DEGREES ? WGS84 : code);
  // It gives the system's parameters in place of its code, as a .prj does.
  return sridOfPrj(
    [
      Math.round(Number(keys.GeogSemiMajorAxisGeoKey)) === BESSEL_AXIS_M
        ? "Bessel"
        : "GRS80",
      `"central_meridian",${Number(keys.ProjNatOriginLongGeoKey)}`,
      `"false_easting",${Number(keys.ProjFalseEastingGeoKey)}`,
      `"false_northing",${Number(keys.ProjFalseNorthingGeoKey)}`,
    ].join(),
  );
}

function placementOf(
  image: GeoTIFFImage,
): Omit<ElevationGrid, "columns" | "rows" | "readRows"> {
  const keys = image.getGeoKeys();
  const srid = sridOf(keys);
  const [x = NaN, y = NaN] = image.getOrigin();
  const [cellWidth = NaN, southward = NaN] = image.getResolution();
  const rotation = image
    .getFileDirectory()
    .getValue("ModelTransformation")?.[1];
  if (rotation || !(cellWidth > 0 && southward < 0))
    throw new FileError("its grid is not north-up; resample it with gdalwarp");
  const shift = keys?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  return {
    srid,
    west: x - shift * cellWidth,
    north: y - shift * southward,
    cellWidth,
    cellHeight: -southward,
  };
}

export async function openElevationGrid(
  file: SourceFile,
): Promise<ElevationGrid> {
  const { fromArrayBuffer } = await import("geotiff");
  const bytes = new Uint8Array(await readWhole(file, "elevation model"));
  const image = await (await fromArrayBuffer(bytes.buffer)).getImage();
  const [columns, rows] = [image.getWidth(), image.getHeight()];
  if (image.getSamplesPerPixel() !== 1 || image.getBitsPerSample() <= 8)
    throw new FileError(
      "it is a picture; an elevation model has one band of 16 bits or more",
    );
  if (columns * rows > MOST_CELLS)
    throw new FileError(
      `over the limit of ${groupDigits(MOST_CELLS)} cells for one elevation model; cut it into tiles`,
    );
  const emptyMark = image.getGDALNoData();
  return {
    ...placementOf(image),
    columns,
    rows,
    async readRows(first, count) {
      const top = Math.max(0, first - 1);
      const cells = await image.readRasters({
        window: [0, top, columns, Math.min(rows, first + count + 1)],
        interleave: true,
      });
      return (column, row) => {
        const height =
          column < 0 || column >= columns
            ? NaN
            : (cells[(row - top) * columns + column] ?? NaN);
        return height !== emptyMark &&
          height > GROUND_METERS.lowest &&
          height < GROUND_METERS.highest
          ? height
          : NaN;
      };
    },
  };
}
