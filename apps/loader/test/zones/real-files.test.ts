import { expect, it } from "vitest";
import { auditZones } from "../../src/zones/audit.js";
import { withConnection } from "@piljido/database";
import { describeOnRealData, REAL_DATA, useDatabase } from "../harness.js";

describeOnRealData("the real zone files", () => {
  const db = useDatabase();

  it("account for every project row, even with no other file loaded", async () => {
    await db.loadPaths([`${REAL_DATA}/seoul/zones`]);
    const [, { rows }] = await withConnection(db.url(), auditZones);
    const seoul = rows.findLast(({ source }) => source === "seoul-progress");
    expect(seoul).toMatchObject({ rows: 472, joined: 472, zones: 472 });
    expect(seoul["with outline"]).toBeGreaterThanOrEqual(320);
    expect(
      rows.find(({ source }) => source === "gyeonggi-progress"),
    ).toMatchObject({ rows: 533, joined: 485, "other kinds": 48 });
  }, 180_000);
});
