import { BadRequestException } from "@nestjs/common";
import { isoDate, type Page, type PageQuery } from "@piljido/domain";

export const DEFAULT_PAGE_SIZE = 50;

interface KeyParts {
  text: string;
  date: string;
  int: number;
}
type Key<Kinds extends readonly (keyof KeyParts)[]> = {
  -readonly [At in keyof Kinds]: KeyParts[Kinds[At]];
};

const IS_VALID: Record<keyof KeyParts, (part: unknown) => boolean> = {
  text: (part) => typeof part === "string" && !part.includes("\0"),
  date: (part) => {
    if (typeof part !== "string") return false;
    const [year = NaN, month = NaN, day = NaN] = part.split("-").map(Number);
    return isoDate(year, month, day) === part;
  },
  int: (part) =>
    typeof part === "number" &&
    Number.isInteger(part) &&
    part >= 0 &&
    part < 2 ** 30,
};

function parseCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, "base64url").toString());
  } catch {
    return null;
  }
}

export function pageSize({ limit }: PageQuery): number {
  return limit ?? DEFAULT_PAGE_SIZE;
}

export function encodeCursor(key: (string | number)[]): string {
  return Buffer.from(JSON.stringify(key)).toString("base64url");
}

/** The sort key inside a cursor, or null on the first page. Any other content is a 400. */
export function decodeCursor<const Kinds extends readonly (keyof KeyParts)[]>(
  cursor: string | undefined,
  kinds: Kinds,
): Key<Kinds> | null {
  if (cursor === undefined) return null;
  const key = parseCursor(cursor);
  if (
    Array.isArray(key) &&
    key.length === kinds.length &&
    kinds.every((kind, at) => IS_VALID[kind](key[at]))
  ) {
    return key as Key<Kinds>;
  }
  throw new BadRequestException(
    "cursor must be the nextCursor of an earlier page",
  );
}

/** Takes up to `size + 1` items: the extra one only shows that another page follows. */
export function toPage<Item>(
  items: Item[],
  total: number,
  size: number,
  keyOf: (last: Item) => (string | number)[],
): Page<Item> {
  const last = items.length > size ? items[size - 1] : undefined;
  return {
    items: items.slice(0, size),
    total,
    nextCursor: last === undefined ? null : encodeCursor(keyOf(last)),
  };
}
