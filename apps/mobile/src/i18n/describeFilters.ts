import {
  DEAL_TYPES,
  groupDigits,
  PROJECT_TYPES,
  PROPERTY_TYPES,
  STAGES,
  ZONE_STATUSES,
} from "@piljido/domain";
import type { TFunction } from "i18next";
import type { Filters } from "../stores/filters";

/** Every criterion in words. Filters that match the same things read the same. */
export function describeFilters(filters: Filters, t: TFunction): string {
  function list<Value>(
    all: readonly Value[],
    chosen: Value[] | undefined,
    word: (value: Value) => string,
  ) {
    return all
      .filter((value) => chosen?.includes(value))
      .map(word)
      .join(", ");
  }

  function range(
    name: "households" | "generalUnits" | "memberUnits" | "years",
    low?: number,
    high?: number,
  ) {
    if (low === undefined && high === undefined) return "";
    const write = name === "years" ? String : groupDigits;
    const form =
      low === undefined ? "upTo" : high === undefined ? "from" : "between";
    return t(`saved.criteria.${name}`, {
      range: t(`saved.range.${form}`, {
        min: write(low ?? 0),
        max: write(high ?? 0),
      }),
    });
  }

  const parts = [
    [...(filters.districts ?? [])].sort().join(", "),
    list(PROJECT_TYPES, filters.projectTypes, (type) =>
      t(`terms.projectType.${type}`),
    ),
    list(STAGES, filters.stages, (stage) => t(`terms.stageShort.${stage}`)),
    list(ZONE_STATUSES, filters.statuses, (status) =>
      t(`terms.status.${status}`),
    ),
    [...(filters.contractors ?? [])].sort().join(", "),
    range("households", filters.householdsMin, filters.householdsMax),
    range("generalUnits", filters.generalUnitsMin, filters.generalUnitsMax),
    range("memberUnits", filters.memberUnitsMin, filters.memberUnitsMax),
    list(PROPERTY_TYPES, filters.types, (type) =>
      t(`terms.propertyType.${type}`),
    ),
    list(DEAL_TYPES, filters.dealTypes, (type) => t(`terms.dealType.${type}`)),
    range("years", filters.from, filters.to),
  ];
  return parts.filter(Boolean).join(" · ") || t("saved.criteria.none");
}
