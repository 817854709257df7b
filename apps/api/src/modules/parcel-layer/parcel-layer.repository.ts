import { Injectable } from "@nestjs/common";
import {
  ageBandOf,
  LAND_CATEGORIES,
  type AgeBand,
  type Bbox,
  type IsoDate,
} from "@piljido/domain";
import { featureSql, readFeatureCollection } from "../../common/index.js";
import { Database } from "../../infra/database/database.js";

const BAND_STARTS_IN_YEARS = [30, 20, 10];

const band = (name: AgeBand) => `',"ageBand":"${name}"'`;

// A partial date sorts before every day within it, so it counts from its earliest day.
const AGE_BAND = `CASE
  WHEN under_construction THEN ${band("underConstruction")}
  ${BAND_STARTS_IN_YEARS.map((years, at) => `WHEN approval_date COLLATE "C" <= $${5 + at} THEN ${band(ageBandOf(years))}`).join(" ")}
  WHEN approval_date IS NOT NULL THEN ${band(ageBandOf(0))} END`;

const escaped = (word: string) =>
  word.replace(/./g, (letter) => `\\u${letter.charCodeAt(0).toString(16)}`);

// Node passes a body on many times faster if all of it is ASCII. The two commonest categories are tried first.
const CATEGORY = `CASE land_category
  ${[...new Set(["대", "도로", ...LAND_CATEGORIES])].map((name) => `WHEN '${name}' THEN '"${escaped(name)}"'`).join(" ")}
  ELSE to_json(land_category)::text END`;

// || gives null for an unknown value, which concat() then leaves out with its key.
const PROPERTIES = `
  '{"pnu":"', pnu, '"',
  ',"landCategory":' || ${CATEGORY},
  ',"wonPerM2":' || won_per_m2::text,
  ',"approvalYear":' || left(approval_date, 4),
  ${AGE_BAND},
  ',"use":"' || use_class || '"',
  ',"slopeDeg":' || slope_deg::text,
  '}'`;

// As a subquery the box is made once, and the planner keeps one plan for every view.
const BOX = "(SELECT ST_MakeEnvelope($1, $2, $3, $4, 4326))";

// Only outlines on the box's edge need the exact test. ST_Intersects would convert each one for GEOS.
const IN_VIEW = `
  SELECT *, row_number() OVER () AS place FROM parcel
  WHERE geom && ${BOX} AND retired_on IS NULL
    AND CASE WHEN geom @ ${BOX} THEN true ELSE ST_DWithin(${BOX}, geom, 0) END`;

/** One long row makes PostgreSQL copy the body several times, and a row for each outline keeps Node's collector busy. */
const OUTLINES_IN_A_ROW = 20;

const LAYER = `
  SELECT string_agg(feature, ',') AS feature
  FROM (SELECT place, ${featureSql("geom", PROPERTIES)} FROM (${IN_VIEW}) parcel) features
  GROUP BY place / ${OUTLINES_IN_A_ROW}`;

@Injectable()
export class ParcelLayerRepository {
  constructor(private readonly database: Database) {}

  geoJson(bbox: Bbox, today: IsoDate): Promise<Buffer> {
    const cutoffs = BAND_STARTS_IN_YEARS.map(
      (years) => `${Number(today.slice(0, 4)) - years}${today.slice(4)}`,
    );
    return readFeatureCollection(this.database, LAYER, [...bbox, ...cutoffs]);
  }
}
