import { derivedId, groupBy, onlyOne } from "../../collections.js";
import { landShareM2 } from "./land-share.js";
import {
  known,
  matchUnits,
  type Unit,
  type UnitRecord,
} from "./match-units.js";

function landShareOf(unit: Unit, siteAreasM2: number[]): number | null {
  const shares = unit.flatMap(({ share_top, share_bottom, edition }) =>
    share_top && share_bottom
      ? [{ edition, m2: landShareM2(share_top, share_bottom, siteAreasM2) }]
      : [],
  );
  const newest = shares.filter(({ edition }) => edition === shares[0]?.edition);
  return onlyOne([...new Set(newest.map(({ m2 }) => m2))]) ?? null;
}

/** One lot's rows of `unit`. The records come newest first. */
export function mergeUnits(records: UnitRecord[], siteAreasM2: number[]) {
  const namesakes = groupBy(
    matchUnits(records),
    (unit) => `${known(unit, "block")} ${unit[0].ho}`,
  );
  return [...namesakes].flatMap(([label, units]) =>
    units.map((unit, place) => {
      const [{ pnu, ho }] = unit;
      const prices = new Map(
        unit
          .toReversed()
          .flatMap((record) =>
            (record.prices ?? []).map((price) => [price.year, price]),
          ),
      );
      return {
        id: derivedId(pnu, label, place),
        pnu,
        ho,
        property_type: known(unit, "property_type"),
        complex_name: known(unit, "complex_name"),
        block: known(unit, "block"),
        floor: known(unit, "floor"),
        area_m2: known(unit, "area_m2"),
        land_share_m2: landShareOf(unit, siteAreasM2),
        official_prices: [...prices.values()].sort((a, b) => a.year - b.year),
      };
    }),
  );
}
