/** The shortest degree of latitude, so that the box is never too small. */
const METERS_PER_DEGREE = 110_500;

/** SQL for a box that holds everything within `meters` of a point, for a spatial index to search. */
export function boxAroundSql(point: string, meters: number): string {
  const degrees = meters / METERS_PER_DEGREE;
  return `ST_Expand(${point}, ${degrees} / cosd(ST_Y(${point})), ${degrees})`;
}

export function metersBetweenSql(from: string, to: string): string {
  return `round(ST_Distance(${from}::geography, ${to}::geography))`;
}
