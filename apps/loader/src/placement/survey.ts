import { areAreasRough, joinedArea, summedFloorArea } from "./facts.js";
import type { CandidateLot, MaskedDeal, Survey } from "./mask-group.js";

/** Slots are wider than any area tolerance of the rules, so a match lies in the same slot or the next. */
export function slotsOf(areas: (number | null)[]): number[] {
  return areas
    .filter((areaM2) => areaM2 !== null)
    .map((areaM2) => Math.round(Math.log(areaM2 + 20) / 0.004));
}

export function slotsAround({ areaM2, siteM2 }: MaskedDeal): number[] {
  return slotsOf([areaM2, siteM2]).flatMap((slot) => [
    slot - 1,
    slot,
    slot + 1,
  ]);
}

export function slotsOfLot(lot: CandidateLot): number[] {
  const areas = [lot.parcelM2, joinedArea(lot), summedFloorArea(lot)];
  for (const { areaM2 } of lot.units) areas.push(areaM2);
  for (const { floorM2, siteM2 } of lot.structures) areas.push(floorM2, siteM2);
  return slotsOf([...new Set(areas)]);
}

/** Surveys are stored, so a change to what they hold needs a migration that empties `mask_survey`. */
export function surveyOf(prefix: string, lots: CandidateLot[]): Survey {
  let registerYear = 0;
  for (const { structures } of lots)
    for (const { year } of structures)
      registerYear = Math.max(registerYear, year ?? 0);
  return {
    hasParcels: lots.some(({ parcelM2 }) => parcelM2 !== null),
    registerYear,
    areasAreRough: areAreasRough(lots),
    lots: lots.map((lot) => [lot.pnu.slice(prefix.length), slotsOfLot(lot)]),
  };
}

/** The PNUs of the only lots that these deals can be placed on. */
export function lotsAround(
  prefix: string,
  survey: Survey,
  deals: MaskedDeal[],
): string[] {
  const wanted = new Set(
    deals.filter(({ isSale }) => isSale).flatMap(slotsAround),
  );
  const placedOn = new Set(
    deals.map(({ previous }) => previous?.pnu?.slice(prefix.length)),
  );
  return survey.lots
    .filter(
      ([ending, slots]) =>
        placedOn.has(ending) || slots.some((slot) => wanted.has(slot)),
    )
    .map(([ending]) => prefix + ending);
}
