import type { ShapeFields } from "../../files/shapes.js";
import { headedDataset, type Headings } from "../../reading/columns.js";
import type { ShapeDataset, TableDataset } from "../../reading/dataset.js";
import { outlineValue } from "../../values/geometry.js";
import { creditOf, type SourceId } from "../sources.js";
import { stageZoneRow, type ReadRow } from "../stages.js";

function named(id: SourceId) {
  const source = creditOf(id);
  return { title: source.name.en, source };
}

export function zoneTable<
  Required extends string,
  Optional extends string = never,
>(
  id: SourceId,
  layout: {
    required: Headings<Required>;
    optional?: Headings<Optional>;
    read(row: Record<Required | Optional, string>): ReadRow;
  },
): TableDataset {
  return {
    format: "table",
    ...named(id),
    open: (head, file) =>
      headedDataset({
        ...named(id),
        required: layout.required,
        optional: layout.optional,
        read: (row, out) => stageZoneRow(out, file, id, layout.read(row)),
      }).open(head, file),
  };
}

export function zoneLayer(
  id: SourceId,
  layout: {
    matches(fields: ShapeFields): boolean;
    read(fields: ShapeFields): ReadRow;
  },
): ShapeDataset {
  return {
    format: "shapes",
    ...named(id),
    open(head, file) {
      if (!head.some((fields) => layout.matches(fields))) return null;
      return ({ fields, geometry, srid }, out) =>
        stageZoneRow(out, file, id, {
          ...layout.read(fields),
          geom: outlineValue(geometry, srid),
        });
    },
  };
}
