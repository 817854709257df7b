import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { soleOwnerBuildingName, withoutOwnerNames } from "./owner-names.js";

const SEEDED = { seed: 1, numRuns: 2000 };
const surname = fc.constantFrom(
  ..."김이박최정강조윤장임한오서신권황안송전홍유고문양손배백허곽",
  "남궁",
  "황보",
);
const syllable = fc.constantFrom(..."철수영희순자길민준숙경태호병옥진혁근섭");
const person = fc
  .tuple(surname, syllable, syllable)
  .map(([family, ...given]) => ({ family, given: given.join("") }));

const HIDING_PLACES = [
  "@",
  "(@)",
  "@ 주택",
  "@주택",
  "@씨 주택",
  "@씨주택",
  "@ 씨 댁",
  "@님의 집",
  "@ 외 2인",
  "@외1",
  "@ 외",
  "@외 3명 다가구주택",
  "@ 등 2인",
  "@단독주택",
  "@ 근린생활시설",
  "@ 제2종근린생활시설",
  "@빌딩",
  "@ 소유",
  "건축주:@",
  "새뜰동 1-2 단독주택 (@)",
  "새뜰동1-2공동주택(@,김아무)",
  "새뜰동 1-2 (@ 외 1인)",
  "새뜰동 1-2 업무시설 (@",
  "새뜰동 1-2 단독주택 @)",
  "새뜰동 1-2 @",
  "새뜰동@주택",
  "단독주택@",
  "햇살빌라(@)",
  "햇살빌라（@）",
  "햇살빌라[@]",
  "햇살빌라 @",
  "햇살빌라(101동)(@)",
  "햇살빌라((주)햇살, @)",
  "101동-@",
];

describe.each(
  [withoutOwnerNames, soleOwnerBuildingName].map((clean) => [
    clean.name,
    clean,
  ]),
)("%s", (_name, clean) => {
  it("leaves no invented person in any hiding place", () => {
    fc.assert(
      fc.property(
        person,
        fc.constantFrom(...HIDING_PLACES),
        fc.constantFrom("NFC", "NFD"),
        ({ family, given }, place, form) => {
          expect(
            clean(place.replace("@", family + given).normalize(form)) ?? "",
          ).not.toContain(given);
        },
      ),
      SEEDED,
    );
  });

  it.each([
    "홍길동",
    "홍길동 주택",
    "홍 길 동",
    "○○○",
    "○○○씨 주택",
    "○○○ 외 2인",
    "김** 주택",
    "김*수",
    "이OO",
    "박씨 주택",
    "김훈",
    "金哲洙",
    "",
    null,
  ])("makes nothing of %j", (name) => {
    expect(clean(name)).toBeNull();
  });

  it("drops whatever stands where the register puts the owner", () => {
    expect(clean("새뜰동 12-3 단독주택 (JOHN DOE)")).toBe(
      "새뜰동 12-3 단독주택",
    );
    expect(clean("방배동 12-3 제1종근린생활시설(쁘띠)")).toBe(
      "방배동 12-3 제1종근린생활시설",
    );
  });

  it("changes nothing the second time", () => {
    const piece = fc.constantFrom(
      ..."김이철수동씨외인 ()*1-",
      "주택",
      "빌라",
      "래미안",
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
        const once = clean(pieces.join(""));
        expect(clean(once)).toBe(once);
      }),
      SEEDED,
    );
  });
});

it.each([
  "래미안",
  "현대",
  "한양",
  "신동아",
  "장미",
  "진달래",
  "한가람",
  "신반포2",
  "신현대11차",
  "현대(1차)",
  "한양(101동)",
  "장미빌라(가,나동)",
  "장미빌라(A동)",
  "햇살마을(현대)",
  "햇살마을(신동아)",
  "햇살빌(123-4)",
  "(123-4)",
  "현대주택",
  "한양연립",
  "은혜빌",
  "3차신안주택",
  "햇살빌라2차가동",
  "11동상가",
  "햇살케이씨씨",
  "WOOD빌",
  "예미지",
  "서초동 햇살아파트",
  "남양주 햇살마을",
])("keeps the complex name %s", (name) => {
  expect(withoutOwnerNames(name)).toBe(name);
});

describe("a building with one owner", () => {
  it.each(["이훈 주택", "이쁨이", "김철수내과의원", "Kim's house", "봉미선"])(
    "loses the doubtful name %s",
    (name) => {
      expect(soleOwnerBuildingName(name)).toBeNull();
    },
  );

  it.each([
    "한림빌딩",
    "정원 타워",
    "새뜰초등학교",
    "경비실",
    "오피스텔",
    "본관",
  ])("keeps %s", (name) => {
    expect(soleOwnerBuildingName(name)).toBe(name);
  });
});
