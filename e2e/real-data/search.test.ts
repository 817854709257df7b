import { expect, test } from "vitest";
import { describeOnSeoul, getJson } from "./harness.js";

const LOT = { kind: "lot", pnu: "1168010800100370016" };
const DONG = { kind: "address", title: "한남동" };
const ZONE = { kind: "zone", title: expect.stringMatching(/^한남 ?3/) };

describeOnSeoul("search in Seoul", () => {
  test.each([
    ["논현동 37-16", LOT],
    ["논현동37-16", LOT],
    ["서울 강남구 논현동 37-16번지", LOT],
    ["논현동 37-16".normalize("NFD"), LOT],
    [LOT.pnu, LOT],
    ["산 12", { kind: "lot", title: expect.stringMatching(/ 산12(-|$)/) }],
    ["한남", DONG],
    ["ㅎㄴㄷ", DONG],
    ["한남도", DONG],
    ["한남3", ZONE],
    ["한남 3구역", ZONE],
    ["강남역", { kind: "station", subtitle: "2호선 · 신분당선" }],
    ["한남더히", { kind: "building", title: "한남더힐" }],
  ])("%s leads with its target", async (q, target) => {
    const { groups } = await getJson(`/search?q=${encodeURIComponent(q)}`);
    expect(groups[0].items[0]).toMatchObject(target);
  });
});
