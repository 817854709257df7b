import fc from "fast-check";
import { expect, test } from "vitest";
import { splitName } from "./codes.js";
import { successionsOf } from "./succession.js";

const live = (code, name, formerCode = null) => ({
  code,
  ...splitName(code, name),
  formerCode,
  isAbolished: false,
  isListed: true,
});
const gone = (...parts) => ({ ...live(...parts), isAbolished: true });
const successors = (...regions) =>
  Object.fromEntries(
    successionsOf(regions).map(({ oldCode, heirs, isWhole }) => [
      oldCode,
      isWhole ? heirs[0] : heirs,
    ]),
  );

test("a city that changed back and forth ends at today's code", () => {
  expect(
    successors(
      gone("4119519900", "경기도 부천시 원미구 밤골동", "4119019900"),
      gone("4119019900", "경기도 부천시 밤골동", "4119519900"),
      live("4119219900", "경기도 부천시 원미구 밤골동"),
    ),
  ).toEqual({ 4119519900: "4119219900", 4119019900: "4119219900" });
});

test("namesakes in two districts keep apart, even while the code table still calls them live", () => {
  expect(
    successors(
      live("2814019900", "인천광역시 동구 밤골동"),
      live("2826019900", "인천광역시 서구 밤골동"),
      live("2812519900", "인천광역시 제물포구 밤골동"),
      live("2829019900", "인천광역시 검단구 밤골동"),
      live("2911019900", "광주광역시 동구 밤골동"),
      live("4611019900", "전라남도 목포시 밤골동"),
      live("1298019900", "전남광주통합특별시 동구 밤골동"),
      live("1299019900", "전남광주통합특별시 목포시 밤골동"),
    ),
  ).toEqual({
    2814019900: "2812519900",
    2826019900: "2829019900",
    2911019900: "1298019900",
    4611019900: "1299019900",
  });
});

test("a dong that went into one of another name has no successor, since its lots were renumbered", () => {
  expect(
    successors(
      gone("4199010100", "경기도 솔뫼시 밤골동"),
      live("4199010200", "경기도 솔뫼시 새빛동", "4199010100"),
    ),
  ).toEqual({});
});

test("a 리 follows its 면 into an 읍, and then its renaming", () => {
  expect(
    successors(
      gone("4199031021", "경기도 들녘군 솔면 밤골리"),
      gone("4199025021", "경기도 들녘군 솔읍 밤골리"),
      live("4199025022", "경기도 들녘군 솔읍 새빛리", "4199025021"),
    ),
  ).toEqual({ 4199031021: "4199025022", 4199025021: "4199025022" });
});

test("an heir that only a parcel file names may be just a part", () => {
  expect(
    successors(live("4159019900", "경기도 화성시 밤골동"), {
      ...live("4159719900", "경기도 화성시 동탄구 밤골동"),
      isListed: false,
    }),
  ).toEqual({ 4159019900: ["4159719900"] });
});

test("any tangle of links leads from abolished codes to live ones, in any order", () => {
  const codeAt = (at) => `4199${at}10100`;
  const link = fc.record({
    former: fc.nat(7),
    name: fc.constantFrom("밤골동", "새빛동"),
    isAbolished: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(link, { maxLength: 8 }), (links) => {
      const regions = links.map(({ former, name, isAbolished }, at) => ({
        ...live(codeAt(at), `경기도 솔뫼시 ${name}`, codeAt(former)),
        isAbolished,
      }));
      const regionOf = (code) => regions.find((region) => region.code === code);
      const successions = successionsOf(regions);
      expect(successionsOf([...regions].reverse())).toEqual(successions);
      for (const { oldCode, heirs } of successions) {
        expect(regionOf(oldCode).isAbolished).toBe(true);
        for (const heir of heirs)
          expect(regionOf(heir)).toMatchObject({
            isAbolished: false,
            placeName: regionOf(oldCode).placeName,
          });
      }
    }),
    { seed: 20270107, numRuns: 300 },
  );
});

test("a dong that changed wards moves, and one that both wards share stays", () => {
  expect(
    successors(
      gone("4812112800", "경상남도 창원시 의창구 밤골동"),
      live("4812319900", "경상남도 창원시 성산구 밤골동"),
      live("4812519900", "경상남도 창원시 마산합포구 밤골동"),
      live("4812119800", "경상남도 창원시 의창구 솔재동"),
      live("4812319800", "경상남도 창원시 성산구 솔재동"),
      gone("4371099021", "충청북도 청원군 가람면 밤골리"),
      live("4311499021", "충청북도 청주시 청원구 가람면 밤골리"),
    ),
  ).toEqual({ 4812112800: "4812319900", 4371099021: "4311499021" });
});
