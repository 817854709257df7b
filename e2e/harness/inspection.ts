import { fileURLToPath } from "node:url";
import axe from "axe-core";
import type { Page } from "playwright-core";

export async function screenshot(page: Page, name: string) {
  await page.screenshot({
    path: fileURLToPath(new URL(`../screenshots/${name}.png`, import.meta.url)),
  });
}

/** What axe finds serious or critical, a line for each element. */
export async function accessibilityFaults(page: Page) {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({ resultTypes: ["violations"] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
