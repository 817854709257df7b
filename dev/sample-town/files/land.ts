import { lotNumberOf, type IsoDate } from "@piljido/domain";
import { landPlanTable, landPriceTable } from "@piljido/file-writers";
import { undashed } from "../figures.js";
import { times } from "../lists.js";
import { assessor, landValueOf } from "../market/prices.js";
import { DISTRICT, isAvenue, PROVINCE } from "../plan/places.js";
import { isRapid } from "../plan/projects.js";
import { distance } from "../plan/shapes.js";
import type { Coded } from "../town/building-kinds.js";
import type { Parcel } from "../town/parcels.js";
import type { Town } from "../town/town.js";
import { zoningOf } from "../town/zoning.js";
import { registerOf } from "./cadastre.js";
import { assessedYearOf, editionOf, type Files } from "./files.js";

const PRICED_YEARS = 10;
const SCHOOL_ZONE_METERS = 220;
const INSIDE: Coded = ["1", "포함"];
const PARTLY: Coded = ["2", "저촉"];
const ADJOINING: Coded = ["3", "접함"];

/** The columns that open and close each of VWorld's tables. */
export function lotCells(parcel: Parcel, edition: IsoDate) {
  const [code, name] = registerOf(parcel);
  return {
    고유번호: parcel.pnu,
    법정동코드: parcel.dong.code,
    법정동명: parcel.dong.fullName,
    대장구분코드: code,
    대장구분명: name,
    특수지구분코드: code,
    특수지구분명: name,
    지번: lotNumberOf(parcel.pnu),
    데이터기준일자: edition,
    원천시도시군구코드: DISTRICT.code,
  };
}

function plansOf(parcel: Parcel, schools: Parcel[]) {
  const { planCode, name } = zoningOf(parcel);
  const project = parcel.quarter?.project;
  const toSchool = Math.min(
    ...schools.map(({ middle }) => distance(middle, parcel.middle)),
  );
  const plans: [applies: boolean, plan: Coded, relation: Coded][] = [
    [true, [planCode, name], INSIDE],
    [
      parcel.use === "downtown" || parcel.use === "strip",
      ["UQQ300", "지구단위계획구역"],
      INSIDE,
    ],
    [isAvenue(parcel.road), ["UQS116", "대로3류(폭 25M~30M)"], ADJOINING],
    [parcel.use === "strip", ["UQF120", "시가지경관지구"], PARTLY],
    [
      toSchool < SCHOOL_ZONE_METERS,
      ["UOA120", "상대보호구역"],
      toSchool < SCHOOL_ZONE_METERS - 15 ? INSIDE : PARTLY,
    ],
    [
      project !== undefined &&
        !["candidate", "completed"].includes(project.stage),
      ["UDT100", "정비구역"],
      INSIDE,
    ],
    [isRapid(project), ["UQQ600", "토지거래계약에관한허가구역"], INSIDE],
  ];
  return plans.filter(([applies]) => applies);
}

export function landFiles(town: Town, today: IsoDate): Files {
  const edition = editionOf(today);
  const lots = town.parcels
    .filter(({ use }) => use !== "road")
    .map((parcel) => ({
      parcel,
      cells: lotCells(parcel, edition),
      value: landValueOf(parcel),
    }));
  const prices = times(
    PRICED_YEARS,
    (back) => assessedYearOf(today) - back,
  ).flatMap((year) => {
    const assess = assessor(year);
    return lots.map(({ cells, value }) => ({
      기준연도: year,
      기준월: "01",
      공시지가: assess(value),
      공시일자: `${year}-04-30`,
      표준지여부: "N",
      ...cells,
    }));
  });
  const schools = town.parcels.filter(({ use }) => use === "school");
  const plans = lots.flatMap(({ parcel, cells }) =>
    plansOf(parcel, schools).map(([, plan, relation]) => ({
      저촉여부코드: relation[0],
      저촉여부: relation[1],
      용도지역지구코드: plan[0],
      용도지역지구명: plan[1],
      등록일자: edition,
      ...cells,
    })),
  );
  const suffix = `${PROVINCE.code}_${undashed(edition)}.csv`;
  return {
    [`AL_D151_${suffix}`]: landPriceTable(prices),
    [`AL_D155_${suffix}`]: landPlanTable(plans),
  };
}
