import { withConnection } from "@piljido/database";
import { expect, test } from "vitest";
import { intoJobs } from "../../src/pipeline/jobs.js";
import { unloaded } from "../../src/pipeline/report.js";
import { createStaging, joinShares } from "../../src/pipeline/staging.js";
import { useDatabase } from "../harness.js";

const database = useDatabase();

test("only a shapefile that would hold the others up is shared", () => {
  const shapes = (megabytes) => ({
    size: megabytes * 2 ** 20,
    dbf: { size: 0 },
  });
  const sharesOf = (...files) =>
    intoJobs(files, 4).map((job) =>
      job
        .map(({ fileId, file }) => `${fileId}${file.share?.index ?? ""}`)
        .join(),
    );
  expect(sharesOf(shapes(1), shapes(400), shapes(1))).toEqual([
    "10",
    "11",
    "12",
    "13",
    "0,2",
  ]);
  expect(sharesOf(...Array(16).fill(shapes(100)))).toHaveLength(16);
  expect(sharesOf({ size: 1e9 })).toEqual(["0"]);
});

test("a shared file is kept whole or not at all", () =>
  withConnection(database.url(), async (db) => {
    await createStaging(db);
    await db.query(
      "INSERT INTO staging.parcel_outline (file_id) VALUES (0), (1); INSERT INTO staging.rejection (file_id) VALUES (1)",
    );
    const share = (read, dataDate) => ({
      outcome: "loaded",
      read,
      kept: read,
      dataDate,
    });
    const failure = unloaded("b.shp", "declined", "the file is cut off");
    expect(
      await joinShares(db, [
        [share(1, null), share(2, "2025-01-02"), share(4, "2025-01-01")],
        [share(1, null), failure],
      ]),
    ).toEqual([share(7, "2025-01-02"), failure]);
    const { rows } = await db.query(
      "SELECT file_id FROM staging.parcel_outline UNION SELECT file_id FROM staging.rejection",
    );
    expect(rows).toEqual([{ file_id: 0 }]);
  }));
