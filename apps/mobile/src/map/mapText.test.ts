import fc from "fast-check";
import { mapName } from "./mapText";

test.each([
  ["가람3구역", "가람3구역"],
  ["가람".normalize("NFD"), "가람"],
  ["㈜별빛Ⅱ", "(주)별빛II"],
  ["가람1ㆍ2 🏠", "가람1 2"],
  ["가람동 123-45번지 일대 가로주택정비사업", "가람동 123-45번지…"],
])("%s is labelled %s", (name, label) => expect(mapName(name)).toBe(label));

test("no name needs a glyph that the phone lacks", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (name) => {
      expect(mapName(name)).toMatch(
        /^[\p{ASCII}\u0080-\u00ff\u2000-\u20ff\u4e00-\u9fff가-힣]{0,14}$/u,
      );
    }),
    { seed: 1 },
  );
});
