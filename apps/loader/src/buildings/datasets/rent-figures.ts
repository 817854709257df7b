import { basename } from "node:path";
import { FileError, RowError } from "../../errors.js";
import { isBlank } from "../../files/table.js";
import { headingKey } from "../../reading/columns.js";
import type { TableDataset } from "../../reading/dataset.js";
import { readPositive } from "../../values/numbers.js";
import { required, textOrNull } from "../../values/text.js";
import { RENT_SURVEY } from "../sources.js";
import { districtId } from "../themes/district-id.js";
import { RENT_FIGURES } from "../themes/stages.js";

const QUARTER = /^(\d{4})년([1-4])분기$/;
const QUARTER_ENDS = ["03-31", "06-30", "09-30", "12-31"];
const WON_PER_UNIT = 1000;

/** Only the file's name tells the four surveys apart. One that names none counts as the first. */
const SURVEYS = [
  /소규모|small/i,
  /중대형|medium|large/i,
  /집합|strata/i,
  /오피스|office/i,
];

function quartersOf(header: string[]) {
  return header.flatMap((heading, column) => {
    const [, year, number] = QUARTER.exec(heading) ?? [];
    return year
      ? [
          {
            column,
            quarter: `${year}-Q${number}`,
            endsOn: `${year}-${QUARTER_ENDS[Number(number) - 1]}`,
          },
        ]
      : [];
  });
}

/** A total repeats its name. Outside Seoul there is no middle level, so a district's name comes twice too. */
function isTotal([province, middle, district]: string[]): boolean {
  return (
    province === (district ?? middle) ||
    (province === "서울" && middle === district)
  );
}

/** The header has three rows: the quarter, the measure and its unit. */
export const rentFigures: TableDataset = {
  format: "table",
  title: "Commercial rents",
  source: RENT_SURVEY,
  open(head, file) {
    const rows = head.map((row) => row.map(headingKey));
    const start = rows.findIndex(
      (row) => row.includes("지역") && quartersOf(row).length > 0,
    );
    if (start < 0) return null;
    const [header = [], measures = [], units = []] = rows.slice(start);
    const quarters = quartersOf(header).filter(
      ({ column }) =>
        measures[column] === "임대료" && units[column] === "천원/m2",
    );
    if (quarters.length === 0)
      throw new FileError(
        "the two rows under its quarters do not say 임대료 and 천원/㎡, so it is no table of rents",
      );
    // The three share one heading. The widest region is the one with the fewest names.
    const namesIn = (column: number) =>
      new Set(rows.map((row) => row[column])).size;
    const places = header
      .flatMap((heading, column) => (heading === "지역" ? [column] : []))
      .sort((a, b) => namesIn(a) - namesIn(b));
    const edition =
      quarters
        .map(({ endsOn }) => endsOn)
        .sort()
        .at(-1) ?? null;
    const survey = Math.max(
      0,
      SURVEYS.findIndex((name) => name.test(basename(file.name))),
    );
    return {
      skip: start + 3,
      read(cells, out) {
        if (!isBlank(cells.slice(header.length)))
          throw new RowError("it has more cells than the header");
        const names = places.flatMap(
          (column) => textOrNull(cells[column]) ?? [],
        );
        const district_id = districtId(
          required(names.at(-1), "the district's name"),
        );
        if (isTotal(names)) return;
        for (const { column, quarter } of quarters) {
          const rent = readPositive(cells[column], "the rent");
          if (rent !== null)
            out.put(RENT_FIGURES, {
              district_id,
              quarter,
              survey,
              won_per_m2: Math.round(rent * WON_PER_UNIT),
              edition,
            });
        }
        out.dated(edition);
      },
    };
  },
};
