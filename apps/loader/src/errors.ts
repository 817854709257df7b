/** Rejects one row. The rest of the file still loads. */
export class RowError extends Error {}

/** Declines a whole file. None of its rows are kept. */
export class FileError extends Error {}

/** A source's value, made safe and short enough for a message. */
export function quoted(value: string): string {
  return JSON.stringify(value.length > 40 ? `${value.slice(0, 40)}…` : value);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
