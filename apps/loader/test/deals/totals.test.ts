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
