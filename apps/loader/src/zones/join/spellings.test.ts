import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { lotId, parseAddress } from "./addresses.js";
import { foldContractors } from "./contractors.js";
import { areSiblings, displayName, nameKey } from "./names.js";

describe("names", () => {
  it.each([
    ["가람 제3재정비촉진구역 주택재개발정비사업 조합", "가람3"],
    ["12. 가람-03 (가칭)", "가람3"],
    ["가람로1구역 제10지구 도시환경정", "가람로1-10"],
    ["나루역 2의5구역 가로주택정비사업", "나루역2-5"],
    ["새빛구 별빛6·7단지아파트", "별빛6,7단지"],
    ["가람3동 27-14번지 일대", "가람동27-14"],
    ["홍제99구역", "홍제99"],
    ["주택재개발사업구역", ""],
  ])("reduces %s to %s", (name, key) => {
    expect(nameKey(name, "새빛구")).toBe(key);
  });

  it("never confuses two numbers of one place", () => {
    const number = fc.integer({ min: 1, max: 120 });
    fc.assert(
      fc.property(number, number, (a, b) => {
        const [one, other] = [
          nameKey(`가람제${a}구역`),
          nameKey(`가람${b} 재개발`),
        ];
        expect([one === other, areSiblings(one, other)]).toEqual([
          a === b,
          a !== b,
        ]);
      }),
      { seed: 1 },
    );
  });

  it("shows the zone's name, not its association's", () => {
    expect(
      displayName("7. 별빛아파트 주택재건축정비사업 조합설립추진위원회"),
    ).toBe("별빛아파트");
    expect(displayName("가람아파트지구특별계획구역3")).toBe("가람3구역");
  });
});

describe("addresses", () => {
  it("reads any spelling of a lot as the same lot", () => {
    const dong = fc.constantFrom(
      "가람동",
      "가람2동 ",
      "새빛구가람본동",
      "서울특별시 새빛구 가람3·8동 ",
    );
    const part = fc.integer({ min: 1, max: 9999 });
    fc.assert(
      fc.property(
        dong,
        part,
        part,
        fc.constantFrom("", "번지일대", " 일원", " 가로주택"),
        (place, main, sub, tail) => {
          const digits = [main, sub]
            .map((number) => String(number).padStart(4, "0"))
            .join("");
          expect(
            lotId(parseAddress(`${place}${main}-${sub}${tail}`, "새빛구")),
          ).toBe(`가람 1${digits}`);
        },
      ),
      { seed: 1 },
    );
  });

  it.each([
    ["나루동2가19-4", "나루2가 100190004"],
    ["나루2가1동 19-4", "나루2가 100190004"],
    ["들녘대로 38번길 14(솔내동 산17)", "솔내 200170000"],
  ])("reads %s", (text, lot) => {
    expect(lotId(parseAddress(text))).toBe(lot);
  });
});

it.each([
  [
    "(주)대우건설현대건설(주)에스케이건설(주)",
    ["대우건설", "현대건설", "SK에코플랜트"],
  ],
  ["삼성물산gs 건설현대산업개발", ["삼성물산", "GS건설", "HDC현대산업개발"]],
  ["한결건설 2019년 총회에서 선정", ["한결건설"]],
  ["㈜한양산업개발, 한화", ["한양산업개발", "한화"]],
])("folds the contractors %s", (text, companies) => {
  expect(foldContractors(text)).toEqual(companies);
});
