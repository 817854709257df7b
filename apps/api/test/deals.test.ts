import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi, type TestApi } from "./harness.js";
import { dealRow, DONG, pnuOf, zoneRow } from "./rows.js";

const OLD_DONG = "1188010100";
const [FLATS, HOUSE, BUSY] = [pnuOf(1), pnuOf(2), pnuOf(3, "1199010200")];
let api: TestApi;

const ids = async (query: string) =>
  (await api.get(`/deals?${query}`)).body.items.map((deal) => deal.id);

beforeAll(async () => {
  api = await startTestApi();
  const house = {
    property_type: "detached",
    area_m2: 330.58,
    land_area_m2: 165.29,
  };
  await api.insert(
    "deal",
    dealRow(FLATS, {
      id: "sale",
      price_won: 330_580_000,
      contract_date: "2026-01-01",
    }),
    dealRow(FLATS, {
      id: "rent",
      deal_type: "monthly",
      price_won: 10_000_000,
      monthly_rent_won: 650_000,
      area_m2: 84.9,
      contract_date: "2025-12-31",
    }),
    dealRow(HOUSE, {
      ...house,
      id: "house",
      placement: "inferred",
      contract_date: "2024-05-01",
      is_canceled: true,
      canceled_on: "2024-06-01",
    }),
    dealRow(HOUSE, {
      ...house,
      id: "share",
      is_share: true,
      contract_date: "2023-05-01",
    }),
    dealRow(null, {
      id: "lost",
      unplaced_reason: "ambiguous",
      contract_date: "2022-05-01",
    }),
    ...Array.from({ length: 12 }, (_, at) =>
      dealRow(BUSY, { contract_date: `2026-03-0${1 + (at % 2)}` }),
    ),
  );
  await api.insert("zone", zoneRow("naru-1"));
  await api.query(
    `INSERT INTO zone_deal SELECT 'naru-1', contract_date, id, pnu, confirmed_on, property_type, deal_type, false FROM deal WHERE pnu = $1`,
    [HOUSE],
  );
  await api.insert("zone_alias", { alias: "earlier", zone_id: "naru-1" });
  await api.insert("region_successor", { old_code: OLD_DONG, new_code: DONG });
});
afterAll(() => api.close());

test("prices each deal by its named bases", async () => {
  const [sale, rent, house, share, lost] = (
    await api.get(`/deals?dong=${DONG}`)
  ).body.items;
  expect(sale).toMatchObject({
    depositWon: null,
    status: "active",
    pricesPerPyeong: [
      { basis: "exclusiveArea", won: expect.closeTo(21_856_627, 0) },
    ],
  });
  expect(rent).toMatchObject({
    depositWon: 10_000_000,
    monthlyRentWon: 650_000,
    pricesPerPyeong: [],
  });
  expect(house).toMatchObject({
    status: "canceled",
    canceledAt: "2024-06-01",
    pricesPerPyeong: [
      { basis: "landArea", won: expect.closeTo(10_000_000) },
      { basis: "floorArea", won: expect.closeTo(5_000_000) },
    ],
  });
  expect(share.pricesPerPyeong).toEqual([]);
  expect(lost).toMatchObject({
    pnu: null,
    onMap: false,
    unplacedReason: "ambiguous",
  });
});

test.each([
  [`pnu=${FLATS}`, ["sale", "rent"]],
  [`pnu=${pnuOf(1, OLD_DONG)}`, ["sale", "rent"]],
  [`pnu=${FLATS}&types=&from=`, ["sale", "rent"]],
  ["zoneId=naru-1", ["house", "share"]],
  ["zoneId=earlier", ["house", "share"]],
  ["zoneId=naru-1&placement=inferred", ["house"]],
  ["zoneId=naru-1&to=2023&areaMin=300", ["share"]],
  ["zoneId=unknown", []],
  [`dong=${OLD_DONG}&onMap=false`, ["lost"]],
  [`dong=${DONG}&types=detached,land`, ["house", "share"]],
  [`dong=${DONG}&dealTypes=monthly`, ["rent"]],
  [`dong=${DONG}&placement=inferred,unplaced`, ["house", "lost"]],
  [`dong=${DONG}&from=2026`, ["sale"]],
  [`dong=${DONG}&from=2024&to=2025`, ["rent", "house"]],
  [`dong=${DONG}&areaMin=84.9&areaMax=84.9`, ["rent"]],
])("filters by %s", async (query, expected) => {
  expect(await ids(query)).toEqual(expected);
});

test("pages through same-day deals once each, even when a load adds newer ones", async () => {
  const all = await ids(`pnu=${BUSY}`);
  const seen = [];
  const totals = [];
  for (let cursor = ""; cursor !== null;) {
    const { body } = await api.get(
      `/deals?pnu=${BUSY}&limit=4&cursor=${cursor}`,
    );
    seen.push(...body.items.map((deal) => deal.id));
    totals.push(body.total);
    cursor = body.nextCursor;
    await api.insert("deal", dealRow(BUSY));
  }
  expect(seen).toEqual(all);
  expect(totals).toEqual([12, 13, 14]);
});

const cursorOf = (key: unknown) =>
  Buffer.from(JSON.stringify(key)).toString("base64url");

test.each([
  ["", "exactly one of"],
  [`pnu=${FLATS}&dong=${DONG}`, "exactly one of"],
  ["pnu=123", "pnu must be a 19-digit"],
  ["dong=1", "dong must be a 10-digit"],
  ["zoneId=a%00b", "zoneId must not hold a NUL"],
  [`zoneId=${"a".repeat(101)}`, "at most 100 characters"],
  ["zoneId=a&zoneId=b", "zoneId must be given once"],
  ["zoneId=a&limit=201", "limit must be a whole number from 1 to 200"],
  ["zoneId=a&types=castle", "types must be"],
  ["zoneId=a&onMap=yes", "onMap must be true or false"],
  ["zoneId=a&from=20.5", "from must be"],
  ["zoneId=a&cursor=x", "cursor must be"],
  [`zoneId=a&cursor=${cursorOf(["2026-02-30", "a"])}`, "cursor must be"],
  [`zoneId=a&cursor=${cursorOf(["2026-02-03", "\0"])}`, "cursor must be"],
])("refuses ?%s", async (query, message) => {
  const { status, body } = await api.get(`/deals?${query}`);
  expect([status, body.message]).toEqual([
    400,
    expect.stringContaining(message),
  ]);
});
