import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { describeOnRealData, REAL_DATA, useDatabase } from "../harness.js";
import { read } from "./read.js";

const SAMPLES = join(REAL_DATA, "samples/deals");

describeOnRealData("the ministry's own deal files", () => {
  const database = useDatabase();

  test("three pulls of one month grow, cancel and withdraw under steady ids", async () => {
    const pull = async (suffix, asOf) => {
      await database.loadPaths(
        [join(SAMPLES, `api-rewrapped/AptTrade_11680_202506${suffix}.xml`)],
        { asOf, complete: true },
      );
      return database.query("SELECT id, is_canceled, confirmed_on FROM deal");
    };
    const first = await pull("_earlier_20250620", "2025-06-20");
    const second = await pull("_earlier_20250626", "2025-06-26");
    const third = await pull("", "2025-07-18");
    const counts = (deals) => [
      deals.length,
      deals.filter((deal) => deal.is_canceled).length,
    ];
    const notIn = (deals, others) =>
      deals.filter(({ id }) => !others.some((other) => other.id === id));

    expect([first, second, third].map(counts)).toEqual([
      [68, 2],
      [136, 5],
      [493, 46],
    ]);
    expect(notIn(first, second)).toEqual([]);
    expect(second.filter((deal) => deal.confirmed_on === "2025-06-26")).toEqual(
      notIn(second, first),
    );
    expect(third.filter((deal) => deal.confirmed_on === "2025-07-18")).toEqual(
      [],
    );
    const withdrawn = await database.query(
      "SELECT id FROM deal_source WHERE withdrawn_on IS NOT NULL",
    );
    expect(withdrawn).toHaveLength(1);
    expect(notIn(second, third)).toMatchObject(withdrawn);
  });

  test("each file gives its listed counts or is declined with the true cause", async () => {
    const listed = (await readFile(join(REAL_DATA, "MANIFEST.tsv"), "utf8"))
      .split("\n")
      .filter((line) => line.startsWith("samples/deals/"))
      .map((line) => line.split("\t"));
    const causes = [
      [/error_30/, /key is not registered/],
      [/xlsx-2017/, /ten-day date ranges/],
      [/_cut\.csv/, /no 번지 column/],
    ];
    expect(listed.length).toBeGreaterThan(0);

    const { files, rejections } = await database.loadPaths([SAMPLES]);
    expect(rejections).toMatchObject([
      {
        file: expect.stringContaining("NrgTrade_11140_202506"),
        cause: expect.stringContaining("misplaced comma"),
      },
    ]);
    for (const [name, rows, canceled] of listed) {
      const file = files.find(
        (report) => report.name === join(REAL_DATA, name),
      );
      const cause = causes.find(([pattern]) => pattern.test(name))?.[1];
      expect(file).toMatchObject(
        cause
          ? { outcome: "declined", cause: expect.stringMatching(cause) }
          : { outcome: "loaded", read: Number(rows) },
      );
      if (cause || file.rejected > 0) continue;
      const deals = await read(await readFile(file.name));
      expect(
        deals.filter((deal) => deal.is_canceled),
        name,
      ).toHaveLength(Number(canceled));
    }
  });
});
