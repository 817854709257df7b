import { isVillage, type NameParts } from "./codes.js";
import { DISTRICT_CHANGES, RENAMED_DONGS } from "./district-changes.js";
import { groupBy } from "../collections.js";

export interface KnownRegion extends NameParts {
  code: string;
  isAbolished: boolean;
  formerCode: string | null;
  /** A code table has it. One that only a parcel file names may have namesakes that are not loaded. */
  isListed: boolean;
}

export interface Succession {
  oldCode: string;
  /** Today's codes. */
  heirs: string[];
  /** Every lot went to the one heir. Otherwise the cadastre must tell, lot by lot. */
  isWhole: boolean;
}

interface Link {
  from: string;
  to: string;
  mayBePartial?: boolean;
}

/** A place's name without the endings that change when a 면 becomes an 읍, or a 리 a dong. */
function stemsOf({ placeName }: KnownRegion): string[] {
  return (placeName ?? "")
    .split(" ")
    .map((word) => word.replace(/[읍면동리]$/, ""));
}

/** A dong under a new name is often pieced together and numbered afresh. A renamed 리 or 면 is not. */
function isPlainRename(old: KnownRegion, heir: KnownRegion): boolean {
  const isRural = ({ code, placeName }: KnownRegion) =>
    isVillage(code) || /[읍면]$/.test(placeName ?? "");
  return (
    [old, heir].every(isRural) &&
    isVillage(old.code) === isVillage(heir.code) &&
    old.code.slice(0, 5) === heir.code.slice(0, 5)
  );
}

/** The history's links that the names bear out. Some of its links are off by a row, and some point backwards. */
function publishedLinks(regions: KnownRegion[]): Link[] {
  const claimsOn = groupBy(
    regions.filter(({ formerCode }) => formerCode),
    ({ formerCode }) => formerCode ?? "",
  );
  return regions.flatMap((old) => {
    const claimants = claimsOn.get(old.code) ?? [];
    return claimants.flatMap((heir) => {
      const isNamesake = stemsOf(old).at(-1) === stemsOf(heir).at(-1);
      if (!old.isAbolished)
        return isNamesake && heir.isAbolished
          ? { from: heir.code, to: old.code }
          : [];
      return isNamesake || (claimants.length === 1 && isPlainRename(old, heir))
        ? { from: old.code, to: heir.code }
        : [];
    });
  });
}

function namesakes(
  olds: KnownRegion[],
  heirs: KnownRegion[],
  keyOf: (region: KnownRegion) => string,
) {
  const heirsByKey = groupBy(heirs, keyOf);
  return olds.flatMap((old) =>
    (heirsByKey.get(keyOf(old)) ?? []).map((heir) => ({ old, heir })),
  );
}

function districtChangeLinks(regions: KnownRegion[]): Link[] {
  const under = (prefixes: string[]) =>
    regions.filter(({ code }) =>
      prefixes.some((prefix) => code.startsWith(prefix)),
    );
  return DISTRICT_CHANGES.flatMap(({ from, to, keepsDistricts = false }) => {
    // A city that is divided into districts keeps its own code.
    const moved = under(from).filter(
      (old) => keepsDistricts || old.isAbolished || old.placeName !== null,
    );
    return namesakes(moved, under(to), ({ district, placeName }) =>
      [keepsDistricts && district, placeName].join(),
    ).map(({ old, heir }) => ({
      from: old.code,
      to: heir.code,
      mayBePartial: to.length > 1 && !heir.isListed,
    }));
  });
}

/** A place that got a new code inside its district, as each 리 does when its 면 becomes an 읍. */
function recodingLinks(unlinked: KnownRegion[], heirs: KnownRegion[]): Link[] {
  const keyOf = ({ code, placeName }: KnownRegion) =>
    code.slice(0, 5) + (placeName ?? "").replace(/면(?= |$)/, "읍");
  return namesakes(unlinked, heirs, keyOf).map(({ old, heir }) => ({
    from: old.code,
    to: heir.code,
  }));
}

function linksOf(regions: KnownRegion[]): Link[] {
  const codes = new Set(regions.map(({ code }) => code));
  const links = [
    ...publishedLinks(regions),
    ...districtChangeLinks(regions),
    ...RENAMED_DONGS.filter(({ to }) => codes.has(to)),
  ];
  const linked = new Set(links.map(({ from }) => from));
  const isDeadEnd = ({ code, isAbolished }: KnownRegion) =>
    isAbolished && !linked.has(code);
  return [
    ...links,
    ...recodingLinks(
      regions.filter(isDeadEnd),
      regions.filter((region) => !isDeadEnd(region)),
    ),
  ];
}

/** Follows each abolished code to the live ones that hold its lots under the same numbers. */
export function successionsOf(regions: KnownRegion[]): Succession[] {
  const linksFrom = groupBy(linksOf(regions), ({ from }) => from);
  const abolished = new Set(
    regions.filter(({ isAbolished }) => isAbolished).map(({ code }) => code),
  );
  return [...linksFrom.keys()].sort().flatMap((oldCode) => {
    // A set's loop also visits what is added on the way, and only once, which ends any cycle.
    const reached = new Set([oldCode]);
    let mayBePartial = false;
    for (const code of reached) {
      for (const link of linksFrom.get(code) ?? []) {
        reached.add(link.to);
        mayBePartial ||= link.mayBePartial ?? false;
      }
    }
    const ends = [...reached].filter((code) => !linksFrom.has(code));
    const heirs = ends.filter((code) => !abolished.has(code)).sort();
    return heirs.length === 0
      ? []
      : { oldCode, heirs, isWhole: ends.length === 1 && !mayBePartial };
  });
}
