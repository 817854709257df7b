import { expect, it } from "vitest";
import { describeOnSeoul, getJson } from "./harness.js";

const NONHYEON = "1168010800";

describeOnSeoul("masked deals in 논현동", () => {
  it("are placed for at least 85% of whole buildings", async () => {
    const sales = `/deals?dong=${NONHYEON}&types=commercial&from=2014&to=2024`;
    expect((await getJson(sales)).total).toBe(832);
    expect(
      (await getJson(`${sales}&placement=inferred`)).total,
    ).toBeGreaterThanOrEqual(0.85 * 832);
  });

  it("pair into at least 80 exit and loss cases", async () => {
    expect(
      (await getJson(`/themes/cases?dong=${NONHYEON}`)).total,
    ).toBeGreaterThanOrEqual(80);
    expect(
      (await getJson(`/themes/cases?dong=${NONHYEON}&kind=loss`)).total,
    ).toBeGreaterThan(0);
  });
});
