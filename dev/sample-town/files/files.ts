import { addDays, type IsoDate } from "@piljido/domain";
import { yearOf } from "../figures.js";

/** File contents by name. */
export type Files = Record<string, Buffer>;

/** The registers come out monthly, so their newest edition is some days old. */
export const editionOf = (today: IsoDate) => addDays(today, -12);

/** A year's assessments are announced at the end of April. */
export const assessedYearOf = (today: IsoDate) =>
  yearOf(addDays(editionOf(today), -120));
