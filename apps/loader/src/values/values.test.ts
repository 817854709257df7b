import { addDays } from "@piljido/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { FileError } from "../errors.js";
import { parsePartialDate, readDate } from "./dates.js";
import { outlineValue } from "./geometry.js";
import { readInteger, readNumber, readPositive } from "./numbers.js";
import { readPnu } from "./text.js";

fc.configureGlobal({ seed: 20270107, numRuns: 200 });

describe("numbers", () => {
  it("read the same however they are grouped or padded", () => {
    fc.assert(
      fc.property(
        fc.nat(2_000_000_000),
        fc.constantFrom(",", " ", "\u00a0", "'", ""),
        (hundredths, separator) => {
          const written = (hundredths / 100)
            .toLocaleString("en-US", { minimumFractionDigits: 2 })
            .replaceAll(",", separator);
          expect(readNumber(`   ${written} `, "area")).toBe(hundredths / 100);
        },
      ),
    );
  });

  it("are unknown when blank, and areas when zero too", () => {
    expect([
      readNumber(" ", "x"),
      readNumber("-", "x"),
      readPositive("0", "x"),
      readNumber(".49", "x"),
    ]).toEqual([null, null, null, 0.49]);
  });

  it("are never guessed", () => {
    expect(() => readNumber("42,60", "area")).toThrow(FileError);
    expect(() => readInteger("26.000", "price")).toThrow("point for thousands");
    expect(() => readNumber("0x1F", "price")).toThrow("is not a number");
    expect(() => readPnu("1.11701E+18")).toThrow("spreadsheet");
  });
});

describe("dates", () => {
  it("read the same in every Korean spelling", () => {
    fc.assert(
      fc.property(fc.nat(20_000), (days) => {
        const date = addDays("1975-01-01", days);
        const [year, month, day] = date.split("-");
        const spellings = [
          `${year}${month}${day}`,
          `${year}. ${+month}. ${+day}.`,
          `’${year.slice(2)}.${month}.${day}.`,
          `${year}년 ${+month}월 ${+day}일`,
          `${year}/${+month}/${+day}`,
          `${date} 19:36:22.08`,
        ];
        for (const spelling of spellings)
          expect(readDate(spelling, "date")).toBe(date);
      }),
    );
  });

  it("are never guessed", () => {
    expect(() => readDate("01/02/2024", "date")).toThrow(
      "day or its month first",
    );
    expect(() => readDate("20230229", "date")).toThrow("is not a date");
  });

  it.each([
    ["1983", "1983"],
    ["199810  ", "1998-10"],
    ["19831100", "1983-11"],
    ["19860229", "1986-02"],
    ["19850000", "1985"],
    ["1997111", "1997"],
    ["1995 530", "1995-05-30"],
    ["09980207", null],
    ["9902", null],
    ["", null],
  ])("keep the sound part of a register's %j", (written, kept) => {
    expect(parsePartialDate(written)).toBe(kept);
  });
});

it("rejects an outline whose coordinates belong to another system", () => {
  const ring = [
    [202500, 445800],
    [202510, 445800],
    [202510, 445810],
    [202500, 445800],
  ];
  expect(() =>
    outlineValue({ type: "Polygon", coordinates: [ring] }, 4326),
  ).toThrow("outside Korea");
});

it("reads a number with its unit, and doubts one with an exponent", () => {
  expect(
    ["59.7㎡", "49.8 %", "NaN"].map((cell) => readNumber(cell, "area")),
  ).toEqual([59.7, 49.8, null]);
  expect(() => readNumber("1.63E+07", "price")).toThrow(
    "rounded by a spreadsheet",
  );
});
