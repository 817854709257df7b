import {
  headedCsv,
  moaTownTable,
  shapefile,
  zonePlanTable,
} from "@piljido/file-writers";
import { describe, expect, it } from "vitest";
import {
  block,
  facts,
  outlines,
  parcels,
  progress,
  records,
  sites,
} from "./files.js";
import { useZones } from "./zones-of.js";

const zonesOf = useZones();

const planOf = (면적) =>
  zonePlanTable([
    {
      사업명: "가람1",
      위치: "가람동 1",
      사업세부분류: "재개발",
      자치구: "새빛구",
      추진단계: "구역지정",
      면적,
    },
  ]);

describe("a project's outline", () => {
  const ruleOf = async (files) =>
    (await zonesOf({ "progress.csv": progress({}), ...files })).map(
      (zone) => zone.outline_rule,
    );
  const UNNAMED = { DGM_NM: "주택재개발사업구역" };
  const EARLY = { NTFC_SN: "11000NTC201104010001" };
  const SIZED = {
    "plans.csv": planOf("990 ㎡"),
  };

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
      "its name and area, despite an early notice",
      { ...outlines(EARLY), ...SIZED },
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
    ["its notice is over a year older than the designation", outlines(EARLY)],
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
    [
      "its name and area agree, but neither its notice nor the lot",
      {
        ...parcels(1),
        ...SIZED,
        ...outlines({ ...EARLY, rings: block(11, 20) }),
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
      "plans.csv": planOf("700 ㎡"),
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
