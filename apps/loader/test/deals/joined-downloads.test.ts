import { expect, test } from "vitest";
import { useDatabase } from "../harness.js";
import { CODES, downloadText } from "./files.js";
import { read } from "./read.js";

const database = useDatabase();
const month = (name, search = {}) =>
  downloadText([{ date: `${name}-10` }], {
    from: `${name}-01`,
    to: `${name}-28`,
    ...search,
  });

test("joined downloads load whole, and withdraw nothing from the gap between them", async () => {
  await database.loadFiles([CODES, month("2025-02")], { asOf: "2025-07-01" });
  const { files } = await database.loadFiles(
    [month("2025-01") + month("2025-03")],
    { complete: true },
  );
  expect(files).toMatchObject([{ read: 2, kept: 2 }]);
  expect(await database.query("SELECT FROM deal")).toHaveLength(3);
});

test.each([
  ["would double deals", month("2025-01") + month("2025-01")],
  [
    "with other columns",
    month("2025-01") + month("2025-02", { kind: "OffiTrade" }),
  ],
  [
    "different property types",
    month("2025-01") + month("2025-02").replace("아파트(", "오피스텔("),
  ],
])("joined downloads are declined: %s", async (cause, text) => {
  await expect(read(text)).rejects.toThrow(cause);
});
