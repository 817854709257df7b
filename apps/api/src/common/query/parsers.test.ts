import {
  cellBbox,
  cellsTouching,
  LIMITS,
  PROPERTY_TYPES,
} from "@piljido/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { decodeCursor, encodeCursor } from "../paging.js";
import { Refusal } from "./param.js";
import { parseBbox, parseDecimal, parseList, parsePolygon } from "./parsers.js";

fc.configureGlobal({ seed: 7 });

const ring = (vertices: number, radius: number) =>
  Array.from({ length: vertices }, (_, at) => {
    const angle = (2 * Math.PI * at) / vertices;
    return [127 + radius * Math.cos(angle), 37.5 + radius * Math.sin(angle)];
  });

test("any number reads back as it was written, and nothing else reads as one", () => {
  fc.assert(
    fc.property(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      (value) => parseDecimal(String(value)) === value,
    ),
  );
  for (const text of ["", " ", "0x10", "Infinity", "1,5", "1e"])
    expect(parseDecimal(text)).toBeNaN();
});

test("anywhere in Korea a cell is accepted from zoom 14 and refused before", () => {
  const between = (min: number, max: number) =>
    fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      between(124, 132),
      between(33, 39),
      fc.integer({ min: 0, max: 20 }),
      (lng, lat, zoom) => {
        const bbox = cellBbox(cellsTouching([lng, lat, lng, lat], zoom)[0]);
        expect(parseBbox(bbox.join(), LIMITS.bboxKm2)).toEqual(
          zoom >= 14 ? bbox : expect.any(Refusal),
        );
      },
    ),
  );
});

test("a ring of up to 200 vertices reads back", () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 200 }), (count) => {
      expect(parsePolygon(ring(count, 0.005).join(";"))).toEqual(
        ring(count, 0.005),
      );
    }),
  );
});

test.each([
  ["200 vertices", ring(201, 0.005).join(";")],
  ["4 km²", ring(8, 0.02).join(";")],
  ["cross itself", "127,37;127.002,37.002;127.002,37;127,37.001"],
  ["at least 3", "127,37;127.001,37"],
  ["in degrees", "37,127;37.001,127;37,127.001"],
])("a bad polygon's refusal says %s", (reason, text) => {
  expect(parsePolygon(text)).toEqual({
    reason: expect.stringContaining(reason),
  });
});

test("a list keeps each allowed item once and refuses any other", () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...PROPERTY_TYPES), { minLength: 1 }),
      (types) => {
        expect(parseList(types.join(", "), PROPERTY_TYPES)).toEqual([
          ...new Set(types),
        ]);
        expect(
          parseList(`${types.join()},castle`, PROPERTY_TYPES),
        ).toBeInstanceOf(Refusal);
      },
    ),
  );
});

test("a cursor gives its key back, and any other content is refused", () => {
  fc.assert(
    fc.property(
      fc.nat(1_000_000),
      fc.string(),
      fc.json(),
      (offset, id, json) => {
        expect(
          decodeCursor(encodeCursor([offset, id]), ["int", "text"]),
        ).toEqual([offset, id]);
        expect(() =>
          decodeCursor(Buffer.from(json).toString("base64url"), [
            "date",
            "text",
          ]),
        ).toThrow("cursor must be");
      },
    ),
  );
});
