import fc from "fast-check";
import { expect, test } from "vitest";
import { useDatabase } from "../harness.js";
import { cadastre, CODES, download, pnuOf } from "./files.js";

const database = useDatabase();
const PLACES = { codes: CODES, lots: cadastre([pnuOf(1), pnuOf(2)]) };
const pull = (deals, day, files = {}) =>
  database.loadFiles(
    { ...files, deals: download(deals, { from: "2023-01-01" }) },
    { asOf: `2025-07-0${day}`, complete: true },
  );

const totals = () =>
  Promise.all(
    ["dong_summary", "marker_summary", "marker"].map((table) =>
      database.query(`SELECT t::text FROM ${table} t ORDER BY 1`),
    ),
  );

test("totals that loads keep up equal those of one load of the same deals", async () => {
  const fates = fc.array(
    fc.record({
      lot: fc.constantFrom(1, 2, 3),
      date: fc.constantFrom("2023-12-31", "2024-01-01", "2025-01-05"),
      fate: fc.constantFrom("stays", "comes", "goes", "isCanceled"),
    }),
    { minLength: 4, maxLength: 8 },
  );
  const steady = Array.from({ length: 40 }, (_, price) =>
    ["2023-12-01", "2024-01-02", "2025-01-01"].map((date) => ({
      lot: 4,
      date,
      price: price + 1,
    })),
  ).flat();
  const property = fc.asyncProperty(fates, async (drawn) => {
    const deals = [
      ...drawn.map((deal, at) => ({ ...deal, price: at + 1 })),
      ...steady,
    ];
    const before = deals.filter(({ fate }) => fate !== "comes");
    const after = deals
      .filter(({ fate }) => fate !== "goes")
      .map((deal) => ({ ...deal, canceled: deal.fate === "isCanceled" }));

    await database.empty();
    await pull(before, 1, PLACES);
    await pull(after, 2);
    const keptUp = await totals();
    await database.empty();
    await pull(after, 2, PLACES);
    expect(keptUp).toEqual(await totals());
  });
  await fc.assert(property, { seed: 7, numRuns: 4, endOnFailure: true });
});

test("a dong is partly loaded from the deal that leaves under 80% of its sold lots with a parcel", async () => {
  const lots = (count) => Array.from({ length: count }, (_, at) => at + 1);
  const sold = (count) => lots(count).map((lot) => ({ lot }));
  const verdict = () =>
    database.query(
      "SELECT (SELECT spare_deals FROM well_loaded_dong) AS spare, EXISTS (TABLE partly_loaded_dong) AS partly",
    );
  const parcels = (count) => ({
    lots: cadastre(lots(count).map((lot) => pnuOf(lot))),
  });
  await pull(sold(20), 1, { codes: CODES, ...parcels(20) });
  expect(await verdict()).toEqual([{ spare: 4, partly: false }]);
  await pull(sold(24), 2);
  expect(await verdict()).toEqual([{ spare: 0, partly: false }]);
  await pull(sold(25), 3);
  expect(await verdict()).toEqual([{ spare: null, partly: false }]);
  await pull(sold(26), 4);
  expect(await verdict()).toEqual([{ spare: null, partly: true }]);
  await pull(sold(26), 5, parcels(26));
  expect(await verdict()).toEqual([{ spare: 5, partly: false }]);
});

test("a lot's names and their weight follow its deals", async () => {
  const named = (...names) =>
    names.map((name, at) => ({ lot: 1, name, price: at + 1 }));
  const entries = () =>
    database.query(
      "SELECT title, rank FROM search_entry WHERE kind = 'building' ORDER BY 1",
    );
  const [a, b] = ["가람", "나루"];
  const seen = [];
  for (const [day, names] of [
    [a, a],
    [a, a, a],
    [a, a, a, a],
    [a, a, a, a, b],
    [a, a, a],
    [a, a],
  ].entries()) {
    await pull(named(...names), day + 1, day === 0 ? PLACES : {});
    seen.push(await entries());
  }
  const [light, heavy] = [
    { title: a, rank: -638 },
    { title: a, rank: -1278 },
  ];
  expect(seen).toEqual([
    [light],
    [heavy],
    [heavy],
    [heavy, { ...heavy, title: b }],
    [heavy],
    [light],
  ]);
});

test("a load large enough to read ahead does so without fault", async () => {
  const deals = Array.from({ length: 300 }, (_, at) => ({
    lot: 1,
    price: at + 1,
  }));
  await pull(deals.slice(0, 1), 1, PLACES);
  expect((await pull(deals, 2)).warnings).toEqual([]);
  expect(await database.query("SELECT deals FROM dong_tally")).toEqual([
    { deals: 300 },
  ]);
});

test("a busy lot's stored totals follow its deals, and go once it has few", async () => {
  const deals = Array.from({ length: 3001 }, (_, at) => ({
    lot: 1,
    price: at + 1,
  }));
  const stored = () =>
    database.query("SELECT totals #> '{counts,total}' AS deals FROM busy_lot");
  await pull(deals.slice(1), 1, PLACES);
  expect(await stored()).toEqual([{ deals: 3000 }]);
  await pull(deals, 2);
  expect(await stored()).toEqual([{ deals: 3001 }]);
  await pull(deals.slice(2), 3);
  expect(await stored()).toEqual([]);
});
