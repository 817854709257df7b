import type { DealFilter, DealType, ZoneFilter } from "@piljido/domain";
import { z } from "zod";
import { filtersSchema, type Filters } from "../storage/schemas";
import { persistedValue } from "./persisted";

export type { Filters } from "../storage/schemas";

const store = persistedValue<{ filters: Filters }>(
  "filters",
  z.object({ filters: filtersSchema }),
  () => ({ filters: {} }),
);

export const { useStore: useFilters, restore: restoreFilters } = store;

/** Replaces the active filters. */
export function setFilters(filters: Filters): void {
  store.update({ filters });
}

export function dealFilterOf({
  types,
  dealTypes,
  from,
  to,
}: Filters): DealFilter {
  return { types, dealTypes, from, to };
}

export function zoneFilterOf(filters: Filters): ZoneFilter {
  const { types, dealTypes, from, to, ...zoneFilter } = filters;
  return zoneFilter;
}

/** Without a choice of deal types, the map and the lists show sales. */
export function dealTypesOf({
  dealTypes,
}: Pick<Filters, "dealTypes">): DealType[] {
  return dealTypes?.length ? dealTypes : ["sale"];
}
