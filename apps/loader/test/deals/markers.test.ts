import { describe, expect, test } from "vitest";
import { useDatabase } from "../harness.js";
import {
  cadastre,
  codeList,
  CODES,
  download,
  pnuOf,
  reply,
  EVERY_TYPE,
} from "./files.js";

const database = useDatabase();
const load = (files, options = {}) =>
  database.loadFiles(
    { codes: CODES, ...files },
    { asOf: "2025-07-01", ...options },
  );
const LOT = cadastre([pnuOf(12)]);
const features = async () =>
  (
    await database.query(
      "SELECT feature::json FROM marker WHERE NOT is_sales_only ORDER BY pnu",
    )
  ).map(({ feature }) => feature);
const markers = async () =>
  (await features()).map(({ properties }) => properties);

test("each property type and deal type ends in a marker", async () => {
  await load([
    cadastre(EVERY_TYPE.map((_, index) => pnuOf(index + 1))),
    ...EVERY_TYPE.map(([kind, fields], index) =>
      reply([{ ...fields, lot: index + 1 }], { kind }),
    ),
  ]);
  expect(await markers()).toEqual(
    EVERY_TYPE.map(([, { rent }, propertyType, dealType], index) => ({
      pnu: pnuOf(index + 1),
      zoneId: null,
      propertyType,
      dealType,
      contractDate: "2025-06-10",
      priceWon: 850_000_000,
      monthlyRentWon: rent && rent * 10_000,
      count: 1,
      canceled: false,
      confirmedAt: "2025-06-10",
    })),
  );
});

describe("a marker", () => {
  const older = { date: "2025-06-01", price: 1 };
  test.each([
    [
      "takes the live price under a newer cancellation",
      [older, { canceled: true }],
      [10_000, undefined, true],
    ],
    [
      "is not canceled while a twin is live",
      [{}, { canceled: true }],
      [850_000_000, undefined, false],
    ],
    [
      "passes over a newer share sale",
      [older, { share: true }],
      [10_000, undefined, false],
    ],
    [
      "tags a price that is only a share's",
      [{ ...older, canceled: true }, { share: true }],
      [850_000_000, "share", false],
    ],
    [
      "tags a price that was canceled",
      [{ ...older, share: true }, { canceled: true }],
      [850_000_000, "canceled", true],
    ],
  ])("%s", async (_, deals, expected) => {
    await load([LOT, reply(deals, { kind: "NrgTrade" })]);
    const [{ priceWon, priceTag, canceled, count }] = await markers();
    expect([priceWon, priceTag, canceled, count]).toEqual([...expected, 2]);
  });

  test("appears with its parcel, moves with it and leaves with its last deal", async () => {
    await load([reply([{}, { lot: "99" }])]);
    expect(await features()).toEqual([]);
    await load([LOT]);
    expect((await features())[0].geometry.coordinates).toEqual([
      127.0025, 37.5001,
    ]);
    await load([cadastre([pnuOf(12)], 0.0001)], { asOf: "2025-07-02" });
    expect((await features())[0].geometry.coordinates).toEqual([
      127.0025, 37.5002,
    ]);
    await load([reply([{ lot: "99" }])], {
      asOf: "2025-07-03",
      complete: true,
    });
    expect([
      await features(),
      await database.query("SELECT FROM marker_summary"),
    ]).toEqual([[], []]);
  });
});

test("the fifth live sale of a day makes a bulk sale, and a cancellation unmakes it", async () => {
  const bulk = async () =>
    (await database.query("SELECT FROM deal WHERE is_bulk")).length;
  const four = [{}, {}, {}, {}];
  await load([reply(four)]);
  expect(await bulk()).toBe(0);
  await load([reply([{ floor: 9 }])]);
  expect(await bulk()).toBe(5);
  await load([reply([{ floor: 9, canceled: true }])]);
  expect(await bulk()).toBe(0);
});

