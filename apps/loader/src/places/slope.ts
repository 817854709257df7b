/** Metres above the sea by column and row. NaN where the model is empty, or ends. */
export type Heights = (column: number, row: number) => number;

function riseAcross(before: number, here: number, after: number): number {
  if (Number.isNaN(before)) return after - here;
  return Number.isNaN(after) ? here - before : (after - before) / 2;
}

/** A cell's slope from its four neighbours, or from one side where the other is unknown. */
export function slopeDegrees(
  heightAt: Heights,
  column: number,
  row: number,
  cellMeters: { wide: number; high: number },
): number | null {
  const here = heightAt(column, row);
  const eastward =
    riseAcross(heightAt(column - 1, row), here, heightAt(column + 1, row)) /
    cellMeters.wide;
  const southward =
    riseAcross(heightAt(column, row - 1), here, heightAt(column, row + 1)) /
    cellMeters.high;
  if (Number.isNaN(here + eastward + southward)) return null;
  return (Math.atan(Math.hypot(eastward, southward)) * 180) / Math.PI;
}
