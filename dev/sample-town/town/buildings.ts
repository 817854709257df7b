import { rounded } from "../figures.js";
import { times } from "../lists.js";
import type { Random } from "../random.js";
import { KINDS } from "./building-kinds.js";
import type { Blueprint } from "./sites.js";

export interface Unit {
  key: string;
  block?: string;
  ho: string;
  floor: number;
  areaM2: number;
  landShareM2: number;
}

export interface Building {
  key: string;
  /** `101`, in a complex. */
  block?: string;
  floors: number;
  basements: number;
  footprintM2: number;
  floorAreaM2: number;
  units: Unit[];
}

const LAND_PER_TOWER_M2 = 5200;
const EXCLUSIVE_SHARE = 0.8;

/** The sizes of the units on one floor. */
function floorPlan(
  { kind, unitM2 }: Blueprint,
  footprintM2: number,
  random: Random,
): number[] {
  const { unitsM2 = [] } = KINDS[kind];
  if (kind === "apartment" || unitsM2.length === 0) return unitsM2;
  const size = unitM2 ?? random.pick(unitsM2) * random.wobble(0.06);
  const count = Math.max(1, Math.round((footprintM2 * EXCLUSIVE_SHARE) / size));
  return times(count, (index) =>
    rounded(size * (index % 2 === 0 ? 1 : 0.86), 2),
  );
}

/** One building, or a complex's towers. */
export function raiseBuildings(
  siteKey: string,
  blueprint: Blueprint,
  siteM2: number,
  random: Random,
): Building[] {
  const kind = KINDS[blueprint.kind];
  const isComplex = kind === KINDS.apartment;
  const count = isComplex ? Math.ceil(siteM2 / LAND_PER_TOWER_M2) : 1;
  const floors =
    isComplex && blueprint.ageYears > 30 ? 14 : random.whole(...kind.floors);
  const basements = floors > 3 || random.chance(0.4) ? 1 : 0;
  const coveredM2 = siteM2 * kind.coverage * random.between(0.88, 1.08);
  const plan = floorPlan(blueprint, coveredM2, random);
  const planM2 = plan.reduce((sum, size) => sum + size, 0);
  const footprintM2 = rounded(planM2 / EXCLUSIVE_SHARE || coveredM2, 2);

  return times(count, (index) => {
    const key = `${siteKey}${101 + index}`;
    const block = isComplex ? String(101 + index) : undefined;
    const unitsOn = (floor: number) =>
      plan.map((areaM2, line) => {
        const ho = String(floor * 100 + line + 1);
        return {
          key: `${key}${ho}`,
          block,
          ho,
          floor,
          areaM2,
          landShareM2: rounded(
            (siteM2 * areaM2) / (planM2 * floors * count),
            2,
          ),
        };
      });
    return {
      key,
      block,
      floors,
      basements,
      footprintM2,
      floorAreaM2: rounded(footprintM2 * (floors + basements), 2),
      units: times(floors, (below) => unitsOn(below + 1)).flat(),
    };
  });
}

export const unitsOf = (site: { buildings: Building[] }) =>
  site.buildings.flatMap(({ units }) => units);
