import type { Queryable } from "@piljido/database";
import type { IsoDate } from "@piljido/domain";
import type { Dataset } from "../reading/dataset.js";
import type { Stage } from "../reading/stage.js";

/** What a load changed in a dong. Each deriving step redoes only the dongs whose inputs changed. */
export type Change =
  | "regions"
  | "parcels"
  | "prices"
  | "buildings"
  | "units"
  | "shops"
  | "deals"
  | "zones";

export interface LoadContext {
  /** Inside the load's one transaction. */
  db: Queryable;
  asOf: IsoDate;
  /** The deal files hold everything for their range. */
  complete: boolean;
  /** Tells the operator of a decision that belongs to no one row. */
  warn(message: string): void;
  hasRows(...stages: Stage[]): boolean;
  markChanged(change: Change, dongCodes: Iterable<string>): void;
  /** Runs a query whose rows have a `dong_code`, and marks those dongs. */
  markChangedBy(change: Change, sql: string, values?: unknown[]): Promise<void>;
  /** Sorted codes of the dongs with any of these changes, or with any change at all. */
  changedDongs(...changes: Change[]): string[];
}

export interface Step {
  /** As progress prints it. */
  title: string;
  run(context: LoadContext): Promise<void>;
}

/** One subject's part in a load. */
export interface Subject {
  datasets?: Dataset[];
  stages?: Stage[];
  /** Merge staged rows into source tables, writing only what differs. */
  link?: Step[];
  /** Rebuild what readers see. They start once every subject is linked. */
  derive?: Step[];
}

/** Splits work into runs whose memory and statement size stay the same at any scale. */
export function inBatches<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
