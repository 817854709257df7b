import { STATED_COLUMNS, type StatedColumn } from "../stages.js";

export const STATED = Object.keys(STATED_COLUMNS) as StatedColumn[];

const IN_FINGERPRINT: StatedColumn[] = [
  "fingerprint",
  "deal_type",
  "contract_date",
  "price_won",
  "monthly_rent_won",
  "floor",
];

/** The columns in which two sources can differ about one deal. */
export const REVISABLE = STATED.filter(
  (name) => !IN_FINGERPRINT.includes(name),
);

/** Here the lower value is what a blank reads as: not canceled, no share, a house of unknown type. */
export const ONLY_RISING: StatedColumn[] = [
  "is_canceled",
  "is_share",
  "property_type",
];

/** A column of a staged or stored row, in `deal_source`'s type. */
export function typed(name: StatedColumn): string {
  return name === "property_type" || name === "deal_type"
    ? `${name}::${name}`
    : name;
}

/** Among sources of one day the greatest value wins, so that their order does not matter. */
export function greatestOf(name: StatedColumn): string {
  return `${STATED_COLUMNS[name] === "boolean" ? "bool_or" : "max"}(${typed(name)})`;
}
