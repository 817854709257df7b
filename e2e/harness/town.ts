import type { Landmarks } from "@piljido/dev/sample-town";
import type { Page } from "playwright-core";
import { inject } from "vitest";
import { getJson } from "./api.js";

/** The sample town's landmarks, and the day on which it was loaded. */
export const town: Landmarks & { today: string } = inject("town");

/** The id that the loader gave one of `town.zones`. */
export async function zoneIdOf({ name, pnu }) {
  const { zones } = await getJson(`/parcels/${pnu}`);
  return zones.find((zone) => zone.name === name).id;
}

/** The server's today moves on at midnight in Korea, and the town's does not. */
export function holdNewDealsDay(page: Page) {
  return page.route("**/new-deals/*", (route) => {
    const url = new URL(route.request().url());
    if (!url.searchParams.has("date")) url.searchParams.set("date", town.today);
    return route.continue({ url: url.href });
  });
}
