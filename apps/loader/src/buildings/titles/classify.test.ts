import { expect, it } from "vitest";
import { oldAfterYears, useClassOf } from "./classify.js";

it.each([
  ["01003", "21", 20],
  ["01000", undefined, 20],
  ["02000", "21", 30],
  ["02000", "11", 20],
  ["04000", "31", 30],
  ["14000", "42", 30],
  [undefined, "51", 20],
  [undefined, "21", null],
  ["04000", undefined, null],
])("use %s in structure %s is old after %s years", (use, structure, years) => {
  expect(oldAfterYears(use, structure)).toBe(years);
});

it.each([
  ["01003", "house"],
  ["Z3000", "retail"],
  ["18000", "industrial"],
  ["10000", "civic"],
  ["21000", "other"],
  [undefined, null],
])("use %s is of the class %s", (use, useClass) => {
  expect(useClassOf(use)).toBe(useClass);
});
