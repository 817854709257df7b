import type { IsoDate } from "@piljido/domain";
import {
  elevationTiff,
  project,
  rentTable,
  shapefile,
  stationTable,
} from "@piljido/file-writers";
import { rounded, yearOf } from "../figures.js";
import { times } from "../lists.js";
import { elevationAt, lngLatOf, ringsOf, TOWN_CENTER } from "../plan/ground.js";
import { PROVINCE, STATIONS } from "../plan/places.js";
import { shiftedLeft } from "../plan/shapes.js";
import { groundAreaOf } from "../town/parcels.js";
import type { Files } from "./files.js";

const TERRAIN = {
  west: -1440,
  north: 1080,
  columns: 192,
  rows: 144,
  cellMeters: 15,
};
const RENT_QUARTERS = 5;

function terrain(): Buffer {
  const { west, north, columns, rows, cellMeters } = TERRAIN;
  const [x, y] = project(TOWN_CENTER, 5186);
  const meters = Float32Array.from({ length: columns * rows }, (_, cell) =>
    elevationAt([
      west + ((cell % columns) + 0.5) * cellMeters,
      north - (Math.floor(cell / columns) + 0.5) * cellMeters,
    ]),
  );
  return elevationTiff({
    meters,
    columns,
    cellMeters,
    northWest: [x + west, y + north],
    srid: 5186,
  });
}

function stations(): Buffer {
  return stationTable(
    STATIONS.flatMap(({ name, lines, at }, index) => {
      const [lng, lat] = lngLatOf(at);
      return lines.map((line) => ({
        역사_ID: `${parseInt(line)}99${index}`,
        역사명: name,
        호선: line,
        위도: lat,
        경도: lng,
      }));
    }),
  );
}

/** Each station has a shopping district around it. */
function rentFiles(today: IsoDate): Files {
  const thisQuarter =
    yearOf(today) * 4 + Math.floor(new Date(today).getUTCMonth() / 3);
  const quarters = times(
    RENT_QUARTERS,
    (index) => thisQuarter - 1 - RENT_QUARTERS + index,
  );
  const districts = STATIONS.map(({ name, at }) => {
    const shape = times(8, (corner) => ({
      at: shiftedLeft({ through: at, radians: (corner * Math.PI) / 4 }, 170)
        .through,
    }));
    return {
      fields: {
        상권명: `${name}역`,
        시도코드: PROVINCE.code,
        비고: "",
        지역코드: "",
        구역면적: Math.round(groundAreaOf(shape)),
        소규모: "",
        중대형: "",
        오피스: "",
        집합: "",
      },
      rings: ringsOf(shape),
    };
  });
  return {
    ...shapefile("상권구획도", districts, { srid: 5179 }),
    "임대동향 지역별 임대료_소규모 상가.csv": rentTable(
      quarters.map(
        (quarter) => `${Math.floor(quarter / 4)}년 ${(quarter % 4) + 1}분기`,
      ),
      STATIONS.map(({ name, pull }) => ({
        place: ["서울", "기타", `${name}역`],
        thousandWonPerM2: quarters.map((_, index) =>
          rounded((22 + 58 * pull) * (1 + index * 0.012 * (pull - 0.42)), 1),
        ),
      })),
    ),
  };
}

export function placeFiles(today: IsoDate): Files {
  return {
    "서울시 역사마스터 정보.csv": stations(),
    "수치표고모형.tif": terrain(),
    ...rentFiles(today),
  };
}
