import {
  addDays,
  groupDigits,
  type IsoDate,
  type Stage,
} from "@piljido/domain";
import {
  landPermitTable,
  moaTownTable,
  zoneFactsTable,
  zonePlanTable,
  zoneProgressTable,
} from "@piljido/file-writers";
import { undashed, yearOf, yearsBefore } from "../figures.js";
import type { Deal } from "../market/deal.js";
import { DISTRICT } from "../plan/places.js";
import { isRapid, type ProjectKind } from "../plan/projects.js";
import { shortAddressOf } from "../town/parcels.js";
import type { Town } from "../town/town.js";
import type { Zone } from "../town/zones.js";
import { editionOf, type Files } from "./files.js";

const METHODS: Partial<Record<ProjectKind, string>> = {
  redevelopment: "주택정비형재개발",
  rapidRedevelopment: "주택정비형재개발",
  reconstruction: "공동주택재건축",
  rapidReconstruction: "공동주택재건축",
};

/** Seoul's progress table lists neither candidates nor finished projects. */
const STAGE_WORDS: Partial<Record<Stage, string>> = {
  designated: "구역지정",
  association: "조합설립",
  implementationApproved: "사업시행",
  dispositionApproved: "관리처분",
  construction: "착공",
};

function dateOf(
  { reached }: Zone,
  stage: Stage,
  today: IsoDate,
): IsoDate | undefined {
  const yearsAgo = reached[stage];
  return yearsAgo === undefined ? undefined : yearsBefore(today, yearsAgo);
}

const cutOffOf = ({ reached }: Zone, today: IsoDate) =>
  yearsBefore(today, Math.max(...Object.values(reached)) + 0.5);

const dotted = (date?: IsoDate) => date?.replaceAll("-", ".");

function progressRow(zone: Zone, today: IsoDate) {
  return {
    ZONE_NM: zone.name,
    DISTRICT: DISTRICT.name,
    JIBUN_ADDR: shortAddressOf(zone.lot),
    BIZ_TYPE: METHODS[zone.kind],
    BIZ_STAGE: STAGE_WORDS[zone.stage],
    EXISTING_HOUSEHOLDS: zone.members,
    TOT_BUILT_HOUSEHOLDS: zone.households,
    SALE_BUILT_HOUSEHOLDS: zone.households - zone.rentalHomes,
    RENT_BUILT_HOUSEHOLDS: zone.rentalHomes,
    ZONE_DESIGNATION_INIT_YMD: dateOf(zone, "designated", today),
    ASSOCIATION_ESTABLISHMENT_YMD: dateOf(zone, "association", today),
    BIZ_IMPLEMENTATION_INIT_YMD: dateOf(zone, "implementationApproved", today),
    MGMT_DISPOSITION_INIT_YMD: dateOf(zone, "dispositionApproved", today),
    CONSTRUCTION_START_YMD: dateOf(zone, "construction", today),
  };
}

function rapidPlanRow(zone: Zone, today: IsoDate) {
  return {
    사업명: zone.name,
    사업대분류: "정비사업",
    사업세부분류: "신속통합기획",
    자치구: DISTRICT.name,
    면적: `${groupDigits(Math.round(zone.areaM2))} ㎡`,
    위치: shortAddressOf(zone.lot),
    유형: "신속통합기획",
    추진단계: zone.stage === "candidate" ? "대상지선정(추진중)" : "기획완료",
    추진일시: dotted(cutOffOf(zone, today)),
    자료기준일: dotted(editionOf(today)),
  };
}

function moaTownRow(zone: Zone, today: IsoDate) {
  return {
    구분: "자치구 공모",
    연번: 1,
    자치구: DISTRICT.name,
    "대표 지번": shortAddressOf(zone.lot),
    "면적(㎡)": zone.areaM2,
    권리산정기준일: `’${dotted(cutOffOf(zone, today).slice(2))}.`,
    비고: "관리계획 승인 고시",
  };
}

function factsRow(zone: Zone, today: IsoDate) {
  const on = (stage: Stage) => dateOf(zone, stage, today);
  const notice = (date?: IsoDate) =>
    date &&
    `${DISTRICT.name} 고시 제${yearOf(date)}-${Math.ceil(Number(undashed(date).slice(4)) / 8)}호`;
  const { contract, households, members, rentalHomes } = zone;
  return {
    시군구: DISTRICT.name,
    구역명: zone.name,
    대표지번: shortAddressOf(zone.lot),
    시공사: contract?.builder,
    조합원수: contract && members,
    공사비: contract?.costWon,
    단지명: contract?.plannedName,
    총세대수: households,
    조합원분양세대수: contract && members,
    일반분양세대수: contract && households - members - rentalHomes,
    임대세대수: rentalHomes,
    비례율: zone.proportionalPct,
    권리산정기준일: cutOffOf(zone, today),
    구역지정일: on("designated"),
    구역지정고시: notice(on("designated")),
    조합설립인가일: on("association"),
    조합설립인가고시: notice(on("association")),
    사업시행인가일: on("implementationApproved"),
    사업시행인가고시: notice(on("implementationApproved")),
    관리처분인가일: on("dispositionApproved"),
    관리처분인가고시: notice(on("dispositionApproved")),
    착공일: on("construction"),
    준공일: on("completed"),
    준공고시: notice(on("completed")),
    출처: "예시 자료",
    기준일: editionOf(today),
  };
}

function permitRows(deals: Deal[], today: IsoDate) {
  const since = yearsBefore(today, 1);
  return deals
    .filter(
      ({ parcel, dealType, date }) =>
        parcel.quarter?.project && dealType === "sale" && date > since,
    )
    .filter(
      ({ parcel, type }) =>
        type === "apartment" || isRapid(parcel.quarter?.project),
    )
    .map(({ parcel, date }) => ({
      SGG_CD: DISTRICT.code,
      ADDRESS: `${DISTRICT.name} ${shortAddressOf(parcel)} `,
      HNDL_YMD: undashed(addDays(date, -3)),
    }));
}

export function zoneTableFiles(
  { zones }: Town,
  deals: Deal[],
  today: IsoDate,
): Files {
  const rows = <Row>(
    listed: (zone: Zone) => boolean,
    rowOf: (zone: Zone, today: IsoDate) => Row,
  ) => zones.filter(listed).map((zone) => rowOf(zone, today));
  return {
    "정비사업 추진현황.csv": zoneProgressTable(
      rows(
        ({ kind, stage }) => kind in METHODS && stage in STAGE_WORDS,
        progressRow,
      ),
    ),
    "신속통합기획 현황.csv": zonePlanTable(rows(isRapid, rapidPlanRow)),
    "모아타운 현황.csv": moaTownTable(
      rows(({ kind }) => kind === "moaTown", moaTownRow),
    ),
    "zone_facts.csv": zoneFactsTable(
      rows(({ stage }) => stage !== "candidate", factsRow),
    ),
    "토지거래허가 내역.csv": landPermitTable(permitRows(deals, today)),
  };
}
