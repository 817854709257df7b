import { parse } from "papaparse";
import { BackendError } from "../../src/api/backend";
import { press } from "../renderApp";
import { dealWith, expectTexts, openPanel } from "./helpers";

async function exportWith(deals) {
  const app = await openPanel({}, { deals });
  await press("Export as CSV");
  return app;
}

const firstOf = (total) => ({ items: [dealWith()], total, nextCursor: "next" });

test("an export holds every page, with prices apart from deposits", async () => {
  const lease = dealWith({
    dealType: "jeonse",
    priceWon: 2e8,
    status: "canceled",
    buildingName: "=1+1",
  });
  const { saveFile } = await exportWith(({ cursor }) =>
    cursor ? { items: [lease], total: 2, nextCursor: null } : firstOf(2),
  );
  const [name, text] = saveFile.mock.lastCall;
  expect(name).toMatch(/^Deals at 가람동 12-3 \d{4}-\d\d-\d\d\.csv$/);
  expect(
    parse(text, { header: true, skipEmptyLines: true }).data,
  ).toMatchObject([
    {
      "Contract date": "2026-08-22",
      Lot: "12-3\t",
      PNU: "1199010100100120003\t",
      "Sale price (won)": "330580000",
      "Per pyeong of exclusive area (won)": "21850000",
      "Land share (m²)": "",
      Canceled: "",
    },
    {
      Building: "'=1+1",
      "Sale price (won)": "",
      "Deposit (won)": "200000000",
      Canceled: "Y",
    },
  ]);
});

test("a list past the limit is refused after one request", async () => {
  const { saveFile, backend } = await exportWith(firstOf(30_001));
  expectTexts(/^Up to 30,000 deals/);
  expect(backend.callsTo("deals")).toHaveLength(1);
  expect(saveFile).not.toHaveBeenCalled();
});

test("a page that fails leaves no partial file", async () => {
  const { saveFile } = await exportWith(({ cursor }) => {
    if (cursor) throw new BackendError("unreachable", "Set to fail");
    return firstOf(2);
  });
  expectTexts(/^Exporting needs a connection/);
  expect(saveFile).not.toHaveBeenCalled();
});
