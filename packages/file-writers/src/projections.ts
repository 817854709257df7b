import proj4 from "proj4";

const DEGREES = 'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]';
const KOREA_2000 = `GEOGCS["GCS_Korea_2000",DATUM["D_Korea_2000",SPHEROID["GRS_1980",6378137.0,298.257222101]],${DEGREES}]`;
const KOREA_1985 = `GEOGCS["GCS_Korean_Datum_1985",DATUM["D_Korean_Datum_1985",SPHEROID["Bessel_1841",6377397.155,299.1528128]],${DEGREES}]`;
const BESSEL_SHIFT =
  "+ellps=bessel +towgs84=-115.80,474.99,674.11,1.16,-2.31,-1.63,6.43";

function belt(
  name: string,
  datum: string,
  meridian: number,
  scale: number,
  easting: number,
  northing: number,
) {
  const parameters = {
    False_Easting: easting,
    False_Northing: northing,
    Central_Meridian: meridian,
    Scale_Factor: scale,
    Latitude_Of_Origin: 38,
  };
  const listed = Object.entries(parameters).map(
    ([key, value]) => `PARAMETER["${key}",${value}]`,
  );
  const ellipsoid = datum === KOREA_1985 ? BESSEL_SHIFT : "+ellps=GRS80";
  return {
    prj: `PROJCS["${name}",${datum},PROJECTION["Transverse_Mercator"],${listed.join(",")},UNIT["Meter",1.0]]`,
    converter: proj4(
      `+proj=tmerc +lat_0=38 +lon_0=${meridian} +k=${scale} +x_0=${easting} +y_0=${northing} ${ellipsoid} +units=m`,
    ),
  };
}

const SYSTEMS = {
  4326: {
    prj: `GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],${DEGREES}]`,
    converter: proj4("WGS84"),
  },
  5174: belt(
    "Korean_1985_Modified_Korea_Central_Belt",
    KOREA_1985,
    127.002890277778,
    1,
    200_000,
    500_000,
  ),
  5179: belt(
    "Korea_2000_Korea_Unified_Coordinate_System",
    KOREA_2000,
    127.5,
    0.9996,
    1_000_000,
    2_000_000,
  ),
  5186: belt(
    "Korea_2000_Korea_Central_Belt_2010",
    KOREA_2000,
    127,
    1,
    200_000,
    600_000,
  ),
};

export type Srid = 4326 | 5174 | 5179 | 5186;

export function prjOf(srid: Srid): string {
  return SYSTEMS[srid].prj;
}

/** From longitude and latitude to the system's easting and northing. */
export function project(
  [lng = NaN, lat = NaN]: number[],
  srid: Srid,
): [x: number, y: number] {
  return SYSTEMS[srid].converter.forward<[number, number]>([lng, lat]);
}
