import { writeArrayBuffer } from "geotiff";
import jpeg from "jpeg-js";
import piexif from "piexifjs";
import type { Srid } from "./projections.js";

export interface ElevationGrid {
  /** Row by row, from the north-west corner. */
  meters: Float32Array;
  columns: number;
  cellMeters: number;
  northWest: [x: number, y: number];
  srid: Exclude<Srid, 4326>;
}

export function elevationTiff({
  meters,
  columns,
  cellMeters,
  northWest,
  srid,
}: ElevationGrid): Buffer {
  return Buffer.from(
    writeArrayBuffer(meters, {
      width: columns,
      height: meters.length / columns,
      ModelPixelScale: [cellMeters, cellMeters, 0],
      ModelTiepoint: [0, 0, 0, ...northWest, 0],
      GTModelTypeGeoKey: 1,
      GTRasterTypeGeoKey: 1,
      ProjectedCSTypeGeoKey: srid,
    }),
  );
}

/** RGBA pixels as a JPEG that says where, north and east, and on which day it was taken. */
export function geotaggedJpeg(
  image: { data: Buffer; width: number; height: number },
  [lng, lat]: [number, number],
  takenOn: string,
): Buffer {
  const { GPSIFD, GPSHelper, ExifIFD } = piexif;
  const tags = piexif.dump({
    Exif: {
      [ExifIFD.DateTimeOriginal]: `${takenOn.replaceAll("-", ":")} 12:00:00`,
    },
    GPS: {
      [GPSIFD.GPSLatitudeRef]: "N",
      [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(lat),
      [GPSIFD.GPSLongitudeRef]: "E",
      [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(lng),
    },
  });
  return Buffer.from(
    piexif.insert(tags, jpeg.encode(image, 85).data.toString("binary")),
    "binary",
  );
}
