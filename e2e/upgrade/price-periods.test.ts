import { readFileSync } from "node:fs";
import { migrate, withConnection } from "@piljido/database";
import { openScratchDatabase } from "@piljido/database/scratch";
import { pricePeriod } from "@piljido/domain";
import { expect, onTestFinished, test } from "vitest";

const STORED = new URL("stored-0.1.0.sql", import.meta.url);
const MIGRATIONS_OF_STORED = 13;

test.each(["2027-01-08", "2028-02-28", "2028-02-29", "2029-02-28"])(
  "stored zone prices whose year has moved on to %s name that year",
  async (end) => {
    const database = await openScratchDatabase();
    onTestFinished(() => database.drop());
    await withConnection(database.url, async (db) => {
      await migrate(db, MIGRATIONS_OF_STORED);
      await db.query(readFileSync(STORED, "utf8"));
      await db.query("UPDATE public.zone_market SET window_end = $1", [end]);
    });
    await withConnection(database.url, (db) => migrate(db));
    expect(
      await database.query(`SELECT DISTINCT figure -> 'period' AS period
        FROM zone_market, unnest(ARRAY[price, investment]) figure WHERE figure IS NOT NULL`),
    ).toEqual([{ period: pricePeriod(end) }]);
  },
);
