import { basename } from "node:path";
import type { IsoDate, PartialDate } from "@piljido/domain";
import type { SourceFile } from "../files/source-file.js";
import type { Output } from "../reading/output.js";
import { defineStage } from "../reading/stage.js";
import type { RowFields } from "./source-rows.js";
import type { SourceId } from "./sources.js";

export const ZONE_ROWS = defineStage("zone_row", {
  source: "code",
  named_date: "code",
  newest_date: "date",
  fields: "jsonb",
  geom: "geometry",
});

export const LAND_PERMITS = defineStage("land_permit", {
  district_code: "code",
  place_name: "text",
  lot_key: "code",
  granted_on: "date",
});

const DATE_IN_NAME =
  /(?<![\da-z])(20\d\d)(?:[-._]?(0[1-9]|1[0-2])(?:[-._]?(0[1-9]|[12]\d|3[01]))?)?(?![\da-z])/i;

/** Several tables carry no date but the one that the portal puts in the file's name. */
function dateInName(file: SourceFile): PartialDate | null {
  return (
    DATE_IN_NAME.exec(basename(file.name))
      ?.slice(1)
      .filter(Boolean)
      .join("-") ?? null
  );
}

export interface ReadRow extends RowFields {
  /** When the row was last true, if it says so apart from its stage dates. */
  dated?: IsoDate | null;
  geom?: string;
}

export function stageZoneRow(
  out: Output,
  file: SourceFile,
  source: SourceId,
  { dated, geom, ...fields }: ReadRow,
): void {
  const newest =
    [
      dated,
      fields.record?.noticedOn,
      ...Object.values(fields.project?.dates ?? {}),
    ]
      .filter(Boolean)
      .sort()
      .at(-1) ?? null;
  out.put(ZONE_ROWS, {
    source,
    named_date: dateInName(file),
    newest_date: newest,
    fields,
    geom,
  });
  out.dated(newest);
}
