import { z } from "zod";

type Migration = (data: unknown, name: string) => unknown;

/** The step at index 0 takes version 1 to version 2, and so on. Add one to change a stored shape. */
const MIGRATIONS: Migration[] = [];

const envelopeSchema = z.object({
  version: z.int().min(1),
  data: z.unknown().optional(),
});

type Opened<Value> =
  { state: "sound"; value: Value } | { state: "damaged" | "newer" };

export function seal(data: unknown): string {
  return JSON.stringify({ version: MIGRATIONS.length + 1, data });
}

/** Brings a stored entry up to today's version and checks it. */
export function unseal<Value>(
  name: string,
  text: string,
  schema: z.ZodType<Value>,
  migrations = MIGRATIONS,
): Opened<Value> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > migrations.length + 1) return { state: "newer" };
    const current = migrations
      .slice(version - 1)
      .reduce((earlier, migrate) => migrate(earlier, name), data);
    return { state: "sound", value: schema.parse(current) };
  } catch {
    return { state: "damaged" };
  }
}
