import { addDays, koreanDate, type IsoDate } from "@piljido/domain";
import { derivedId } from "../../collections.js";
import type { BuildingFacts } from "./facts.js";
import type { Building } from "./merge-lot.js";

/** No column marks an abandoned permit, so building work is believed for three years. */
const WORKS_LAPSE_DAYS = 3 * 365;

export interface OpenPermit {
  pnu: string;
  key: string;
  startedOn: IsoDate;
  facts: BuildingFacts;
}

/** Work begun before this day has lapsed. It follows the clock, whatever day the files are from. */
export function earliestLiveStart(): IsoDate {
  return addDays(koreanDate(new Date()), -WORKS_LAPSE_DAYS);
}

/** The building that is going up, unless the lot has a title approved since work began. */
export function worksOf(
  { pnu, key, startedOn, facts }: OpenPermit,
  onLot: Building[],
): Building[] {
  const isFinished = onLot.some(
    ({ approval_date }) =>
      approval_date &&
      approval_date >= startedOn.slice(0, approval_date.length),
  );
  return isFinished
    ? []
    : [
        {
          ...facts,
          id: derivedId(pnu, "permit", key),
          pnu,
          construction_started_on: startedOn,
        },
      ];
}
