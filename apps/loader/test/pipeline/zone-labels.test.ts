import { expect, it } from "vitest";
import { useDatabase } from "../harness.js";
import {
  block,
  CODES,
  outlines,
  parcels,
  progress,
  villaSales,
} from "../zones/files.js";

const database = useDatabase();
const labels = async () =>
  (
    await database.query(
      "SELECT feature::json FROM marker WHERE is_sales_only ORDER BY pnu",
    )
  ).map(({ feature }) => feature.properties.zoneId);

it("relabels markers when a zone arrives after its deals, and when it shrinks", async () => {
  await database.loadFiles({
    ...CODES,
    ...parcels(12),
    "sales.csv": villaSales([{ main: 1 }, { main: 10 }, { main: 12 }]),
  });
  expect(await labels()).toEqual([null, null, null]);

  await database.loadFiles(
    { "progress.csv": progress({}), ...outlines({}) },
    { asOf: "2026-01-01" },
  );
  const [{ id }] = await database.query("SELECT id FROM zone");
  expect(await labels()).toEqual([id, id, null]);

  await database.loadFiles(
    outlines({
      rings: block(1, 9),
      DGM_AR: 882,
      NTFC_SN: "11000NTC202605030001",
    }),
  );
  expect(await labels()).toEqual([id, null, null]);
});
