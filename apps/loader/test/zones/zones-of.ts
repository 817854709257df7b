import { expect } from "vitest";
import { useDatabase } from "../harness.js";
import { CODES } from "./files.js";

/** Gives a function that loads files, none of whose rows may be rejected, and reads the zones by name. */
export function useZones() {
  const db = useDatabase();

  return async (files) => {
    const report = await db.loadFiles({ ...CODES, ...files });
    expect(report.rejections).toEqual([]);
    return db.query(
      "SELECT *, geom IS NOT NULL AS drawn, point IS NOT NULL AS badged FROM zone ORDER BY name::code",
    );
  };
}
