import Flatbush from "flatbush";
import { ageOf, type Home } from "./features.js";

/** A sale, with how far its log price lay above what its own features explain. */
export interface Comparable {
  pnu: string;
  x: number;
  y: number;
  age: number | null;
  areaM2: number;
  excess: number;
}

const NEIGHBOURS = 80;
const MIN_NEIGHBOURS = 5;
const MAX_METERS = 3000;
const REACHES_METERS = [60, 200, 700];
/** At each end, this share of the neighbours counts as the next one in. A few sales next door may carry an unmapped project's premium. */
const EXTREME_SHARE = 0.1;
const LIKE_AGE_YEARS = 8;
const LIKE_LOG_AREA = 0.4;

/** What the sales around a home say of its place: near and far, of any kind and of its own age and size. */
export function placeReader(
  comparables: Comparable[],
): (home: Home) => { levels: (number | null)[]; isWellKnown: boolean } {
  const index = new Flatbush(comparables.length);
  for (const { x, y } of comparables) index.add(x, y);
  index.finish();

  return (home) => {
    const age = ageOf(home);
    // A lot's own sales never count, as a parcel in a zone has none outside it.
    const neighbours = index
      .neighbors(
        home.x,
        home.y,
        NEIGHBOURS,
        MAX_METERS,
        (at) => comparables[at]?.pnu !== home.pnu,
      )
      .map((at) => comparables[at])
      .filter((sale) => sale !== undefined)
      .map((sale) => ({
        excess: sale.excess,
        squareMeters: (sale.x - home.x) ** 2 + (sale.y - home.y) ** 2,
        likeness: Math.exp(
          -Math.abs(
            age === null || sale.age === null ? LIKE_AGE_YEARS : sale.age - age,
          ) /
            LIKE_AGE_YEARS -
            Math.abs(Math.log(sale.areaM2 / home.areaM2)) / LIKE_LOG_AREA,
        ),
      }));
    const sorted = Float64Array.from(neighbours, ({ excess }) => excess).sort();
    const extremes = Math.floor(sorted.length * EXTREME_SHARE);
    const [least = 0, most = 0] = [sorted[extremes], sorted.at(-1 - extremes)];
    const levelOf = (reach: number, byLikeness: boolean) => {
      let [total, weights] = [0, 0];
      for (const { excess, squareMeters, likeness } of neighbours) {
        const weight =
          (byLikeness ? likeness : 1) /
          (1 + squareMeters / (reach * reach)) ** 2;
        total += weight * Math.min(most, Math.max(least, excess));
        weights += weight;
      }
      return weights > 0 ? total / weights : null;
    };
    return {
      levels: REACHES_METERS.flatMap((reach) => [
        levelOf(reach, false),
        levelOf(reach, true),
      ]),
      isWellKnown: neighbours.length >= MIN_NEIGHBOURS,
    };
  };
}
