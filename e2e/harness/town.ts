import type { Landmarks } from "@piljido/dev/sample-town";
import { inject } from "vitest";
import { getJson } from "./api.js";

/** The sample town's landmarks, and the day on which it was loaded. */
export const town: Landmarks & { today: string } = inject("town");

/** The id that the loader gave one of `town.zones`. */
export async function zoneIdOf({ name, pnu }) {
  const { zones } = await getJson(`/parcels/${pnu}`);
  return zones.find((zone) => zone.name === name).id;
}
