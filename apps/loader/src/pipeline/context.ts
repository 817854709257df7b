import type { Change, LoadContext } from "./step.js";

export function createContext(
  base: Pick<LoadContext, "db" | "asOf" | "complete" | "warn">,
  filledTables: Set<string>,
): LoadContext {
  const dongsByChange = new Map<Change, Set<string>>();
  const markChanged: LoadContext["markChanged"] = (change, dongCodes) => {
    const dongs = dongsByChange.get(change) ?? new Set();
    for (const code of dongCodes) dongs.add(code);
    dongsByChange.set(change, dongs);
  };
  return {
    ...base,
    hasRows: (...stages) => stages.some(({ table }) => filledTables.has(table)),
    markChanged,
    async markChangedBy(change, sql, values) {
      const { rows } = await base.db.query<{ dong_code: string }>(sql, values);
      markChanged(
        change,
        rows.map((row) => row.dong_code),
      );
    },
    changedDongs(...wanted) {
      const dongs = new Set<string>();
      for (const [change, codes] of dongsByChange)
        if (wanted.length === 0 || wanted.includes(change))
          for (const code of codes) dongs.add(code);
      return [...dongs].sort();
    },
  };
}
