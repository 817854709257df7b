import { fireEvent, screen } from "@testing-library/react-native";
import { pass, press, renderApp } from "../renderApp";
import { createStandIn, fixtures, pageOf } from "../standIn";
import { expectTexts } from "./helpers";

const { pnu, lotLabel } = fixtures.parcel;
const exit = {
  id: "1",
  pnu,
  lotLabel,
  district: "누리구",
  kind: "exit",
  propertyType: "commercial",
  landAreaM2: 390,
  purchaseDate: "2021-03-02",
  purchaseWon: 3e9,
  buildCostWon: 1e9,
  rebuild: { year: 2023, floorAreaM2: 500, wonPerM2: 2e6 },
  saleDate: "2026-05-04",
  saleYear: 2026,
  saleWon: 5e9,
  profitWon: 1e9,
  holdingMonths: 62,
};
const loss = {
  ...exit,
  id: "2",
  lotLabel: "가람동 40",
  kind: "loss",
  buildCostWon: 0,
  rebuild: null,
  saleDate: "2024-03-02",
  saleYear: 2024,
  saleWon: 2.7e9,
  profitWon: -3e8,
};
const years = [
  { year: 2026, exit: 1, loss: 0 },
  { year: 2024, exit: 0, loss: 1 },
];

const themeCases = ({ kind, year }) => ({
  ...pageOf(
    [exit, loss].filter(
      (each) =>
        each.kind === (kind ?? each.kind) &&
        each.saleYear === (year ?? each.saleYear),
    ),
  ),
  years,
});
const openThemes = () =>
  renderApp({ url: "app://themes", backend: createStandIn({ themeCases }) });

test("cases stand under their year of sale, with construction labelled as an estimate", async () => {
  await openThemes();
  expectTexts("Sold in 2026", "Sold in 2024", "₩25,420,000 → ₩42,380,000");
  const [first, second] = screen.getAllByTestId("case-row");
  expect(first).toHaveTextContent(
    /Held 5 years 2 months.*₩3,000,000,000Construction \(estimate\)₩1,000,000,000.*₩5,000,000,000Profit before tax \+25%\+₩1,000,000,000/,
  );
  expect(second).toHaveTextContent(/No rebuild found.*-10%-₩300,000,000/);
});

test("cases are narrowed by kind and year", async () => {
  await openThemes();
  await press("Loss 1", "radio");
  expect(screen.getByTestId("case-row")).toHaveTextContent(/가람동 40/);
  await press("2026", "radio");
  expectTexts("No cases here");
});

test("a case opens its parcel", async () => {
  await openThemes();
  await press(new RegExp(lotLabel));
  expect(screen.getByRole("heading", { name: lotLabel })).toBeOnTheScreen();
});

test("cases are narrowed to an area that is searched for, and exported", async () => {
  const { backend, saveFile } = await openThemes();
  const items = [
    { id: "road", title: "누리로" },
    { id: "district", title: "누리구", region: "11990" },
  ];
  backend.reply("search", { groups: [{ kind: "address", items }] });
  await press("All areas");
  fireEvent.changeText(screen.getByLabelText(/^City, district/), "누리");
  await pass(200);
  expect(screen.queryByText("누리로")).toBeNull();
  await press("누리구");
  await press("Export as CSV");
  expect(backend.callsTo("themeCases").at(-1).region).toBe("11990");
  const [name, text] = saveFile.mock.lastCall;
  expect(name).toMatch(/^누리구 Exit and loss cases /);
  expect(text).toContain(
    '"Loss","Commercial building",390,"2021-03-02",3000000000,,"2024-03-02",2700000000,-300000000',
  );
});