test("a bulk sale ends when most of it is withdrawn", async () => {
  const sales = [1, 2, 3, 4, 5, 6].map((floor) => ({ floor }));
  const pull = (deals, asOf) =>
    database.loadFiles({ deals: download(deals) }, { asOf, complete: true });
  await database.loadFiles({ codes: CODES });
  await pull(sales, "2025-07-01");
  expect(await database.query("SELECT FROM deal WHERE is_bulk")).toHaveLength(
    6,
  );
  await pull(sales.slice(5), "2025-07-02");
  expect(await database.query("SELECT is_bulk FROM deal")).toEqual([
    { is_bulk: false },
  ]);
});

test("deals before 2006 are hidden in the metropolitan area only", async () => {
  const early = [{ date: "2005-12-31" }];
  await load([
    codeList(["2699010100", "부산광역시 가람구 새내동"]),
    reply(early),
    reply(early, { district: "26990" }),
  ]);
  expect(await database.query("SELECT dong_code FROM deal")).toEqual([
    { dong_code: "2699010100" },
  ]);
});

test("a deal names a unit only when one fits, and a land share only when all that fit agree", async () => {
  await load([]);
  await database.query(
    `INSERT INTO unit (id, pnu, ho, floor, area_m2, land_share_m2)
     SELECT ho, $1, ho, left(ho, 1)::integer, area, share FROM (VALUES
       ('101', 59.7, 20), ('102', 84.9, 30), ('201', 59.7, 20), ('202', 59.7, 20), ('301', 59.7, 20), ('302', 59.7, 21)
     ) AS units (ho, area, share)`,
    [pnuOf(12)],
  );
  await load([reply([1, 2, 3].map((floor) => ({ floor })))]);
  expect(
    await database.query(
      "SELECT unit_id, land_share_m2 FROM deal ORDER BY floor",
    ),
  ).toEqual([
    { unit_id: "101", land_share_m2: 20 },
    { unit_id: null, land_share_m2: 20 },
    { unit_id: null, land_share_m2: null },
  ]);
});

test("an unknown floor fits any, whether the deal's or the unit's", async () => {
  await load([]);
  await database.query(
    `INSERT INTO unit (id, pnu, ho, floor, area_m2, land_share_m2)
     SELECT ho, '${pnuOf(12)}', ho, floor, area, share FROM (VALUES
       ('a', 1, 30, 10), ('b', NULL, 40, 15), ('c', 1, 50, 20), ('d', NULL, 50, 20), ('e', 2, 50, NULL)
     ) AS units (ho, floor, area, share);
     INSERT INTO unit_pool SELECT * FROM unit_pools('')`,
  );
  const deals = [
    ["", 30],
    [1, 40],
    [1, 50],
    ["", 50],
  ];
  await load([reply(deals.map(([floor, area]) => ({ floor, area })))]);
  expect(
    await database.query(
      "SELECT unit_id, land_share_m2 FROM deal ORDER BY area_m2, floor",
    ),
  ).toEqual([
    { unit_id: "a", land_share_m2: 10 },
    { unit_id: "b", land_share_m2: 15 },
    { unit_id: null, land_share_m2: 20 },
    { unit_id: null, land_share_m2: null },
  ]);
});

test("a leased house has no lot in the API, and is one deal with its row in a download", async () => {
  const [lease, kind] = [
    { house: "다가구", floor: "", rent: 50 },
    { kind: "SHRent" },
  ];
  await load([LOT, reply([lease], kind)]);
  expect(await database.query("SELECT unplaced_reason FROM deal")).toEqual([
    { unplaced_reason: "noLot" },
  ]);
  await load([download([lease], kind)]);
  await load([reply([lease], kind)], { asOf: "2025-07-02" });
  expect(await database.query("SELECT FROM deal")).toHaveLength(1);
  expect(await markers()).toMatchObject([
    { propertyType: "multiFamily", dealType: "monthly" },
  ]);
});
