import { expect, test } from "vitest";
import { useDatabase } from "../harness.js";
import {
  cadastre,
  codeList,
  CODES,
  DONG,
  download,
  pnuOf,
  reply,
} from "./files.js";

const database = useDatabase();
const load = (...files) =>
  database.loadFiles({ ...files }, { asOf: "2025-07-01" });
const shown = (columns) =>
  database.query(`SELECT ${columns} FROM deal ORDER BY dong_code, id`);

test("equal deals in same-named dongs of two districts are two deals", async () => {
  await load(CODES, reply([{}]));
  await load(download([{}], { district: "누리구" }));
  expect(await shown("dong_code")).toEqual([
    { dong_code: "1198010100" },
    { dong_code: DONG },
  ]);
});

test("deals wait for the code table, which then joins their CSV and API rows", async () => {
  const { warnings } = await load(reply([{}, { canceled: true }]));
  expect(warnings).toContainEqual(expect.stringContaining("dong code list"));
  const waiting = await shown("id, dong_code, unplaced_reason");
  expect(waiting[0]).toMatchObject({
    dong_code: "",
    unplaced_reason: "unknownDong",
  });
  await load(download([{ year: 1999 }, { year: 1999, canceled: true }]));
  await load(CODES);
  expect(await shown("id, pnu, build_year, is_canceled")).toEqual(
    waiting.map(({ id }, index) => ({
      id,
      pnu: pnuOf(12),
      build_year: 1999,
      is_canceled: index === 0,
    })),
  );
  expect(
    await database.query("SELECT dong_code, deals FROM dong_summary"),
  ).toEqual([{ dong_code: DONG, deals: 2 }]);
});

test("a deal in both CSV and API counts once while it waits, and twice if its places prove to be two", async () => {
  await load(download([{}, {}, { floor: 4 }], { district: "누리구" }));
  await load(reply([{}, { floor: 4, canceled: true }, { floor: 5 }]));
  expect(
    await database.query("SELECT floor, is_canceled FROM deal ORDER BY 1"),
  ).toEqual([3, 3, 4, 5].map((floor) => ({ floor, is_canceled: floor === 4 })));
  const counted = () =>
    database.query("SELECT deals FROM dong_summary ORDER BY dong_code");
  expect(await counted()).toEqual([{ deals: 4 }]);
  await load(CODES);
  expect(await counted()).toEqual([{ deals: 3 }, { deals: 3 }]);
});

test("a waiting deal gives way to the same deal in a known dong", async () => {
  await load(CODES, reply([{}], { district: "11970" }));
  await load(download([{}]));
  expect(await shown("dong_code")).toEqual([{ dong_code: DONG }]);
});

test.each([
  ["경기도", "한뫼새벌구", "4199110100", "경기도 한뫼시 새벌구 새내동"],
  ["강원도", "한뫼시", "5199010100", "강원특별자치도 한뫼시 새내동"],
  [
    "전라북도",
    "한뫼새벌구",
    "5299110100",
    "전북특별자치도 한뫼시 새벌구 새내동",
  ],
  ["세종특별자치시", "", "3611099900", "세종특별자치시 새내동"],
])(
  "%s %s is found under today's name",
  async (province, district, code, name) => {
    await load(codeList([code, name]), download([{}], { province, district }));
    expect(await shown("dong_code")).toEqual([{ dong_code: code }]);
  },
);

test.each([
  ["강원도 한뫼시", "4299010100", "강원특별자치도 한뫼시", "5199010100"],
  ["전라북도 한뫼시", "4599010100", "전북특별자치도 한뫼시", "5299010100"],
  ["경기도 부천시", "4119099900", "경기도 부천시 소사구", "4119499800"],
  ["경기도 화성시", "4159099900", "경기도 화성시 효행구", "4159399800"],
  ["인천광역시 서구", "2826099900", "인천광역시 검단구", "2829099800"],
  [
    "광주광역시 광산구",
    "2920099900",
    "전남광주통합특별시 광산구",
    "1233099900",
  ],
])(
  "a deal of %s is neither doubled nor orphaned by the new code",
  async (oldName, oldCode, newName, newCode) => {
    const served = (code) => reply([{}], { district: code.slice(0, 5) });
    await load(
      codeList([oldCode, `${oldName} 새내동`]),
      cadastre([pnuOf(12, oldCode)]),
      served(oldCode),
    );
    const [{ id }] = await shown("id");
    await load(served(newCode));
    await load(
      codeList(
        [oldCode, `${oldName} 새내동`, "폐지"],
        [newCode, `${newName} 새내동`],
      ),
      served(oldCode),
    );
    const pnu = pnuOf(12, newCode);
    expect(await shown("id, pnu, on_map")).toEqual([{ id, pnu, on_map: true }]);
    expect(
      await database.query(
        "SELECT feature::json -> 'properties' AS marker FROM marker WHERE is_sales_only",
      ),
    ).toMatchObject([{ marker: { pnu, count: 1 } }]);
  },
);

test("a deal of a dong that was split follows the part that serves it again", async () => {
  await load(
    codeList(["4159099900", "경기도 화성시 새내동"]),
    reply([{}], { district: "41590" }),
  );
  await load(
    codeList(
      ["4159099900", "경기도 화성시 새내동", "폐지"],
      ["4159599900", "경기도 화성시 병점구 새내동"],
      ["4159799900", "경기도 화성시 동탄구 새내동"],
    ),
    reply([{}], { district: "41597" }),
  );
  expect(await shown("dong_code")).toEqual([{ dong_code: "4159799900" }]);
});
