import type { IsoDate } from "@piljido/domain";
import { findHeader, withoutUnit, type Headings } from "../reading/columns.js";
import type { TableDataset } from "../reading/dataset.js";
import type { Output } from "../reading/output.js";
import { discreetly } from "./discreetly.js";
import { namedEdition } from "./past-dates.js";

interface HeadedLayout<
  Required extends string,
  Optional extends string,
> extends Pick<TableDataset, "title" | "source"> {
  required: Headings<Required>;
  optional?: Headings<Optional>;
  read(
    row: Record<Required | Optional, string>,
    out: Output,
    editionInName: IsoDate | null,
  ): void;
}

/** A table that is known by its headings, with or without their units, and whose rows can name people. */
export function headedTable<
  Required extends string,
  Optional extends string = never,
>(layout: HeadedLayout<Required, Optional>): TableDataset {
  const { title, source, required, optional } = layout;
  return {
    format: "table",
    title,
    source,
    required,
    optional,
    open(head, file) {
      const withoutUnits = head.map((row) => row.map(withoutUnit));
      const header = findHeader(withoutUnits, required, optional);
      if (!header) return null;
      const edition = namedEdition(file);
      return {
        skip: header.skip,
        read: (cells, out) =>
          discreetly(() => layout.read(header.pick(cells), out, edition)),
      };
    },
  };
}
