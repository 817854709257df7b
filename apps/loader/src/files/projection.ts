import { rememberingLast } from "../collections.js";
import { FileError } from "../errors.js";

export const WGS84 = 4326;
export const WEB_MERCATOR = 3857;

type Belt = [
  srid: number,
  ellipsoid: "bessel" | "grs80",
  meridian: number,
  easting: number,
  northing: number,
];

/** Korea's transverse Mercator systems, from the EPSG registry. */
const BELTS: Belt[] = [
  [5185, "grs80", 125, 200_000, 600_000],
  [5186, "grs80", 127, 200_000, 600_000],
  [5187, "grs80", 129, 200_000, 600_000],
  [5188, "grs80", 131, 200_000, 600_000],
  [5179, "grs80", 127.5, 1_000_000, 2_000_000],
  [5181, "grs80", 127, 200_000, 500_000],
  [5174, "bessel", 127.00289028, 200_000, 500_000],
  [2097, "bessel", 127, 200_000, 500_000],
];

const UNKNOWN_SYSTEM =
  "its coordinate system is not a known Korean one; convert it to EPSG:5186 or 4326";

/** By parameters, since one system goes by several names and often carries no EPSG code. */
export function sridOfPrj(wkt: string): number {
  if (/^\s*GEOGCS/i.test(wkt) && !/bessel/i.test(wkt)) return WGS84;
  if (/Pseudo.Mercator|Auxiliary_Sphere/i.test(wkt)) return WEB_MERCATOR;
  const has = (name: string, value: number) =>
    Math.abs(
      Number(new RegExp(`"${name}",\\s*([\\d.]+)`, "i").exec(wkt)?.[1]) - value,
    ) < 1e-5;
  const ellipsoid = /bessel/i.test(wkt) ? "bessel" : "grs80";
  const belt = BELTS.find(
    ([, beltEllipsoid, meridian, easting, northing]) =>
      beltEllipsoid === ellipsoid &&
      has("central_meridian", meridian) &&
      has("false_easting", easting) &&
      has("false_northing", northing),
  );
  if (!belt) throw new FileError(UNKNOWN_SYSTEM);
  return belt[0];
}

export function knownSrid(code: number): number {
  if (
    code === WGS84 ||
    code === WEB_MERCATOR ||
    BELTS.some(([srid]) => srid === code)
  )
    return code;
  throw new FileError(UNKNOWN_SYSTEM);
}

const koreaIn = rememberingLast((srid: number) => {
  if (srid === WGS84) return { west: 124, east: 132, south: 33, north: 39 };
  if (srid === WEB_MERCATOR)
    return { west: 13.8e6, east: 14.7e6, south: 3.8e6, north: 4.8e6 };
  const [, , , x = NaN, y = NaN] = BELTS.find(([code]) => code === srid) ?? [];
  return {
    west: x - 650e3,
    east: x + 650e3,
    south: y - 560e3,
    north: y + 120e3,
  };
});

/** Whether a coordinate can lie in Korea, which catches a file that names the wrong system. */
export function isPlausible(srid: number, x: number, y: number): boolean {
  const { west, east, south, north } = koreaIn(srid);
  return x > west && x < east && y > south && y < north;
}
