import { afterAll, beforeAll, expect, it } from "vitest";
import { startTestApi } from "./harness.js";

const themeCase = (id, pnu, kind, sale_date) => ({
  id,
  pnu,
  kind,
  sale_date,
  property_type: "commercial",
  land_area_m2: 200,
  purchase_date: "2016-03-20",
  purchase_won: 2e9,
  build_cost_won: 0,
  sale_won: kind === "exit" ? 3e9 : 1.5e9,
  profit_won: kind === "exit" ? 1e9 : -5e8,
});

let api;
beforeAll(async () => {
  api = await startTestApi();
  await api.insert(
    "theme_case",
    themeCase("a", "1199010100107010002", "exit", "2021-05-19"),
    themeCase("b", "1199010100107020000", "loss", "2023-02-01"),
    themeCase("c", "1199010200100030000", "exit", "2023-08-01"),
  );
  await api.query(
    "INSERT INTO theme_case_year SELECT extract(year FROM sale_date), kind, count(*) FROM theme_case GROUP BY 1, 2",
  );
});
afterAll(() => api?.close());

const idsOf = ({ body }) => [body.total, ...body.items.map(({ id }) => id)];

it("pages through cases, latest sale first, with the counts of each year", async () => {
  const first = await api.get("/themes/cases?limit=2");
  const second = await api.get(
    `/themes/cases?limit=2&cursor=${first.body.nextCursor}`,
  );
  expect(idsOf(first)).toEqual([3, "c", "b"]);
  expect(first.body.years).toEqual([
    { year: 2023, exit: 1, loss: 1 },
    { year: 2021, exit: 1, loss: 0 },
  ]);
  expect(second.body).toMatchObject({
    nextCursor: null,
    items: [
      { lotLabel: "701-2", saleYear: 2021, holdingMonths: 61, profitWon: 1e9 },
    ],
  });
});

it("narrows by a region of any size", async () => {
  const inRegion = (region) => api.get(`/themes/cases?region=${region}`);
  expect(idsOf(await inRegion("11990"))).toEqual([3, "c", "b", "a"]);
  expect(idsOf(await inRegion("1199010200"))).toEqual([1, "c"]);
  expect(idsOf(await inRegion("41"))).toEqual([0]);
  expect((await inRegion("1")).status).toBe(400);
});

it("narrows by kind, year and dong", async () => {
  expect(idsOf(await api.get("/themes/cases?kind=exit"))).toEqual([
    2,
    "c",
    "a",
  ]);
  expect(idsOf(await api.get("/themes/cases?kind=loss&year=2023"))).toEqual([
    1,
    "b",
  ]);
  expect(idsOf(await api.get("/themes/cases?dong=1199010100"))).toEqual([
    2,
    "b",
    "a",
  ]);
  expect((await api.get("/themes/cases?kind=win")).status).toBe(400);
});
