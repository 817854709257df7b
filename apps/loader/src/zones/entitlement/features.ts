import type { IsoDate } from "@piljido/domain";

/** `detached` stands for all houses, 다가구 included. */
export const MODELLED_TYPES = ["villa", "detached"] as const;
export type ModelledType = (typeof MODELLED_TYPES)[number];

/** A villa's unit or a whole house, on the day that it is valued. */
export interface Home {
  type: ModelledType;
  pnu: string;
  /** In metres. */
  x: number;
  y: number;
  date: IsoDate;
  /** What it is priced by: a unit's exclusive area, or a house's land. */
  areaM2: number;
  /** A unit's land share, or a house's floor area. */
  otherAreaM2: number | null;
  buildYear: number | null;
  floor: number | null;
  isDirect: boolean;
  lotM2: number;
  lotFloorAreaM2: number | null;
  slopeDeg: number | null;
  stationMeters: number | null;
  landWonPerM2: number | null;
  officialWonPerM2: number | null;
}

export interface Sale extends Home {
  priceWon: number;
}

const YEAR_MS = 365.25 * 86_400_000;
/** Value falls fast at first and levels off, so age enters as a line that bends at these years. */
const AGE_BENDS = [2, 8, 16, 26, 36];

export function ageOf({ date, buildYear }: Home): number | null {
  return buildYear && Math.max(0, Number(date.slice(0, 4)) - buildYear);
}

function logOf(value: number | null, per = 1): number | null {
  return value && per ? Math.log(value / per) : null;
}

/** What describes a home apart from its place. Null is unknown. */
export function featuresOf(home: Home): (number | null)[] {
  const { floor, areaM2 } = home;
  const age = ageOf(home);
  const size = Math.log(areaM2);
  return [
    size,
    size ** 2,
    ...AGE_BENDS.map((bend) => age && Math.min(age, bend)),
    age && Math.min(age, 30) * size,
    Number((floor ?? 0) < 0),
    Number(floor === 1),
    Number((floor ?? 0) >= 4 && (age ?? 0) > 15),
    Number(home.isDirect),
    Date.parse(home.date) / YEAR_MS,
    logOf(home.otherAreaM2, areaM2),
    home.type === "villa" ? logOf(home.lotM2) : null,
    home.type === "villa" ? logOf(home.lotFloorAreaM2, home.lotM2) : null,
    home.slopeDeg,
    logOf(home.stationMeters),
    logOf(home.landWonPerM2),
    logOf(home.officialWonPerM2),
  ];
}
