import { csv } from "@piljido/file-writers";
import { expect, it } from "vitest";
import { useDatabase } from "../harness.js";
import { CODES, facts, outlines, parcels, progress, sites } from "./files.js";

const db = useDatabase();
const zones = () => db.query("SELECT * FROM zone ORDER BY name");
const resolve = async (id) =>
  (await db.query("SELECT zone_id FROM zone_alias WHERE alias = $1", [id]))[0]
    ?.zone_id;
const numbered = (number, row = {}) => ({
  ZONE_NM: `가람${number}`,
  JIBUN_ADDR: `가람동${number}`,
  ...row,
});

it("writes nothing for files that it has seen", async () => {
  const files = {
    ...CODES,
    ...parcels(10),
    ...outlines({}),
    "progress.csv": progress({}),
    "sites.csv": sites({}),
  };
  await db.loadFiles(files);
  expect((await db.loadFiles(files)).changed).toBe(false);
});

it("keeps the id through a rename, and an older edition changes no value", async () => {
  await db.loadFiles({ "progress_202503.csv": progress({}) });
  const [{ id }] = await zones();
  await db.loadFiles({
    "progress_202603.csv": progress({
      ZONE_NM: "가람역세권",
      BIZ_STAGE: "사업시행",
      TOT_BUILT_HOUSEHOLDS: 0,
    }),
  });
  await db.loadFiles({
    "progress_202403.csv": progress({
      BIZ_STAGE: "구역지정",
      TOT_BUILT_HOUSEHOLDS: 500,
    }),
  });
  expect(await zones()).toMatchObject([
    {
      id,
      name: "가람역세권",
      other_names: ["가람1"],
      stage: "implementationApproved",
      total_households: 900,
    },
  ]);
});

it("keeps both ids when two zones prove to be one", async () => {
  await db.loadFiles({
    "progress_202503.csv": progress({}),
    "sites.csv": sites({ 사업장명: "나루역세권", 대표지번: "가람동 9" }),
  });
  const before = await zones();
  await db.loadFiles({
    "progress_202603.csv": progress({ JIBUN_ADDR: "가람동9" }),
  });
  const [{ id }, ...others] = await zones();
  expect(others).toEqual([]);
  expect([await resolve(before[0].id), await resolve(before[1].id)]).toEqual([
    id,
    id,
  ]);
});

it("gives the same zone in any order of loads, and honours the other order's id", async () => {
  const loads = [
    { "sites.csv": sites({ 사업장명: "나루역세권" }) },
    { "facts.csv": facts({ 단지명: "가람 숲" }) },
    outlines({}),
    { ...CODES, "progress.csv": progress({}) },
  ];
  for (const files of loads) await db.loadFiles(files);
  const [first] = await zones();
  await db.empty();
  for (const files of loads.toReversed()) await db.loadFiles(files);
  expect(await zones()).toEqual([{ ...first, id: await resolve(first.id) }]);
});

it("retires the projects that a new edition drops, but not those that an excerpt lacks", async () => {
  const kept = [1, 2, 3].map((number) => numbered(number));
  await db.loadFiles({
    "progress_202503.csv": progress(
      ...kept,
      numbered(4),
      numbered(5, { BIZ_STAGE: "착공" }),
    ),
    "progress_202506.csv": progress(kept[0]),
  });
  expect((await zones()).every((zone) => zone.is_live)).toBe(true);
  await db.loadFiles({ "progress_202603.csv": progress(...kept) });
  expect((await zones()).slice(2)).toMatchObject([
    { is_live: true },
    { is_live: false, facts: { unlistedSince: "2026-03-01" } },
    { stage: "completed" },
  ]);
});

it("reads first approvals under the workbook's stacked headings", async () => {
  await db.loadFiles({
    "progress.csv": csv([
      ["자치구", "구역명", "사업방법", "사업추진단계", "", "", "공급량"],
      ["", "", "", "", "사업시행인가", "", "총합계"],
      ["", "", "사업유형", "", "최초", "변경(최종)", ""],
      [
        "새빛구",
        "가람1",
        "주택정비형 재개발",
        "사업시행 ",
        "2019-04-02",
        "2023-08-09",
        "1,250",
      ],
    ]),
  });
  expect(await zones()).toMatchObject([
    { stage_date: "2019-04-02", total_households: 1250 },
  ]);
});

it("rejects facts in the wrong unit or without a source, and unknown stages", async () => {
  const { rejections } = await db.loadFiles({
    "facts.csv": facts({ 비례율: 1.05 }, { 공사비: 5200 }, { 출처: "" }),
    "progress.csv": progress({ BIZ_STAGE: "검토" }),
  });
  expect(rejections.map(({ cause }) => cause)).toEqual(
    ["percent", "won", "출처 is missing", "not a known stage"].map((part) =>
      expect.stringContaining(part),
    ),
  );
});
