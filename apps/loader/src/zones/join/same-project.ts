import { hasReached, STAGES } from "@piljido/domain";
import { seriesOf } from "../sources.js";
import { dongOfLot, lotKeyOf } from "./addresses.js";
import {
  isSameAct,
  isSameMethod,
  isWithin,
  shareAny,
  type ProjectRow,
} from "./model.js";
import {
  areAlike,
  areSiblings,
  isListedIn,
  isUmbrellaOf,
  namesALot,
} from "./names.js";

export type RowTest = (a: ProjectRow, b: ProjectRow) => boolean;

const sameName: RowTest = (a, b) => a.nameKey !== "" && a.nameKey === b.nameKey;
const sameLot: RowTest = (a, b) => shareAny(a.lots, b.lots);
const sameDong: RowTest = (a, b) =>
  shareAny(a.lots.map(dongOfLot), b.lots.map(dongOfLot));
const likeName: RowTest = (a, b) =>
  areAlike(a.nameKey, b.nameKey) && namesALot(a.name) === namesALot(b.name);
/** For a dong that is misspelt, or given by its administrative name. */
const sameLotNumber: RowTest = (a, b) =>
  a.lots.some((lot) => b.lots.some((other) => other.endsWith(lotKeyOf(lot))));
const samePlan: RowTest = (a, b) =>
  !!a.totalHouseholds &&
  a.totalHouseholds === b.totalHouseholds &&
  a.stage === b.stage;
const lacksLot: RowTest = (a, b) => a.lots.length === 0 || b.lots.length === 0;
const sameArea: RowTest = (a, b) => isWithin(a.areaM2, b.areaM2, 0.002);

/** Designation days are shared by a whole new town, but an approval belongs to one project. */
const sameApproval: RowTest = (a, b) =>
  STAGES.some(
    (stage) =>
      !!a.dates?.[stage] &&
      a.dates[stage] === b.dates?.[stage] &&
      hasReached(stage, "association"),
  );

const isFinished = ({ stage }: ProjectRow) => stage === "completed";
const isEarly = ({ stage }: ProjectRow) =>
  !!stage &&
  (stage === "committee" || !hasReached(stage, "implementationApproved"));

/** Names, lots and sites are used again once a project is over. */
export const areOfOneTime: RowTest = (a, b) =>
  !(isFinished(a) && isEarly(b)) && !(isFinished(b) && isEarly(a));

const couldBeOne: RowTest = (a, b) =>
  isSameMethod(a, b) &&
  !areSiblings(a.nameKey, b.nameKey) &&
  areOfOneTime(a, b);

/** The site list keeps the page of a site that was later split, or joined with its neighbour. */
export const isLeftBehindBy: RowTest = (page, project) =>
  seriesOf(page.source) === "seoul-sites" &&
  isSameMethod(page, project) &&
  (page.stage === "candidate"
    ? isListedIn(project.nameKey, page.nameKey) && sameLot(page, project)
    : page.status === "suspended" &&
      isEarly(page) &&
      isListedIn(page.nameKey, project.nameKey) &&
      sameDong(page, project));
const wasRedrawn: RowTest = (a, b) =>
  isLeftBehindBy(a, b) || isLeftBehindBy(b, a);

/** Signs that two rows of one district are one project, strongest first. */
export const SIGNS: RowTest[] = [
  (a, b) => sameName(a, b) && sameLot(a, b),
  (a, b) => sameLot(a, b) && couldBeOne(a, b),
  (a, b) =>
    sameName(a, b) &&
    (sameDong(a, b) ||
      lacksLot(a, b) ||
      sameApproval(a, b) ||
      /\d$/.test(a.nameKey)) &&
    couldBeOne(a, b),
  (a, b) =>
    sameLotNumber(a, b) &&
    (sameName(a, b) || likeName(a, b)) &&
    couldBeOne(a, b),
  (a, b) =>
    sameLot(a, b) &&
    a.stage === b.stage &&
    (isUmbrellaOf(a.nameKey, b.nameKey) || isUmbrellaOf(b.nameKey, a.nameKey)),
  (a, b) =>
    sameApproval(a, b) &&
    (sameLot(a, b) || (sameDong(a, b) && couldBeOne(a, b))),
  (a, b) =>
    sameArea(a, b) && (sameDong(a, b) || likeName(a, b)) && couldBeOne(a, b),
  (a, b) =>
    sameDong(a, b) && (likeName(a, b) || samePlan(a, b)) && couldBeOne(a, b),
  wasRedrawn,
  // A table's next edition renamed it.
  (a, b) =>
    a.source === b.source &&
    !a.replacedOn !== !b.replacedOn &&
    (sameLot(a, b) || (lacksLot(a, b) && sameArea(a, b))),
];

/** The site list keeps a candidate's page beside the one that its committee opens. */
const isEarlierPage: RowTest = (a, b) =>
  seriesOf(a.source) === "seoul-sites" &&
  [a.stage, b.stage].includes("candidate") &&
  couldBeOne(a, b);

const fitsAnyAct = ({ citation, method, programme }: ProjectRow) =>
  !!citation && !method && !programme;

/** Two rows that cannot be one project: they go by different Acts, or one edition lists both. */
export const areDistinct: RowTest = (a, b) => {
  if (fitsAnyAct(a) || fitsAnyAct(b)) return false;
  if (!isSameAct(a, b)) return true;
  if (a.edition !== b.edition || a.programme !== b.programme) return false;
  const isRepeat = sameLot(a, b)
    ? sameName(a, b) || likeName(a, b) || isEarlierPage(a, b)
    : sameName(a, b) && lacksLot(a, b) && sameArea(a, b);
  return !isRepeat && !wasRedrawn(a, b);
};
