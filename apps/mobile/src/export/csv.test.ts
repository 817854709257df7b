import fc from "fast-check";
import { parse } from "papaparse";
import { csvLines, toCsv } from "./csv";

fc.configureGlobal({ seed: 2027 });

/** The cells as a spreadsheet finds them. */
const cellsOf = (table) =>
  parse(csvLines(table).slice(0, -2), { delimiter: ",", newline: "\r\n" }).data;
const cellOf = (cell) => cellsOf([[cell, "end"]])[0][0];

const awkwardText = fc.string({
  unit: fc.constantFrom(...'=+-@＝",;\t\r\n 가똠a17'),
});

test("a file has a byte order mark, CRLF line ends, bare numbers and empty unknowns", async () => {
  expect(
    await toCsv([
      ["동", "금액", "층"],
      ['가람 "1"동', -1250000000, null],
    ]),
  ).toBe('\uFEFF"동","금액","층"\r\n"가람 ""1""동",-1250000000,\r\n');
});

test("a long table keeps each row once, in order", async () => {
  jest.useRealTimers();
  const numbers = [...Array(1001).keys()];
  expect(await toCsv(numbers.map((number) => [number]))).toBe(
    `\uFEFF${numbers.join("\r\n")}\r\n`,
  );
});

test("any text stays whole and in its own cell", () => {
  const row = fc.tuple(awkwardText, awkwardText, awkwardText);
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), (table) => {
      const cells = cellsOf(table);
      expect(cells.map((each) => each.length)).toEqual(table.map(() => 3));
      table
        .flat()
        .forEach((text, index) =>
          expect([text, `'${text}`, `${text}\t`, `'${text}\t`]).toContain(
            cells.flat()[index],
          ),
        );
    }),
  );
});

test("no text starts a formula", () => {
  fc.assert(
    fc.property(
      awkwardText,
      (text) => !/^[=+\-@＝]/.test(cellOf(text).trimStart()),
    ),
    { numRuns: 1000 },
  );
  expect(cellOf("=SUM(A1)\n2")).toBe("'=SUM(A1)\n2");
});

test("every lot and PNU is kept as text", () => {
  const code = fc.stringMatching(/^([1-9]\d{0,3}(-[1-9]\d{0,3})?|\d{19})$/);
  fc.assert(fc.property(code, (text) => cellOf(text) === `${text}\t`));
});

test.each(["2026-03", "1E5", "3월 1일", "MAR-1", "007"])(
  "%s is kept as text",
  (text) => expect(cellOf(text)).toBe(`${text}\t`),
);

test.each(["2026-08-22", "가람동 12-3", "101동", "7**", "산12"])(
  "%s is left as it is",
  (text) => expect(cellOf(text)).toBe(text),
);
