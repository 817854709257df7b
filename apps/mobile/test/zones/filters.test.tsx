import { screen } from "@testing-library/react-native";
import fc from "fast-check";
import { draftOf, readDraft } from "../../src/screens/Filters/draft";
import { filtersSchema } from "../../src/storage/schemas";
import { useFilters } from "../../src/stores/filters";
import { usePresets } from "../../src/stores/presets";
import { pass, press, renderApp } from "../renderApp";
import { pageOf } from "../standIn";
import { backendOf, expectTexts, type } from "./zones";

const zones = ({ stages }) => ({ ...pageOf([]), total: stages ? 1 : 1234 });
const open = (backend = backendOf([], { zones })) =>
  renderApp({ url: "app://filters", backend });
const active = () => useFilters.getState().filters;

test("the count follows the form, and nothing is active before Apply", async () => {
  await open();
  expectTexts("1,234 zones match");
  for (const choice of [
    "Designated",
    "Moa Town",
    "Suspended",
    "누리건설",
    "Villa",
    "Jeonse",
  ])
    await press(choice, "checkbox");
  await type("Households, min", "1,000");
  await type("Member sale units, max", "0");
  await type("From year", "2020");
  expectTexts("1 zone matches");
  expect(active()).toEqual({});

  await press("Apply");
  expect(active()).toStrictEqual({
    projectTypes: ["moaTown"],
    stages: ["designated"],
    statuses: ["suspended"],
    contractors: ["누리건설"],
    types: ["villa"],
    dealTypes: ["sale", "jeonse"],
    householdsMin: 1000,
    memberUnitsMax: 0,
    from: 2020,
  });
  expect(screen.queryByText("Save as preset")).toBeNull();

  await press(/^Filters/);
  await press("Reset");
  await press("Apply");
  expect(active()).toStrictEqual({});
});

test("a bad range is explained, and cannot be applied or saved", async () => {
  await open();
  await type("Households, min", "900");
  await type("Households, max", "500");
  await type("General sale units, min", "1.5");
  await type("To year", "26");
  expectTexts(
    "Must not be below the minimum",
    "Enter a whole number up to 100,000",
    /four-digit year/,
    "Households, max: Must not be below the minimum",
  );
  for (const name of ["Apply", "Save as preset"])
    expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("a preset needs a name, and fills the form again", async () => {
  await open();
  await press("Candidate", "checkbox");
  await press("Save as preset");
  await press("Save");
  expectTexts("Enter a name");
  await type("Name", "Early stage");
  await press("Save");
  expect(usePresets.getState().items).toMatchObject([
    { name: "Early stage", criteria: { stages: ["candidate"] } },
  ]);
  await press("Reset");
  await press("Early stage");
  expect(screen.getByRole("checkbox", { name: "Candidate" })).toBeChecked();
});

test("going back asks before it loses what was typed", async () => {
  await open();
  await type("Households, min", "300");
  await press("Back");
  await press("Keep editing");
  expect(screen.getByDisplayValue("300")).toBeOnTheScreen();
  await press("Back");
  await press("Discard");
  expect(screen.queryByText("Save as preset")).toBeNull();
  expect(active()).toEqual({});
});

test("offline, the count is unknown and Apply still works", async () => {
  const backend = backendOf([]);
  backend.fail();
  await open(backend);
  await press("Designated", "checkbox");
  await pass(500);
  expectTexts(/Cannot count the matches/);
  await press("Apply");
  expect(active()).toEqual({ stages: ["designated"] });
});

test("whatever is typed, the filters can be stored and come back the same", () => {
  const text = fc.oneof(
    fc.string(),
    fc.integer({ min: -5, max: 3000 }).map(String),
  );
  fc.assert(
    fc.property(
      fc.record({
        householdsMin: text,
        householdsMax: text,
        from: text,
        to: text,
      }),
      (draft) => {
        const { filters } = readDraft(draft, 2027);
        expect(
          readDraft(draftOf(filtersSchema.parse(filters)), 2027).filters,
        ).toEqual(filters);
      },
    ),
    { seed: 4 },
  );
});
