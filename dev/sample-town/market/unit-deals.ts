import type { IsoDate, PropertyType } from "@piljido/domain";
import type { Random } from "../random.js";
import { unitsOf, type Unit } from "../town/buildings.js";
import type { Site } from "../town/sites.js";
import { buildYearOf, dealTimes, leaseOf, saleOf, type Deal } from "./deal.js";
import { unitValueOf } from "./prices.js";

export const HOME_UNIT_TYPES: readonly (PropertyType | undefined)[] = [
  "apartment",
  "villa",
  "officetel",
];

export function unitSale(
  site: Site,
  type: PropertyType,
  unit: Unit,
  yearsAgo: number,
  today: IsoDate,
  luck = 1,
): Deal {
  return {
    ...saleOf(site.parcel, unitValueOf(site, unit) * luck, yearsAgo, today),
    site,
    unit,
    type,
    areaM2: unit.areaM2,
    buildYear: buildYearOf(site, today),
  };
}

export function unitDeals(
  site: Site,
  type: PropertyType,
  bustle: number,
  today: IsoDate,
  random: Random,
): Deal[] {
  const units = unitsOf(site);
  const ever = units.length * (type === "villa" ? 0.2 : 0.35);
  const whenBuilt = (lately: number) =>
    dealTimes({ ever, lately }, today, random).filter(
      (yearsAgo) => yearsAgo < site.ageYears,
    );
  const sale = (yearsAgo: number) =>
    unitSale(
      site,
      type,
      random.pick(units),
      yearsAgo,
      today,
      random.wobble(type === "apartment" ? 0.035 : 0.07),
    );
  const sales = whenBuilt(units.length * 0.09 * bustle).map(sale);
  if (!HOME_UNIT_TYPES.includes(type)) return sales;
  return [
    ...sales,
    ...whenBuilt(units.length * 0.12).map((yearsAgo) =>
      leaseOf(sale(yearsAgo), yearsAgo, random),
    ),
  ];
}
