import { RowError } from "../errors.js";

export interface ColumnValues {
  text: string;
  code: string;
  date: string;
  /** From `values/geometry.ts`, so it needs no escaping. */
  geometry: string;
  boolean: boolean;
  smallint: number;
  integer: number;
  bigint: number;
  float8: number;
  jsonb: object;
  bytea: Buffer;
}

type Columns = Record<string, keyof ColumnValues>;

export type StageRow<C extends Columns> = {
  [Name in keyof C]?: ColumnValues[C[Name]] | null;
};

/** A table that files are read into before anything is published. Each row also gets `file_id` and `line`. */
export interface Stage<C extends Columns = Columns> {
  /** Its name in SQL. */
  table: string;
  columns: C;
}

export function defineStage<const C extends Columns>(
  name: string,
  columns: C,
): Stage<C> {
  return { table: `staging.${name}`, columns };
}

/** A step rejects a staged row by adding it here. */
export const REJECTIONS = defineStage("rejection", {
  cause: "text",
  pnu: "code",
});

const INTEGER_BOUNDS: Partial<Record<keyof ColumnValues, number>> = {
  smallint: 2 ** 15,
  integer: 2 ** 31,
  bigint: 2 ** 53,
};
const COPY_ESCAPES: Record<string, string> = {
  "\\": "\\\\",
  "\t": "\\t",
  "\n": "\\n",
  "\r": "\\r",
};

const SPECIAL = /[\\\t\n\r\0]/g;

function escaped(text: string): string {
  return text.search(SPECIAL) < 0
    ? text
    : text.replace(SPECIAL, (character) => COPY_ESCAPES[character] ?? "");
}

/** A row's fields in COPY's text format. A value that its column cannot hold rejects the row, not the file. */
export function copyFields<C extends Columns>(
  { columns }: Stage<C>,
  row: StageRow<C>,
): string {
  let fields = "";
  for (const name in columns) {
    const value: ColumnValues[keyof ColumnValues] | null | undefined =
      row[name];
    if (value === null || value === undefined) fields += "\t\\N";
    else if (typeof value === "string")
      fields += `\t${columns[name] === "geometry" ? value : escaped(value)}`;
    else if (typeof value === "boolean") fields += value ? "\tt" : "\tf";
    else if (typeof value === "number") {
      const bound = INTEGER_BOUNDS[columns[name] as keyof ColumnValues];
      const fits = bound
        ? Number.isInteger(value) && Math.abs(value) < bound
        : Number.isFinite(value);
      if (!fits)
        throw new RowError(
          `${name.replaceAll("_", " ")} ${value} is out of range`,
        );
      fields += `\t${value}`;
    } else
      fields += Buffer.isBuffer(value)
        ? `\t\\\\x${value.toString("hex")}`
        : `\t${escaped(JSON.stringify(value).replace(/(?<!\\)\\u0000/g, ""))}`;
  }
  return fields;
}
