import {
  ageInYears,
  hasReached,
  STAGES,
  type IsoDate,
  type Stage,
  type StageDate,
  type ZoneStatus,
} from "@piljido/domain";
import { creditOf, listsProjects } from "../sources.js";
import type { Project } from "./assign-outlines.js";
import { byNewestDate } from "./editions.js";
import type { Group } from "./group-rows.js";
import {
  shareAny,
  type DesignationRecord,
  type Outline,
  type ProjectRow,
} from "./model.js";

export interface Progress {
  stage: Stage;
  status: ZoneStatus;
  unlistedSince?: IsoDate;
}

const STALLED_AFTER_YEARS = 10;

export function sourceNameOf({ citation, source }: ProjectRow): string {
  return citation?.name ?? creditOf(source).name.ko;
}

/** Each stage's date from the newest row that has one. A notice is shown only for the date that it bears. */
export function stageDatesOf(rows: Group, copies: Outline[]): StageDate[] {
  return STAGES.flatMap((stage) => {
    // A date after the file was fetched is a plan.
    const row = rows.find(
      ({ dates, edition }) =>
        dates?.[stage] && dates[stage] <= edition.fetchedOn,
    );
    const date = row?.dates?.[stage];
    if (!row || !date) return [];
    const notice =
      rows
        .map(({ notices }) => notices?.[stage])
        .find((given) => given && (given.date ?? date) === date) ??
      copies.find(
        (outline) => stage === "designated" && outline.notice?.date === date,
      )?.notice;
    return {
      stage,
      date,
      noticeRef: notice?.ref ?? null,
      source: sourceNameOf(row),
    };
  });
}

function stageOf({ rows, match }: Project, stageDates: StageDate[]): Stage {
  // 신속통합기획 lists a site as planned for good, so its word counts only where no other table speaks.
  const staged = rows.filter(({ stage }) => stage);
  const newest =
    staged.find(({ programme }) => programme !== "rapidIntegrated") ??
    staged[0];
  const listed = newest?.stage ?? "candidate";
  const noticedOn =
    match?.outline.edition.source === "uq181" ? match.outline.noticedOn : null;
  const isDesignated =
    listed === "committee"
      ? !!noticedOn ||
        rows.some(
          ({ stage, dates }) => stage === "designated" || dates?.designated,
        )
      : !!noticedOn &&
        (newest?.programme === "rapidIntegrated" ||
          noticedOn > (newest?.asOf ?? ""));
  const reached: Stage[] = [
    listed === "committee" ? "candidate" : listed,
    isDesignated ? "designated" : "candidate",
    // The operator may know of an approval that the tables have yet to show.
    ...stageDates
      .filter(({ stage }) =>
        rows.some(
          (row) =>
            row.citation &&
            row.dates?.[stage] &&
            byNewestDate(row.asOf, newest?.asOf) <= 0,
        ),
      )
      .map(({ stage }) => stage),
  ];
  return STAGES.findLast((stage) => reached.includes(stage)) ?? "candidate";
}

/** The last record with the project's name and lot abolishes it, and no table shows life since. */
function isAbolished(
  rows: Group,
  recordsByName: Map<string, DesignationRecord[]>,
): boolean {
  const lots = rows.flatMap((row) => row.lots);
  const [last] = rows
    .flatMap(({ nameKey }) => recordsByName.get(nameKey) ?? [])
    .filter((record) => shareAny(record.lots, lots))
    .sort(
      (a, b) =>
        byNewestDate(a.noticedOn, b.noticedOn) ||
        Number(a.isAbolition) - Number(b.isAbolition),
    );
  if (!last?.isAbolition) return false;
  return !rows.some(
    (row) =>
      row.stage &&
      !row.replacedOn &&
      row.status !== "suspended" &&
      byNewestDate(row.asOf, last.noticedOn) < 0,
  );
}

/** No building takes ten years: a site still under construction by then has stopped. */
function hasStalled(
  stage: Stage,
  stageDates: StageDate[],
  asOf: IsoDate | null | undefined,
): boolean {
  const began = stageDates.find((dated) => dated.stage === stage)?.date;
  return (
    stage === "construction" &&
    !!began &&
    !!asOf &&
    ageInYears(began, asOf) >= STALLED_AFTER_YEARS
  );
}

export function progressOf(
  project: Project,
  stageDates: StageDate[],
  recordsByName: Map<string, DesignationRecord[]>,
): Progress {
  const stage = stageOf(project, stageDates);
  const listings = project.rows.filter(({ source }) => listsProjects(source));
  const current = listings.filter(({ replacedOn }) => !replacedOn);
  // A finished project's site is suspended too, which says nothing of the project.
  if (stage === "completed") return { stage, status: "active" };
  if (current.length === 0) {
    const unlistedSince = listings[0]?.replacedOn ?? undefined;
    return hasReached(stage, "construction")
      ? { stage: "completed", status: "active", unlistedSince }
      : { stage, status: "canceled", unlistedSince };
  }
  if (isAbolished(project.rows, recordsByName))
    return { stage, status: "canceled" };
  if (hasStalled(stage, stageDates, current[0]?.asOf))
    return { stage, status: "suspended" };
  const stated = current.find(({ status }) => status);
  const hasMovedSince = stageDates.some(
    ({ date }) => date > (stated?.asOf ?? date),
  );
  return { stage, status: (hasMovedSince ? null : stated?.status) ?? "active" };
}
