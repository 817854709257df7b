import { shapefile, zonePlanTable } from "@piljido/file-writers";
import { describe, expect, it } from "vitest";
import { block, facts, progress, records, sites } from "./files.js";
import { useZones } from "./zones-of.js";

const zonesOf = useZones();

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
          면적: "98,000 ㎡",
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
        area_m2: 98_000,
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

  it.each([
    [
      "가람동1번지일대",
      { 사업장명: "(임시)가람동1,37번지 일대", 진행단계: "정비계획 수립" },
    ],
    [
      "가람19차,25차",
      {
        사업장명: "가람25차아파트",
        대표지번: "가람동 9",
        진행단계: "추진위원회승인",
        운영구분: "일시중단",
      },
    ],
    ["솔동7단지", { 사업장명: "솔동7단지", 대표지번: "나루동 1" }],
    ["가람3-1", { 사업장명: "가람3재정비촉진3-1구역", 대표지번: "가람동 1-1" }],
  ])("lists %s once beside another page of its site", async (name, page) => {
    const files = {
      "progress_202603.csv": progress({ ZONE_NM: name }),
      "sites_202604.csv": sites(page),
    };
    expect(await zonesOf(files)).toMatchObject([
      { name, stage: "association", status: "active" },
    ]);
  });

  it("leaves out an area that cannot hold the planned homes", async () => {
    const plan = {
      사업명: "가람동 1 일대",
      사업세부분류: "신속통합기획",
      자치구: "새빛구",
      추진단계: "기획완료",
      면적: "128 ㎡",
    };
    expect(
      await zonesOf({
        "progress.csv": progress({}),
        "plans.csv": zonePlanTable([plan]),
      }),
    ).toMatchObject([{ total_households: 900, area_m2: null }]);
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
