import { addDays, type IsoDate } from "@piljido/domain";
import { dongOfLot } from "./addresses.js";
import { byNewestDate, byNewestEdition } from "./editions.js";
import { leadRow, type Group } from "./group-rows.js";
import {
  isSameAct,
  isSameMethod,
  isWithin,
  namesOf,
  shareAny,
  type LotPlaces,
  type Outline,
} from "./model.js";
import { areSiblings, isUmbrellaOf } from "./names.js";
import type { Places } from "./places.js";
import { AREA_TOLERANCE } from "./prepare.js";

/** Strongest first. */
export const OUTLINE_RULES = [
  "override",
  "own row",
  "notice record",
  "name",
  "notice and area",
  "lot and area",
] as const;

export interface OutlineMatch {
  outline: Outline;
  rule: (typeof OUTLINE_RULES)[number];
}

export interface Geography {
  places: Places;
  lotPlaces: LotPlaces;
  /** Pairs of outline keys, as `a b` both ways round, where most of the smaller lies in the larger. */
  overlaps: Set<string>;
}

const NO_OUTLINE = "없음";
const YEAR = 365;
/** 도시정비법 came into force. A zone last noticed before then has long been built. */
const ACT_BEGAN = "2003-07-01";

/** The oldest notice that an outline of this project could carry. */
function earliestNotice(group: Group): IsoDate {
  const designated = group
    // 신속통합기획 draws its outline when it chooses the site, years before designation.
    .flatMap(
      ({ dates, programme }) =>
        (programme === "rapidIntegrated" ? dates?.candidate : null) ??
        dates?.designated ??
        [],
    )
    .sort()[0];
  if (designated) return addDays(designated, -YEAR);
  const latest = group.find(({ stage }) => stage);
  if (latest?.stage === "candidate" && latest.asOf)
    return addDays(latest.asOf, -3 * YEAR);
  return latest?.stage === "completed" ? "" : ACT_BEGAN;
}

function evidenceOf(group: Group, { places, lotPlaces }: Geography) {
  const [{ district }] = group;
  const names = group.map(({ nameKey }) => nameKey).filter(Boolean);
  const lots = group.flatMap((row) => row.lots);
  const dongs = lots
    .filter((lot) => places.dongOf(district, lot))
    .map(dongOfLot);
  const placedLots = lots
    .map((lot) => lotPlaces.get(`${district} ${lot}`))
    .filter((keys) => keys !== undefined);
  const areas = group.flatMap(({ areaM2 }) => areaM2 ?? []);
  const noticeDates = group
    .flatMap(({ dates, notices }) => [
      dates?.designated,
      notices?.designated?.date,
    ])
    .filter(Boolean);
  const earliest = earliestNotice(group);

  const holdsLot = (outline: Outline) =>
    placedLots.some((keys) => keys.includes(outline.key));
  const isElsewhere = (outline: Outline) =>
    placedLots.length > 0
      ? !holdsLot(outline)
      : dongs.length > 0 &&
        outline.dongKeys.length > 0 &&
        !shareAny(dongs, outline.dongKeys);
  const isStale = ({ noticedOn }: Outline) =>
    !!noticedOn && noticedOn < earliest;
  const hasArea = (outline: Outline) =>
    areas.some((area) => isWithin(outline.areaM2, area, AREA_TOLERANCE));
  const isUmbrella = (outline: Outline) =>
    namesOf(outline).some((key) =>
      names.some((name) => /\d$/.test(key) && isUmbrellaOf(key, name)),
    );
  const isOtherSize = (outline: Outline) =>
    isUmbrella(outline)
      ? !hasArea(outline)
      : areas.length > 0 &&
        areas.every(
          (area) => area > 2 * outline.areaM2 || area < outline.areaM2 / 2,
        );
  const isOtherMethod = (outline: Outline) =>
    group.some((row) => row.method) &&
    !group.some((row) => row.method && isSameMethod(row, outline));
  const isSibling = (keys: string[]) =>
    !shareAny(keys, names) &&
    keys.some((key) =>
      names.some((name) => areSiblings(key, name) || isUmbrellaOf(key, name)),
    );
  const isPlausible = (outline: Outline) =>
    !isElsewhere(outline) &&
    !isStale(outline) &&
    !isOtherSize(outline) &&
    !isOtherMethod(outline);
  // The same name and area outweigh one doubt: an early notice, or a lot that is just outside.
  const isConfirmedByArea = (outline: Outline) =>
    hasArea(outline) &&
    !isOtherMethod(outline) &&
    (!isElsewhere(outline) ||
      (!isStale(outline) && shareAny(dongs, outline.dongKeys)));

  return {
    "own row": (outline) => group.some(({ key }) => key === outline.key),
    "notice record": (outline) =>
      outline.records.some((record) => {
        const [named, located] = [
          names.includes(record.nameKey),
          shareAny(record.lots, lots),
        ];
        if (named && located)
          return !isElsewhere(outline) && !isOtherSize(outline);
        return (
          (named || (located && !isSibling([record.nameKey]))) &&
          isPlausible(outline)
        );
      }),
    name: (outline) =>
      (shareAny(outline.nameKeys, names) || shareAny(outline.lots, lots)) &&
      (isPlausible(outline) || isConfirmedByArea(outline)),
    "notice and area": (outline) =>
      noticeDates.includes(outline.notice?.date) &&
      hasArea(outline) &&
      !isSibling(outline.nameKeys) &&
      isPlausible(outline),
    // A 모아타운's outline is named after a lot of its dong, though not always the list's.
    "lot and area": (outline) =>
      hasArea(outline) &&
      (outline.programme === "moaTown"
        ? shareAny(dongs, outline.dongKeys)
        : holdsLot(outline) && !isSibling(outline.nameKeys)) &&
      isPlausible(outline),
  } satisfies Partial<
    Record<OutlineMatch["rule"], (outline: Outline) => boolean>
  >;
}

/** The newest of several outlines, provided that they all draw one site. */
function newestOfOneSite(
  outlines: Outline[],
  overlaps: Set<string>,
): Outline | undefined {
  const [newest, ...others] = outlines.toSorted(
    (a, b) =>
      Number(!a.method) - Number(!b.method) ||
      byNewestDate(a.noticedOn, b.noticedOn) ||
      (a.edition.source === b.edition.source
        ? byNewestEdition(a.edition, b.edition)
        : 0) ||
      (a.key < b.key ? -1 : 1),
  );
  return others.every(({ key }) => overlaps.has(`${newest?.key} ${key}`))
    ? newest
    : undefined;
}

/** A project's outline among those of its district, by the first rule that points to one site. Nearness alone never counts. */
export function matchOutline(
  group: Group,
  outlines: Outline[],
  geography: Geography,
): OutlineMatch | null {
  const override = group.find((row) => row.outlineOverride)?.outlineOverride;
  if (override === NO_OUTLINE) return null;
  if (override) {
    const named = outlines.filter(({ ref, names, noticeId }) =>
      [ref, noticeId, ...names].includes(override),
    );
    const outline = newestOfOneSite(named, geography.overlaps);
    return outline ? { outline, rule: "override" } : null;
  }

  const lead = leadRow(group);
  const candidates = outlines.filter(
    (outline) => isSameAct(lead, outline) && outline.sido === lead.sido,
  );
  const evidence = evidenceOf(group, geography);
  for (const rule of OUTLINE_RULES) {
    const outline =
      rule !== "override" &&
      newestOfOneSite(candidates.filter(evidence[rule]), geography.overlaps);
    if (outline) return { outline, rule };
  }
  return null;
}
