import { pricePerPyeong } from "@piljido/domain";
import { createFormatter } from "./format";
import { i18n } from "./i18n";

const monthly = (priceWon, monthlyRentWon) => ({
  dealType: "monthly",
  priceWon,
  monthlyRentWon,
});

test.each([
  [
    "perPyeong",
    pricePerPyeong(330_580_000, 50),
    "2,185만/평",
    "₩21,850,000/pyeong",
  ],
  ["money", 1_250_000_000, "12억 5,000만", "₩1,250,000,000"],
  ["shortMoney", 1_250_000_000, "12.5억", "₩1.25B"],
  ["signedMoney", 300_000_000, "+3억", "+₩300,000,000"],
  ["signedMoney", -20_000_000, "-2,000만", "-₩20,000,000"],
  [
    "dealPrice",
    { dealType: "jeonse", priceWon: 4e8 },
    "전세 4억",
    "Jeonse ₩400,000,000",
  ],
  [
    "dealPrice",
    monthly(1e7, 650_000),
    "월세 1,000/65",
    "₩10,000,000 + ₩650,000/mo",
  ],
  [
    "dealPrice",
    monthly(1.5e8, 1.2e6),
    "월세 1억 5,000/120",
    "₩150,000,000 + ₩1,200,000/mo",
  ],
  ["shortDealPrice", monthly(0, 650_000), "월세 0/65", "₩0 + ₩650K/mo"],
  ["area", 42.5, "42.5㎡ (12.9평)", "42.5 m² (12.9 pyeong)"],
  ["date", "2026-08-22", "26.08.22", "Aug 22, 2026"],
  ["date", "1926-08-02", "1926.08.02", "Aug 2, 1926"],
  ["date", "2004-03", "2004.03", "Mar 2004"],
  ["date", "1988", "1988", "1988"],
  ["quarter", "2026-07-01", "2026년 3분기", "Q3 2026"],
  [
    "period",
    { from: "2025-09-03", to: "2026-08-22" },
    "2025.09~2026.08",
    "Sep 2025 – Aug 2026",
  ],
  ["period", { from: "2026-08-01", to: "2026-08-22" }, "2026.08", "Aug 2026"],
  ["duration", 13, "1년 1개월", "1 year 1 month"],
  ["duration", 24, "2년", "2 years"],
  ["ago", 59_000, "방금", "just now"],
  ["ago", 47 * 3_600_000, "1일 전", "1 day ago"],
  ["distance", 999.6, "1km", "1 km"],
  ["distance", 350.2, "350m", "350 m"],
  ["signedPercent", -0.04, "0%", "0%"],
  ["signedPercent", 4.24, "+4.2%", "+4.2%"],
  ["floor", -1, "지하 1층", "B1"],
])("%s of %j", (name, value, korean, english) => {
  expect(createFormatter("ko")[name](value)).toBe(korean);
  expect(createFormatter("en")[name](value)).toBe(english);
});

test("the chosen area unit leads", () => {
  const format = createFormatter("ko", "pyeong");
  expect([format.area(42.5), format.shortArea(42.5)]).toEqual([
    "12.9평 (42.5㎡)",
    "12.9평",
  ]);
});

test("a user's words stay as typed", () => {
  const name = "<b>$& {{name}} $t(common.back)";
  expect(i18n.t("saved.deleteNamed", { name })).toBe(`Delete ${name}`);
});
