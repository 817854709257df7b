import type { IsoDate } from "../api/common.js";
import type { ProjectMethod, Regulation } from "../api/zones.js";

export interface RegulatedPlace {
  sido: string;
  /** With its ward where that is known: `수원시 영통구`. */
  district: string;
  dong: string | null;
  name: string;
  method: ProjectMethod | null;
}

interface Designation extends Omit<Regulation, "state" | "checkedOn"> {
  /** Provinces, districts or wards, by their full names. */
  areas: string[];
  only?: (place: RegulatedPlace) => boolean;
}

const CHECKED_ON = "2026-11-27";

const within = (sido: string, districts: string) =>
  districts.split(",").map((district) => `${sido} ${district}`);

const NEVER_LIFTED = within("서울특별시", "강남구,서초구,송파구,용산구");
const OCTOBER_2025 = [
  "서울특별시",
  ...within(
    "경기도",
    "과천시,광명시,의왕시,하남시,성남시,수원시 장안구,수원시 팔달구,수원시 영통구,안양시 동안구,용인시 수지구",
  ),
];
const JULY_2026 = within("경기도", "화성시 동탄구,용인시 기흥구,구리시");
const KEPT_IN_2023 = "국토교통부 2023-01-05 규제지역 조정";

function openEnded(
  kind: Regulation["kind"],
  areas: string[],
  from: IsoDate | null,
  source: string,
): Designation {
  return { kind, areas, scope: "all", from, until: null, source };
}

/** These are published as notices, not as a dataset. For each kind and scope, the first match counts. */
const DESIGNATIONS: Designation[] = [
  openEnded("speculationZone", NEVER_LIFTED, null, KEPT_IN_2023),
  openEnded(
    "speculationZone",
    OCTOBER_2025,
    "2025-10-16",
    "국토교통부 공고 제2025-1225호",
  ),
  openEnded(
    "speculationZone",
    JULY_2026,
    "2026-07-01",
    "국토교통부 공고 제2026-882호",
  ),
  openEnded("adjustmentArea", NEVER_LIFTED, null, KEPT_IN_2023),
  openEnded(
    "adjustmentArea",
    OCTOBER_2025,
    "2025-10-16",
    "국토교통부 공고 제2025-1223호",
  ),
  openEnded(
    "adjustmentArea",
    JULY_2026,
    "2026-07-01",
    "국토교통부 공고 제2026-882호",
  ),
  openEnded("priceCap", NEVER_LIFTED, null, KEPT_IN_2023),
  {
    kind: "landPermit",
    areas: OCTOBER_2025,
    scope: "apartments",
    from: "2025-10-20",
    until: "2026-12-31",
    source: "국토교통부 공고 제2025-1219호",
  },
  {
    kind: "landPermit",
    areas: JULY_2026,
    scope: "apartments",
    from: "2026-07-05",
    until: "2027-12-31",
    source: "2026-07 토지거래허가구역 지정 공고",
  },
  {
    kind: "landPermit",
    areas: ["서울특별시"],
    only: ({ dong, name, method }) =>
      name.startsWith("성수전략") ||
      (method === "reconstruction" &&
        (dong === "압구정동" ||
          dong === "여의도동" ||
          /^목동\s?\d+단지/.test(name))),
    scope: "all",
    from: null,
    until: "2027-04-26",
    source: "서울특별시 압구정·여의도·목동·성수 토지거래허가구역 지정 공고",
  },
];

/** A designation needs checking once it has lapsed, or when it names a ward and the zone's is unknown. */
export function regulationsOf(
  place: RegulatedPlace,
  today: IsoDate,
): Regulation[] {
  const fullName = `${place.sido} ${place.district} `;
  const found = new Map<string, Regulation>();
  for (const { areas, only, ...designation } of DESIGNATIONS) {
    const { kind, scope, from, until } = designation;
    if (
      found.has(kind + scope) ||
      (from ?? today) > today ||
      only?.(place) === false
    )
      continue;
    const isInside = areas.some((area) => fullName.startsWith(`${area} `));
    if (!isInside && !areas.some((area) => area.startsWith(fullName))) continue;
    const state =
      isInside && (until ?? today) >= today ? "inForce" : "needsChecking";
    found.set(kind + scope, { ...designation, state, checkedOn: CHECKED_ON });
  }
  return [...found.values()];
}

/** Null while the only permit designations need checking. */
export function isPermitArea(regulations: Regulation[]): boolean | null {
  const permits = regulations.filter(({ kind }) => kind === "landPermit");
  if (permits.length === 0) return false;
  return permits.some(({ state }) => state === "inForce") ? true : null;
}
