import type { Change, LoadContext } from "./step.js";

export function createContext(
  base: Pick<LoadContext, "db" | "asOf" | "complete" | "warn">,
  filledTables: Set<string>,
): LoadContext {
  const changesByDong = new Map<string, Set<Change>>();
  const markChanged: LoadContext["markChanged"] = (change, dongCodes) => {
    for (const code of dongCodes)
      changesByDong.set(
        code,
        (changesByDong.get(code) ?? new Set<Change>()).add(change),
      );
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
    changedDongs: (...wanted) =>
      [...changesByDong]
        .filter(
          ([, changes]) =>
            wanted.length === 0 || wanted.some((change) => changes.has(change)),
        )
        .map(([code]) => code)
        .sort(),
  };
}
