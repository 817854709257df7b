import { afterEach, describe, expect, it, vi } from "vitest";
import { useDatabase } from "../harness.js";
import {
  attachedLots,
  cadastre,
  daysAgo,
  floors,
  lot,
  permits,
  panelIn,
  titles,
  useTable,
} from "./files.js";

const db = useDatabase();
const panel = panelIn(db);
afterEach(() => void vi.useRealTimers());

describe("floors", () => {
  it("go to their own title, lowest first", async () => {
    const files = {
      "03.txt": titles({}, { 0: "2", 28: 40 }),
      "04.txt": floors(
        { 18: 30, 26: "", 28: 9 },
        { 28: 60.1 },
        { 28: 40.2 },
        { 18: 10, 26: "주차장" },
        { 0: "2", 28: 40 },
      ),
    };
    await db.loadFiles(files);
    expect(
      (await panel()).buildings.map((building) => building.floors),
    ).toEqual([
      [
        { floor: -1, isRooftop: false, use: "주차장", areaM2: 100 },
        { floor: 1, isRooftop: false, use: "소매점", areaM2: 100.3 },
        { floor: 1, isRooftop: true, use: null, areaM2: 9 },
      ],
      [{ floor: 1, isRooftop: false, use: "소매점", areaM2: 40 }],
    ]);
    expect((await db.loadFiles(files)).changed).toBe(false);
  });

  it("reach a building from another source, and an older edition undoes nothing", async () => {
    const older = floors({}, { 20: 2 });
    await db.loadFiles({ "04.txt": older });
    await db.loadFiles({
      "a.csv": useTable("", {}),
      "04.txt": floors({ 26: "의원", 32: "20250101" }),
    });
    expect((await db.loadFiles({ "04.txt": older })).changed).toBe(false);
    expect((await panel()).buildings[0].floors).toMatchObject([
      { floor: 1, use: "의원" },
    ]);
  });
});

it("keeps each attached lot once", async () => {
  await db.loadFiles({ "05.txt": attachedLots({}, {}, { 26: "0001" }) });
  expect(await db.query("TABLE attached_lot")).toEqual([
    { pnu: lot(1), attached_pnu: lot(2) },
  ]);
});

describe("under construction", () => {
  const sites = async () =>
    (
      await db.query(
        "SELECT pnu FROM building WHERE under_construction ORDER BY 1",
      )
    ).map(({ pnu }) => pnu);

  it("needs a new building, a recent real start, no approval and no newer title", async () => {
    await db.loadFiles({
      ...cadastre(1, 8),
      "permits.txt": permits(
        { 2: "김철수 주택" },
        { main: 2, 19: "0200" },
        { main: 3, 37: "" },
        { main: 4, 37: daysAgo(1200) },
        { main: 5, 39: "9902" },
        { main: 6 },
        { main: 7, 37: "29990101" },
        { main: 8, 24: 50_000 },
      ),
      "03.txt": titles({}, { main: 6, 60: daysAgo(10) }),
    });
    expect(await sites()).toEqual([lot(1), lot(8)]);
    expect((await panel()).buildings).toMatchObject([
      { underConstruction: false },
      {
        underConstruction: true,
        constructionStartedOn: daysAgo(100),
        name: null,
      },
    ]);
    expect(await db.query("SELECT pnu, theme FROM theme_point")).toEqual([
      { pnu: lot(1), theme: "smallUnderConstruction" },
    ]);
  });

  it("ends with the approval, whichever edition is loaded last", async () => {
    for (const row of [{}, { 39: daysAgo(5), 40: daysAgo(4) }, {}])
      await db.loadFiles({ "permits.txt": permits(row) });
    expect(await sites()).toEqual([]);
  });

  it("lapses with time, at any load", async () => {
    await db.loadFiles({ ...cadastre(1), "permits.txt": permits({}) });
    vi.useFakeTimers({ toFake: ["Date"], now: new Date(daysAgo(-1000)) });
    await db.loadFiles(cadastre(1));
    expect(await sites()).toEqual([]);
    expect(await db.query("TABLE theme_point")).toEqual([]);
    expect(await db.query("SELECT under_construction FROM parcel")).toEqual([
      { under_construction: false },
    ]);
  });
});
