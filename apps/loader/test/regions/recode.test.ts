import { dealDownload, headedCsv, landPriceTable } from "@piljido/file-writers";
import { expect, test } from "vitest";
import { square, useTable } from "../buildings/files.js";
import { describeOnRealData, REAL_DATA, useDatabase } from "../harness.js";
import { codeList, lsmd } from "../land/files.js";

const db = useDatabase();
const column = async (sql, values?) =>
  (await db.query(sql, values)).flatMap(Object.values);

const OLD = {
  sido: "강원도",
  dong: "4299010100",
  pnu: "4299010100100070000",
  year: 2022,
};
const NEW = {
  sido: "강원특별자치도",
  dong: "5199010100",
  pnu: "5199010100100070000",
  year: 2025,
};
const regionOf = ({ sido, dong }) => [dong, `${sido} 솔뫼시 밤골동`];

const dataOf = ({ sido, pnu, year }) => ({
  ...lsmd(`${year}01`, { [pnu]: square(127.7, 37.8) }),
  [`prices${year}.csv`]: landPriceTable(
    [2021, year].map((기준연도) => ({
      고유번호: pnu,
      기준연도,
      공시지가: 기준연도,
    })),
  ),
  [`uses${year}.csv`]: useTable(`${year}-01-01`, {
    고유번호: pnu,
    건물명: "솔뫼타워",
  }),
  [`deals${year}.csv`]: dealDownload(
    {
      kind: "아파트(매매)",
      from: "2022-01-01",
      to: "2022-01-31",
      province: sido,
    },
    [
      {
        시군구: `${sido} 솔뫼시 밤골동`,
        번지: "7",
        본번: "0007",
        부번: "0000",
        단지명: "솔뫼타워",
        "전용면적(㎡)": 59,
        계약년월: 202201,
        계약일: 5,
        "거래금액(만원)": "20,000",
        층: 3,
      },
    ],
  ),
});
const oldWorld = { "old.txt": codeList(regionOf(OLD)), ...dataOf(OLD) };
const newCodes = {
  "new.txt": codeList([...regionOf(OLD), "폐지"], regionOf(NEW)),
};

test.each([
  ["with the data", [{ ...oldWorld, ...newCodes, ...dataOf(NEW) }]],
  ["between two editions", [oldWorld, newCodes, dataOf(NEW)]],
  ["after both editions", [{ ...oldWorld, ...dataOf(NEW) }, newCodes]],
])(
  "a code change that arrives %s neither doubles nor orphans anything",
  async (_, loads) => {
    for (const files of loads) await db.loadFiles(files);
    for (const table of ["parcel", "building", "deal", "marker_summary"])
      expect(await column(`SELECT pnu FROM ${table}`), table).toEqual([
        NEW.pnu,
      ]);
    expect(await column("SELECT DISTINCT target FROM search_gram")).toEqual([
      NEW.pnu,
    ]);
    expect(
      await column(
        "SELECT year FROM land_price WHERE pnu = current_code($1) ORDER BY 1",
        [OLD.pnu],
      ),
    ).toEqual([2021, 2022, 2025]);
    expect(await db.query("SELECT * FROM dong_summary")).toMatchObject([
      { dong_code: NEW.dong, parcels: 1, buildings: 1, deals: 1 },
    ]);
    expect((await db.loadFiles(newCodes)).changed).toBe(false);
  },
);

test("the lots of a split dong follow the cadastre one by one", async () => {
  const [whole, east, west] = ["4159019900", "4159519900", "4159719900"];
  const lots = (...dongs) =>
    Object.fromEntries(
      dongs.map((dong, at) => [
        `${dong}1000${at + 1}0000`,
        square(127 + at / 100, 37.2),
      ]),
    );
  await db.loadFiles({
    "codes.txt": codeList(
      [whole, "경기도 화성시 밤골동", "폐지"],
      [east, "경기도 화성시 병점구 밤골동"],
      [west, "경기도 화성시 동탄구 밤골동"],
    ),
    ...lsmd("202501", lots(whole, whole, whole)),
  });
  await db.loadFiles(lsmd("202606", lots(east, west)));
  const expected = Object.keys(lots(east, west, whole));
  expect(await column("SELECT pnu FROM parcel ORDER BY ST_X(point)")).toEqual(
    expected,
  );
  expect(
    await column("SELECT current_code(unnest($1::text[]))", [
      Object.keys(lots(whole, whole, whole)),
    ]),
  ).toEqual(expected);
});

test("the history's layout gives spaced names and successors", async () => {
  const row = { 시도명: "경기도", 읍면동명: "밤골동", 리명: "" };
  await db.loadFiles({
    "history.csv": headedCsv([
      {
        ...row,
        법정동코드: "4199010100",
        시군구명: "솔뫼시",
        삭제일자: "2020-01-01",
        과거법정동코드: "",
      },
      {
        ...row,
        법정동코드: "4199110100",
        시군구명: "솔뫼시한들구",
        과거법정동코드: "4199010100",
      },
    ]),
  });
  expect(
    await column(
      "SELECT district FROM region WHERE code = current_code('4199010100')",
    ),
  ).toEqual(["솔뫼시 한들구"]);
});

describeOnRealData("the real code tables", () => {
  test("trace each district change, and no renumbered dong", async () => {
    await db.loadPaths([`${REAL_DATA}/seoul/codes`]);
    const successors = {
      4211010100: "5111010100",
      4511110100: "5211110100",
      4772025021: "2772025021",
      4119010200: "4119210200",
      4119510200: "4119210200",
      4159013100: "4159710600",
      4159012900: "4159711500",
      4159011800: "4159011800",
      2817010100: "2817710100",
    };
    expect(
      await column("SELECT current_code(unnest($1::text[]))", [
        Object.keys(successors),
      ]),
    ).toEqual(Object.values(successors));
    expect(
      await column(
        "SELECT DISTINCT current_code(code) = code FROM region WHERE name = '경기도 남양주시 가운동'",
      ),
    ).toEqual([true]);
    expect(
      await column(
        "SELECT is_abolished FROM region WHERE code IN ('4119000000', '4159000000')",
      ),
    ).toEqual([false, false]);
  });
});
