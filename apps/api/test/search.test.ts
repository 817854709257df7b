import { roadAddressKey, searchGramsOf, searchKeyOf } from "@piljido/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "./harness.js";
import { DONG, parcelRow, pnuOf, point, REGION, zoneRow } from "./rows.js";

const [FAR_DONG, FORMER_DONG] = ["4399010100", "4398010100"];
let api;

const regionRow = (code, district, is_abolished = false) => ({
  ...REGION,
  code,
  sido: "충청북도",
  district,
  name: `충청북도 ${district} 나루동`,
  is_abolished,
});
const entry = (kind, title, target, rank = 0) => ({
  kind,
  title,
  target,
  rank,
  key: searchKeyOf(title),
  grams: searchGramsOf(title),
});
const search = async (q) =>
  (await api.get(`/search?q=${encodeURIComponent(q)}`)).body.groups;

beforeAll(async () => {
  api = await startTestApi();
  await api.insert(
    "region",
    REGION,
    regionRow(FAR_DONG, "솔뫼시"),
    regionRow(FORMER_DONG, "들녘군", true),
  );
  await api.insert("region_successor", {
    old_code: FORMER_DONG,
    new_code: FAR_DONG,
  });
  await api.insert(
    "search_region",
    { code: DONG, bbox: [126.9, 37.4, 127.1, 37.6] },
    { code: FAR_DONG, bbox: [127.4, 36.4, 127.6, 36.6] },
  );
  await api.insert(
    "parcel",
    ...[
      pnuOf(37),
      `${DONG}100370016`,
      `${DONG}200120000`,
      pnuOf(37, FAR_DONG),
    ].map((pnu) => parcelRow(pnu)),
  );
  await api.insert("station", {
    id: "s",
    name: "나루",
    lines: ["2호선", "신분당선"],
    point: point(127, 37.5),
  });
  await api.insert("zone", zoneRow("z", { name: "나루37" }));
  await api.insert(
    "search_entry",
    entry("building", "새빛파크타워", pnuOf(37), -9),
    entry("building", "새빛파크", pnuOf(37, FAR_DONG)),
    entry("station", "나루역", "s"),
    entry("zone", "나루37", "z"),
    entry("road", "가람대로", pnuOf(37)),
    {
      ...entry("roadAddress", "가람대로 5", pnuOf(37)),
      key: roadAddressKey({ place: "가람대로", main: 5, sub: 0 }),
      grams: [],
    },
  );
  await api.query(
    "INSERT INTO search_gram SELECT kind, rank, unnest(grams), key, target FROM search_entry",
  );
});
afterAll(() => api.close());

test.each([
  [
    "서울 가람구 나루동 37-16번지",
    {
      kind: "lot",
      title: "나루동 37-16",
      pnu: `${DONG}100370016`,
      lng: 127,
      lat: 37.5,
    },
  ],
  ["서울시가람구나루동37-1", { title: "나루동 37-16" }],
  ["나루2동 37-16", { title: "나루동 37-16" }],
  ["충북 나루동 37", { pnu: pnuOf(37, FAR_DONG) }],
  [
    "들녘군 나루동 37",
    { pnu: pnuOf(37, FAR_DONG), subtitle: "충청북도 솔뫼시 나루동" },
  ],
  ["들녘군", { kind: "address", title: "솔뫼시", region: FAR_DONG }],
  [pnuOf(37, FORMER_DONG), { pnu: pnuOf(37, FAR_DONG) }],
  ["산 12", { title: "나루동 산12" }],
  ["ㄴㄹㄷ", { kind: "address", title: "나루동", zoom: 15, pnu: null }],
  ["나루37", { kind: "zone", zoneId: "z", lat: null }],
  ["가람구 나루 제37 재개발구역", { zoneId: "z" }],
  ["서울 나루역", { kind: "station", subtitle: "2호선 · 신분당선" }],
  ["가람대로", { kind: "address", title: "가람대로", pnu: null }],
  ["서울 가람대로5", { kind: "address", title: "가람대로 5", pnu: pnuOf(37) }],
  ["새빛팤", { title: "새빛파크타워" }],
  ["새빛파크", { title: "새빛파크" }],
  ["새빛파크 아파트", { title: "새빛파크" }],
  ["파크타워아파트", { title: "새빛파크타워" }],
  ["새빛파크타워 오피스텔 101동 1203호", { title: "새빛파크타워" }],
  ["솔뫼 파크", { title: "새빛파크", subtitle: "충청북도 솔뫼시 나루동 37" }],
])("%s leads with its target", async (q, target) => {
  expect((await search(q))[0].items[0]).toMatchObject(target);
});

test("a lot number is found in each dong that has it", async () => {
  const [lots] = await search("37");
  expect(lots.items.map(({ pnu }) => pnu)).toEqual([
    pnuOf(37),
    pnuOf(37, FAR_DONG),
  ]);
});

test.each([
  "",
  " ",
  "%_\\'",
  "ㅏ",
  "없는이름",
  "충북 나루역",
  "솔뫼시 가람대로 5",
  "없는동 37",
])("%j finds nothing", async (q) => {
  expect(await search(q)).toEqual([]);
});

test("a retired lot among the best gives way to one past them", async () => {
  const pnus = Array.from({ length: 12 }, (_, at) => pnuOf(500 + at));
  await api.insert("parcel", ...pnus.map((pnu) => parcelRow(pnu)));
  await api.insert(
    "search_entry",
    ...pnus.map((pnu, rank) => entry("building", "은하맨션", pnu, rank)),
  );
  await api.query(
    "INSERT INTO search_gram SELECT kind, rank, unnest(grams), key, target FROM search_entry WHERE title = '은하맨션'",
  );
  const found = async () =>
    (await search("은하맨션"))[0].items.map(({ pnu }) => pnu);
  expect(await found()).toEqual(pnus.slice(0, 10));
  await api.query(
    "UPDATE parcel SET retired_on = '2026-01-01' WHERE pnu = $1",
    [pnus[0]],
  );
  expect(await found()).toEqual(pnus.slice(1, 11));
});

test("a query past the limit is refused", async () => {
  expect((await api.get(`/search?q=${"a".repeat(101)}`)).body).toMatchObject({
    statusCode: 400,
    message: expect.stringContaining("100"),
  });
});

test("a region is found as soon as it is published", async () => {
  expect(await search("한들시")).toEqual([]);
  await api.insert("region", regionRow("4397010100", "한들시"));
  await api.insert("search_region", {
    code: "4397010100",
    bbox: [127, 36, 127.2, 36.2],
  });
  expect(await search("한들시")).toMatchObject([
    { items: [{ title: "한들시", lng: 127.1, zoom: 10 }] },
  ]);
});
