import { act, screen } from "@testing-library/react-native";
import { typedNumber } from "../../src/utils/typedNumber";
import { updateSettings } from "../../src/stores/settings";
import { pass, renderApp } from "../renderApp";
import { fixtures, pageOf } from "../standIn";
import {
  backendOf,
  bareZone,
  estimate,
  expectTexts,
  fullZone,
  type,
} from "./zones";

function open(zone, parcel?, today = "2026-09-01") {
  jest.setSystemTime(new Date(`${today}T03:00:00Z`));
  return renderApp({
    url: `app://zone/${zone.id}/calculator${parcel ? `?pnu=${parcel.pnu}` : ""}`,
    backend: backendOf([zone], { parcel, zoneEstimates: pageOf([estimate]) }),
  });
}
const approvedOn = (approvalDate) => ({
  ...fixtures.parcel,
  buildings: [{ approvalDate, underConstruction: false }],
});

test("a purchase is worked out from amounts in 만원", async () => {
  await open(bareZone);
  act(() => updateSettings({ language: "ko" }));
  await pass();
  await type("매매가", "60,000");
  await type("감정평가액", "30000");
  await type("비례율", "110");
  await type("조합원 분양가", "80000");
  await type("승계할 보증금·대출", "15000");
  expectTexts(
    "3억 3,000만",
    "2억 7,000만",
    "4억 7,000만",
    "4억 5,000만",
    "10억 7,000만",
  );
  await type("조합원 분양가", "30000");
  expectTexts("3,000만 환급");
});

test("a zone starts from its typical price, and works out nothing from a blank", async () => {
  await open(fullZone);
  expectTexts(
    /^₩520,000,000 · This zone's typical price · Villa · Median of 14/,
    "Assumed, as none is published",
  );
  expect(screen.getAllByText("Needs more figures")).toHaveLength(5);
});

test("a parcel starts from its latest standing sale and that home's estimate", async () => {
  await open(fullZone, fixtures.parcel);
  expectTexts(
    /^₩330,580,000 · This lot's sale on Aug 22, 2026/,
    /^₩240,000,000 · Reference estimate.* ₩193M – ₩299M$/,
    "₩90,580,000",
  );
});

test("an old sale is no starting price", async () => {
  await open(fullZone, fixtures.parcel, "2028-01-01");
  expectTexts(
    "Enter the asking price.",
    /^₩250,000,000 · Reference estimate.*one typical unit/,
  );
});

test("without an estimate, an approved project's appraisal is to be asked for", async () => {
  const stageDates = [{ stage: "implementationApproved", date: "2021-02-26" }];
  await open({ ...fullZone, stageDates, entitlement: null }, fixtures.parcel);
  expect(screen.getByLabelText("Appraisal")).toHaveDisplayValue("");
  expectTexts(/^Appraised as of Feb 26, 2021/);
});

test("it warns of a suspended project, and of a tenant in a permit area", async () => {
  await open({ ...fullZone, status: "suspended", permitArea: true });
  expect(screen.queryByText(/rule out taking over/)).toBeNull();
  await type("Deposit or loan taken over", "100");
  expectTexts(/not under way/, /rule out taking over/);
});

test("a wrong figure is explained, and gives no result", async () => {
  await open(fullZone, fixtures.parcel);
  await type("Deposit or loan taken over", "400");
  await type("Proportional rate", "1,5");
  expectTexts(
    "Must not be more than the purchase price",
    "Enter a number from 0 to 500",
  );
  expect(screen.getAllByText("Needs more figures")).toHaveLength(7);
});

test("it warns of a late building and of a restricted transfer", async () => {
  await open(
    {
      ...fullZone,
      rightsCutoffDate: "2020-09-21",
      transferMayBeRestricted: true,
    },
    approvedOn("2021-02-01"),
  );
  expectTexts(
    /may be newer than the rights cut-off/,
    "Approved Feb 1, 2021 · Cut-off Sep 21, 2020",
    "Membership transfer may be restricted",
  );
});

test("an old building gets no all-clear", async () => {
  await open(fullZone, approvedOn("1994"));
  expectTexts(
    "Check the rights cut-off date",
    /Approved 1994 · Cut-off not disclosed; normally Jun 15, 2021/,
    /Confirm it with the association/,
  );
});

test.each([
  [" ", null],
  ["1,200.5", 1200.5],
  ["１２００", 1200],
  ["12.", 12],
  [".5", 0.5],
  [".", NaN],
  ["1,5", NaN],
  ["-3", NaN],
  ["1e3", NaN],
  ["0x10", NaN],
  ["6억", NaN],
])("%j is read as %s", (text, value) => expect(typedNumber(text)).toBe(value));
