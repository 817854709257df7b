import {
  STAGES,
  type IsoDate,
  type Stage,
  type ZoneDto,
} from "@piljido/domain";
import { quoted, RowError } from "../../errors.js";
import { parseDate, readDate } from "../../values/dates.js";
import { readInteger, readPositive } from "../../values/numbers.js";
import { required, textOrNull } from "../../values/text.js";
import type { ProjectFields } from "../source-rows.js";

const MAX_UNITS = 1_000_000;
const MAX_NAME_LENGTH = 200;

function readName(cell: string, field: string): string {
  const name = required(textOrNull(cell), field);
  if (name.length > MAX_NAME_LENGTH)
    throw new RowError(`${field} is over ${MAX_NAME_LENGTH} characters long`);
  return name;
}

export function readIdentity(row: {
  district: string;
  name: string;
  address?: string;
}): ProjectFields {
  return {
    district: readName(row.district, "the district"),
    name: readName(row.name, "the zone's name"),
    address: textOrNull(row.address?.replace(/\bnan$/i, "")),
  };
}

/** For a table whose date columns are named after the stages. */
export function readStageDates(
  row: Partial<Record<Stage, string>>,
): ProjectFields["dates"] {
  return Object.fromEntries(
    STAGES.filter((stage) => stage in row).map((stage) => [
      stage,
      readDate(row[stage], `${stage.replace("Approved", "")} date`),
    ]),
  );
}

/** A number of homes or people, where 0 means none. */
export function readCount(cell: string, field: string): number | null {
  const count = readInteger(
    cell.replace(/(세대|명)$/, "").replace(/\.0{1,2}$/, ""),
    field,
  );
  if (count !== null && (count < 0 || count > MAX_UNITS))
    throw new RowError(`${field} ${quoted(cell)} is out of range`);
  return count;
}

/** The public tables write 0 until a plan is known. */
export function readUnits(cell: string, field: string): number | null {
  const count = readCount(cell, field);
  return count === 0 ? null : count;
}

/** Beside a known total, no rental units means none. */
export function readSupply(row: {
  total: string;
  rental: string;
}): Pick<ProjectFields, "totalHouseholds" | "rentalUnits"> {
  const totalHouseholds = readUnits(row.total, "total households");
  return {
    totalHouseholds,
    rentalUnits: (totalHouseholds ? readCount : readUnits)(
      row.rental,
      "rental units",
    ),
  };
}

export function readArea(cell: string | undefined): number | null {
  return readPositive(cell?.replace(/(㎡|m2|m²)$/i, ""), "area");
}

/** The column is free text. A range or a list of limits is no single ratio. */
export function parseRatio(cell: string): number | null {
  const ratio = /^([1-9]\d{1,3}([.,]\d+)?)\s?%?$/.exec(cell)?.[1];
  return readPositive(ratio, "floor area ratio");
}

/** One cell for each size band; `limits` are the areas between the bands. */
export function readSizeBands(
  tenure: "sale" | "rental",
  limits: (number | null)[],
  cells: string[],
): ZoneDto["supplyBySize"] {
  return cells.flatMap((cell, band) => {
    const units = readUnits(cell, "units by size");
    return units
      ? [
          {
            tenure,
            minM2: limits[band - 1] ?? null,
            maxM2: limits[band] ?? null,
            units,
          },
        ]
      : [];
  });
}

/** Seoul's notice ids read `11000NTC202301300004`. */
export function readNoticeId(cell: string | undefined): {
  noticeId: string | null;
  noticedOn: IsoDate | null;
} {
  const noticeId = textOrNull(cell)?.toUpperCase() ?? null;
  return { noticeId, noticedOn: parseDate(noticeId?.slice(8, 16)) };
}
