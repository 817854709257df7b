import { M2_PER_PYEONG } from "@piljido/domain";

/** An outline's area can stray this far from the registered one. */
const TOLERANCE = 0.1;

/** Square metres in one unit of the fraction: old entries count in pyeong, and some drop the decimal point. */
const UNITS_M2 = [1, M2_PER_PYEONG, 0.1, 0.01, 0.001];

/** No site is this small, so `1/8` is a plain part of the whole. */
const PLAIN_FRACTION_BOTTOM = 30;

/**
 * The land that a 대지권비율 such as `28.85/182` stands for. The top is an area only where the
 * bottom is the site's, so any other fraction stays unknown. The likeliest site area comes first.
 */
export function landShareM2(
  top: number,
  bottom: number,
  siteAreasM2: number[],
): number | null {
  const [likeliest] = siteAreasM2;
  if (likeliest === undefined || top > bottom) return null;
  const isPlain =
    Number.isInteger(top) &&
    Number.isInteger(bottom) &&
    bottom <= PLAIN_FRACTION_BOTTOM;
  const unitM2 = isPlain
    ? likeliest / bottom
    : UNITS_M2.find((unit) =>
        siteAreasM2.some(
          (site) =>
            Math.abs(bottom * unit - site) <=
            site * (unit === 1 ? TOLERANCE : TOLERANCE / 10),
        ),
      );
  return unitM2 === undefined ? null : Math.round(top * unitM2 * 1e4) / 1e4;
}
