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
  columnList: { name: string; type: keyof ColumnValues }[];
}

export function defineStage<const C extends Columns>(
  name: string,
  columns: C,
): Stage<C> {
  const columnList = Object.entries(columns).map(([name, type]) => ({
    name,
    type,
  }));
  return { table: `staging.${name}`, columns, columnList };
}

/** A step rejects a staged row by adding it here. */
export const REJECTIONS = defineStage("rejection", {
  cause: "text",
  pnu: "code",
});

const INTEGER_BOUNDS = new Map([
  ["smallint", 2 ** 15],
  ["integer", 2 ** 31],
  ["bigint", 2 ** 53],
]);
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

type Value = ColumnValues[keyof ColumnValues];

function copyField(
  value: Value,
  name: string,
  type: keyof ColumnValues,
): string {
  if (typeof value === "string")
    return type === "geometry" ? value : escaped(value);
  if (typeof value === "boolean") return value ? "t" : "f";
  if (typeof value === "number") {
    const bound = INTEGER_BOUNDS.get(type);
    const fits = bound
      ? Number.isInteger(value) && Math.abs(value) < bound
      : Number.isFinite(value);
    if (fits) return String(value);
    throw new RowError(`${name.replaceAll("_", " ")} ${value} is out of range`);
  }
  return Buffer.isBuffer(value)
    ? `\\\\x${value.toString("hex")}`
    : escaped(JSON.stringify(value).replace(/(?<!\\)\\u0000/g, ""));
}

/** A row's fields in COPY's text format. A value that its column cannot hold rejects the row, not the file. */
export function copyFields<C extends Columns>(
  { columnList }: Stage<C>,
  row: StageRow<C>,
): string {
  return columnList
    .map(({ name, type }) => {
      const value: Value | null = row[name] ?? null;
      return value === null ? "\\N" : copyField(value, name, type);
    })
    .join("\t");
}
