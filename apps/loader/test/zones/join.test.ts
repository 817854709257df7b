import {
  headedCsv,
  moaTownTable,
  shapefile,
  zonePlanTable,
} from "@piljido/file-writers";
import { describe, expect, it } from "vitest";
import { useDatabase } from "../harness.js";
import {
  block,
  CODES,
  facts,
  outlines,
  parcels,
  progress,
  records,
  sites,
} from "./files.js";

const db = useDatabase();

async function zonesOf(files) {
  const report = await db.loadFiles({ ...CODES, ...files });
  expect(report.rejections).toEqual([]);
  return db.query(
    "SELECT *, geom IS NOT NULL AS drawn, point IS NOT NULL AS badged FROM zone ORDER BY name::code",
  );
}

describe("one zone for each project", () => {
  it("merges the tables field by field, newest first", async () => {
    const zones = await zonesOf({
      "progress_202503.csv": progress({
        ASSOCIATION_ESTABLISHMENT_YMD: "2016-02-01",
      }),
      "sites_202601.csv": sites(
        { 진행단계: "사업시행인가" },
        { 사업구분: "리모델링", 사업장명: "별빛", 진행단계: "안전진단(1차)" },
      ),
      "plans.csv": zonePlanTable([
        {
          사업명: "가람동 1 일대",
          사업세부분류: "신속통합기획",
          자치구: "새빛구",
          추진단계: "기획완료",
          공급세대: "1,200세대",
          면적: "980 ㎡",
          자료기준일: "2024.05.31",
        },
      ]),
      "facts.csv": facts({
        시공사: "지에스건설(주)대림산업 주식회사",
        비례율: "104.5%",
        조합설립인가고시: "새빛구 고시 제2016-7호",
      }),
    });
    expect(zones).toMatchObject([
      {
        name: "가람1",
        project_type: "rapidIntegrated",
        method: "redevelopment",
        stage: "implementationApproved",
        total_households: 900,
        area_m2: 980,
        contractors: ["GS건설", "DL이앤씨"],
        facts: { proportionalRatePct: 104.5 },
        stage_dates: [
          { stage: "designated", date: "2012-05-03", noticeRef: null },
          {
            stage: "association",
            date: "2016-02-01",
            noticeRef: "새빛구 고시 제2016-7호",
          },
        ],
      },
    ]);
  });

  it("keeps a finished namesake and a 가로주택 on the same lot apart", async () => {
    const zones = await zonesOf({
      "progress.csv": progress({}),
      "sites.csv": sites(
        { 대표지번: "가람동 77", 진행단계: "이전고시" },
        { 사업구분: "가로주택정비", 사업장명: "가람1 가로주택정비사업" },
      ),
    });
    expect(zones.map((zone) => [zone.project_type, zone.is_live])).toEqual([
      ["redevelopment", false],
      ["redevelopment", true],
      ["streetHousing", true],
    ]);
  });

  it("calls a site suspended after ten years of construction", async () => {
    const files = {
      "progress_202503.csv": progress({
        BIZ_STAGE: "착공",
        CONSTRUCTION_START_YMD: "2014-01-02",
      }),
    };
    expect(await zonesOf(files)).toMatchObject([{ status: "suspended" }]);
  });

  it("does not take a committee for a designation", async () => {
    expect(
      await zonesOf({ "sites.csv": sites({ 진행단계: "추진위원회승인" }) }),
    ).toMatchObject([{ stage: "candidate" }]);
  });

  it("cancels a suspended project whose zone was abolished", async () => {
    const zones = await zonesOf({
      "sites.csv": sites({ 운영구분: "일시중단" }),
      "records.csv": records(
        {},
        { "조서유형(구분)": "폐지", 결정고시관리코드: "11000NTC201703300001" },
      ),
    });
    expect(zones).toMatchObject([{ status: "canceled", is_live: false }]);
  });

  it("makes one zone of a site that UQ120 draws twice, and none of an umbrella district", async () => {
    const row = (DGM_NM, SCLAS_CL, PROPEL_CD) => ({
      rings: block(1, 10),
      fields: { DGM_NM, SCLAS_CL, PROPEL_CD, SIGNGU_SE: "11990" },
    });
    const zones = await zonesOf(
      shapefile("plans", [
        row("별빛아파트", "BZ105", "PP0206"),
        row("가람동 3 일대", "BZ101", "PP0103"),
        row("가람지구", "BZ401", ""),
      ]),
    );
    expect(zones).toMatchObject([
      {
        name: "별빛아파트",
        project_type: "rapidIntegrated",
        method: "reconstruction",
        stage: "association",
        drawn: true,
      },
    ]);
  });
});

