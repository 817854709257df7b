import { WGS84 } from "../files/projection.js";
import { headedDataset, type Headings } from "../reading/columns.js";
import type { TableDataset } from "../reading/dataset.js";
import { parseDate } from "../values/dates.js";
import { pointValue } from "../values/geometry.js";
import { readNumber } from "../values/numbers.js";
import { required, textOrNull } from "../values/text.js";
import { ridersLines } from "./riders-lines.js";
import { STATIONS } from "./stages.js";

const BRACKETED = /\s*\((.*)\)\s*/;
/** Some operators pad a name of two letters. */
const SPACED_OUT = /^(.)\s+(.)$/;

const readDegrees = (cell: string, field: string) =>
  required(readNumber(cell, field), field);

/** A table in which each row is one station on one track. */
export function stationList(
  layout: Pick<TableDataset, "title" | "source"> & {
    required: Headings<"name" | "track" | "lat" | "lng">;
  },
): TableDataset {
  return headedDataset({
    ...layout,
    optional: { dataDate: "데이터기준일자" },
    read(row, out, editionInName) {
      const name = required(
        textOrNull(
          row.name
            .replace(BRACKETED, "")
            .replace(/(?<=..)역$/, "")
            .replace(SPACED_OUT, "$1$2"),
        ),
        "the station's name",
      );
      const point = pointValue(
        readDegrees(row.lng, "the longitude"),
        readDegrees(row.lat, "the latitude"),
        WGS84,
      );
      const edition = parseDate(row.dataDate) ?? editionInName;
      const secondName = BRACKETED.exec(row.name)?.[1] ?? "";
      for (const line of ridersLines(
        required(textOrNull(row.track), "the line"),
        name,
      ))
        out.put(STATIONS, {
          name,
          riders_line: line,
          second_name: secondName,
          edition,
          point,
        });
      out.dated(edition);
    },
  });
}
