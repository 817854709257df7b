import type { IsoDate } from "@piljido/domain";
import {
  landShareTable,
  officialPriceTable,
  registerBulkFile,
} from "@piljido/file-writers";
import { undashed } from "../figures.js";
import { times } from "../lists.js";
import { buildYearOf } from "../market/deal.js";
import { assessor, unitValueOf } from "../market/prices.js";
import { DISTRICT, PROVINCE } from "../plan/places.js";
import { distance } from "../plan/shapes.js";
import { unitsOf, type Unit } from "../town/buildings.js";
import { roadAddressOf } from "../town/parcels.js";
import type { Site } from "../town/sites.js";
import type { Town } from "../town/town.js";
import { assessedYearOf, editionOf, type Files } from "./files.js";
import { lotCells } from "./land.js";
import {
  addressCells,
  floorCells,
  floorLabel,
  MAIN_BUILDING,
  roadCells,
  structureCells,
} from "./register-cells.js";
import { floorUseOf } from "./register.js";

const PRICED_YEARS = 4;

/** The outskirts have only the latest year, which keeps the town quick to load. */
const pricedYearsOf = ({ parcel }: Site) =>
  distance(parcel.middle, [0, 0]) < 520 ? PRICED_YEARS : 1;

const hasOfficialPrices = ({ kind }: Site) =>
  kind.type === "apartment" || kind.type === "villa";

function ofUnits<Row>(
  sites: Site[],
  rowOf: (site: Site, unit: Unit) => Row,
): Row[] {
  return sites.flatMap((site) =>
    unitsOf(site).map((unit) => rowOf(site, unit)),
  );
}

function officialPrices(sites: Site[], year: number): Buffer {
  const assess = assessor(year);
  return officialPriceTable(
    ofUnits(sites, (site, unit) => ({
      기준연도: year,
      기준월: 1,
      법정동코드: site.parcel.dong.code,
      도로명주소: roadAddressOf(site.parcel),
      시도: PROVINCE.name,
      시군구: DISTRICT.name,
      동리: site.parcel.dong.name,
      특수지코드: 0,
      본번: Number(site.parcel.pnu.slice(11, 15)),
      부번: Number(site.parcel.pnu.slice(15)),
      단지명: site.name,
      동명: unit.block,
      호명: unit.ho,
      전용면적: unit.areaM2,
      공시가격: assess(unitValueOf(site, unit)),
      건축물대장PK: unit.key,
    })),
  );
}

export function unitFiles({ standing }: Town, today: IsoDate): Files {
  const edition = editionOf(today);
  const shares = ofUnits(standing, (site, unit) => ({
    대지권일련번호: "0001",
    건축물명: site.name,
    동명: unit.block ?? "0000",
    층명: unit.floor,
    호명: unit.ho,
    실명: "0000",
    대지권비율: `${unit.landShareM2}/${site.areaM2}`,
    폐쇄구분코드: 0,
    폐쇄구분명: "현재",
    ...lotCells(site.parcel, edition),
  }));
  // Homes get their areas with their official prices.
  const areas = ofUnits(
    standing.filter((site) => !hasOfficialPrices(site)),
    (site, unit) => ({
      0: [unit.key, 2, "집합", 4, "전유부", ...addressCells(site)],
      16: [...roadCells(site), null, `${unit.ho}호`, ...floorCells(unit.floor)],
      26: [
        1,
        "전유",
        ...MAIN_BUILDING,
        floorLabel(unit.floor),
        ...structureCells(site),
      ],
      34: [...floorUseOf(site), null, unit.areaM2, undashed(edition)],
    }),
  );
  const prices = times(PRICED_YEARS, (back): [string, Buffer] => {
    const year = assessedYearOf(today) - back;
    const homes = standing.filter(
      (site) =>
        hasOfficialPrices(site) &&
        back < pricedYearsOf(site) &&
        buildYearOf(site, today) < year,
    );
    return [`공동주택_공시가격_${year}.csv`, officialPrices(homes, year)];
  });
  return {
    ...Object.fromEntries(prices),
    [`AL_D006_${PROVINCE.code}_${undashed(edition)}.csv`]:
      landShareTable(shares),
    "mart_djy_06.txt": registerBulkFile("unitAreas", areas),
  };
}