describe("a project's outline", () => {
  const ruleOf = async (files) =>
    (await zonesOf({ "progress.csv": progress({}), ...files })).map(
      (zone) => zone.outline_rule,
    );
  const UNNAMED = { DGM_NM: "주택재개발사업구역" };

  it.each([
    [
      "its record's notice and area",
      { ...outlines(UNNAMED), "records.csv": records({}) },
      "notice record",
    ],
    [
      "a unique name, however often the shape is repeated",
      outlines({}, {}),
      "name",
    ],
    [
      "the operator's override",
      {
        ...outlines({}, { DGM_NM: "다른 이름", rings: block(21, 30) }),
        "facts.csv": facts({ 구역도형: "다른 이름" }),
      },
      "override",
    ],
  ])("is found by %s", async (_, files, rule) => {
    expect(await ruleOf(files)).toEqual([rule]);
  });

  it.each([
    [
      "the record's area is over 5% off",
      { ...outlines(UNNAMED), "records.csv": records({ 면적변경후: 1100 }) },
    ],
    [
      "its notice is over a year older than the designation",
      outlines({ NTFC_SN: "11000NTC201104010001" }),
    ],
    [
      "the lot lies elsewhere",
      { ...parcels(1), ...outlines({ rings: block(11, 20) }) },
    ],
    [
      "it is the district around the project",
      {
        ...outlines({ DGM_NM: "가람구역" }),
        "records.csv": records({ 지역명: "가람구역" }),
      },
    ],
    ["two sites have the name", outlines({}, { rings: block(41, 50) })],
    ["it merely holds the lot", { ...parcels(1), ...outlines(UNNAMED) }],
    [
      "the operator says that there is none",
      { ...outlines({}), "facts.csv": facts({ 구역도형: "없음" }) },
    ],
  ])("is refused when %s", async (_, files) => {
    expect(await ruleOf(files)).toEqual([null]);
  });

  it("goes to the project at the record's lot, not to a finished namesake, and gives it the legal area", async () => {
    const zones = await zonesOf({
      ...outlines({}),
      "records.csv": records({}),
      "sites.csv": sites({ 대표지번: "가람동 77", 진행단계: "이전고시" }),
      "plans.csv": zonePlanTable([
        {
          사업명: "가람1",
          위치: "가람동 1",
          사업세부분류: "재개발",
          자치구: "새빛구",
          추진단계: "구역지정",
          면적: "700 ㎡",
        },
      ]),
    });
    expect(zones).toMatchObject([
      { stage: "completed", drawn: false },
      { drawn: true, area_m2: 980 },
    ]);
  });

  it("gives way to a badge at the lot, once that is loaded", async () => {
    expect(await zonesOf({ "progress.csv": progress({}) })).toMatchObject([
      { badged: false },
    ]);
    expect(await zonesOf(parcels(1))).toMatchObject([
      { badged: true, drawn: false },
    ]);
  });

  it("joins 모아타운 and 도심복합 outlines, which have no class of their own", async () => {
    const zones = await zonesOf({
      "moa.csv": moaTownTable([
        {
          자치구: "새빛구",
          "대표 지번": "가람2동 5",
          권리산정기준일: "’22.06.23. /‘23.11.30.",
          비고: "관리계획 승인 고시",
        },
      ]),
      ...outlines(
        {
          ATRB_SE: "UQ1812",
          DGM_NM: "가람동 5번지 일대 소규모주택정비 관리지역",
        },
        {
          ATRB_SE: "UQ5500",
          DGM_NM: "서울 나루역 인근 도심 공공주택 복합지구",
          SIGNGU_SE: "11990",
          rings: block(41, 50),
        },
      ),
    });
    expect(zones).toMatchObject([
      {
        project_type: "moaTown",
        stage: "designated",
        drawn: true,
        facts: { rightsCutoffDate: "2022-06-23" },
      },
      { project_type: "urbanPublic", district: "새빛구", drawn: true },
    ]);
  });

  it("joins Gyeonggi's UD602 by name, or by notice day and area", async () => {
    const project = (정비구역명, 위치, date) => ({
      시군명: "한결시",
      사업단계: "정비구역",
      사업유형: "재개발",
      정비구역명,
      위치,
      "구역면적(㎡)": "980.000",
      "정비구역지정일자(최초지정)": date,
      일반분양세대수: "120.00",
    });
    const shape = (serial, ALIAS, NTFDATE, rings) => ({
      rings,
      fields: {
        MNUM: `641000041991202100${serial}UDT1000001001`,
        ALIAS,
        REMARK: "",
        NTFDATE,
        COL_ADM_SE: "41991",
      },
    });
    const first = project("솔내1", "경기도 한결시 솔내동 1번지 일원", "");
    const zones = await zonesOf({
      "gyeonggi.csv": headedCsv([
        first,
        first,
        project("솔내2", "경기도 한결시 nan", "20210708"),
        project("솔내3", "", "20210101"),
      ]),
      ...shapefile("UD602", [
        shape(11, "솔내1구역 재개발", "", block(1, 10)),
        shape(12, "", "20210708", block(41, 50)),
        shape(13, "", "20210909", block(81, 90)),
      ]),
    });
    expect(zones).toMatchObject([
      {
        sido: "경기도",
        district: "한결시 들녘구",
        outline_rule: "name",
        drawn: true,
        general_sale_units: 120,
      },
      {
        outline_rule: "notice and area",
        stage_dates: [{ noticeRef: "고시 제2021-12호" }],
      },
      { drawn: false },
    ]);
  });
});
