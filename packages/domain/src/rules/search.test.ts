import { assemble, disassemble, getChoseong } from "es-hangul";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { coreName, parseSearchQuery } from "./search-query.js";
import {
  searchFit,
  searchGramsOf,
  searchKeyOf,
  searchPatternOf,
} from "./search-text.js";

fc.configureGlobal({ seed: 20270107, numRuns: 300 });

const syllable = fc
  .integer({ min: 0xac00, max: 0xd7a3 })
  .map((code) => String.fromCharCode(code));
const name = fc.string({ unit: syllable, minLength: 2, maxLength: 6 });

function fitOf(typed, target) {
  const pattern = searchPatternOf(typed);
  return pattern.grams.every((gram) => searchGramsOf(target).includes(gram))
    ? searchFit(pattern, searchKeyOf(target))
    : null;
}

describe("a name is found", () => {
  test("at every keystroke from its first vowel on", () => {
    fc.assert(
      fc.property(name, (target) => {
        for (const [at, letter] of [...target].entries()) {
          const keys = [...disassemble(letter)];
          for (let count = at === 0 ? 2 : 1; count <= keys.length; count++) {
            const shown =
              target.slice(0, Math.max(0, at - 1)) +
              assemble([
                ...disassemble(target[at - 1] ?? ""),
                ...keys.slice(0, count),
              ]);
            expect(fitOf(shown, target), shown).toMatch(/start|whole/);
          }
        }
      }),
    );
  });

  test("inside a longer one, by its initials, and when pasted decomposed", () => {
    fc.assert(
      fc.property(name, (target) => {
        expect(fitOf(target, `e${target}타워`)).toBe("part");
        expect(fitOf(getChoseong(target), target)).toBe("whole");
        expect(fitOf(target.normalize("NFD"), target)).toBe("whole");
      }),
    );
  });

  test.each([
    ["램", "래미안", "start"],
    ["ㄶㄷ", "논현동", "whole"],
    ["ㅎㄴㄷ".normalize("NFKD"), "한남동", "whole"],
    ["한ㄴㆍ", "한남동", "start"],
    ["ｓｋ 뷰", "SK뷰", "whole"],
    ["sk", "나루", null],
    ["한남4", "한남3", null],
  ])("%s in %s: %s", (typed, target, fit) =>
    expect(fitOf(typed, target)).toBe(fit),
  );
});

describe("a query", () => {
  test("gives its lot however it is spaced, dashed and ended", () => {
    const lots = fc.record({
      isMountain: fc.boolean(),
      main: fc.integer({ min: 1, max: 9999 }),
      sub: fc.nat(9999),
    });
    const places = fc.constantFrom(
      "",
      "논현동",
      "서울 강남구 논현동",
      "종로1가",
      "양평읍 양근리",
    );
    const endings = fc.constantFrom(
      "",
      "번지",
      " 번지",
      "번ㅈ",
      " 나루빌딩 3층",
      " (나루빌딩)",
    );
    fc.assert(
      fc.property(
        lots,
        places,
        fc.constantFrom("", " "),
        fc.constantFrom("-", " - ", "–", "의"),
        endings,
        fc.constantFrom("NFC", "NFD"),
        (lot, place, gap, dash, ending, form) => {
          const typed =
            [
              place,
              lot.isMountain ? "산" : "",
              lot.sub ? `${lot.main}${dash}${lot.sub}` : lot.main,
            ].join(gap) + ending;
          expect(parseSearchQuery(typed.normalize(form)).lots[0]).toEqual({
            place: place.replaceAll(" ", ""),
            lot,
          });
        },
      ),
    );
  });

  test.each([
    ["논현동 37 16", 16],
    ["논현동 37번지 16호", 16],
    ["논현동 37-", 0],
    ["논현동 37 301호", 0],
  ])("%s is lot 37 with sub-number %i", (typed, sub) => {
    expect(parseSearchQuery(typed).lots).toMatchObject([
      { place: "논현동", lot: { main: 37, sub } },
    ]);
  });

  test("reads a name that ends in 산 both ways", () => {
    expect(parseSearchQuery("독산 12").lots).toMatchObject([
      { place: "독", lot: { isMountain: true } },
      { place: "독산", lot: { isMountain: false } },
    ]);
  });

  test.each([
    ["학동로2길 15-1", "학동로2길", 15, 1],
    ["학동로 2길15", "학동로2길", 15, 0],
    ["중앙로 12 번길 3", "중앙로12번길", 3, 0],
    ["강남구 테헤란로 지하 156, 2층 (역삼동)", "강남구테헤란로", 156, 0],
  ])("%s is a road address", (typed, place, main, sub) =>
    expect(parseSearchQuery(typed).roadAddress).toEqual({ place, main, sub }),
  );

  test("is a PNU, with or without dashes", () => {
    expect(parseSearchQuery("1199010100-1-0037-0016").pnu).toBe(
      "1199010100100370016",
    );
  });

  test("of any characters leaves only letters and digits", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (typed) => {
        const { letters } = parseSearchQuery(typed);
        expect(searchPatternOf(letters).needle).toMatch(/^ ?[\p{L}\p{N}]*$/u);
      }),
    );
  });
});

test.each([
  ["한남 제3재정비촉진구역", "한남3"],
  ["홍제3 주택재건축 정비사업", "홍제3"],
  ["나루아파트(1차)", "나루"],
  ["아파트", "아파트"],
])("the core of %s is %s", (full, core) => expect(coreName(full)).toBe(core));
