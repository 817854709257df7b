import { rounded } from "../figures.js";
import { cycle } from "../lists.js";
import { NAME_STEMS } from "../plan/places.js";
import { distance } from "../plan/shapes.js";
import { randomFor, type Random } from "../random.js";
import { KINDS, type BuildingKind, type KindName } from "./building-kinds.js";
import { raiseBuildings, type Building } from "./buildings.js";
import type { Parcel } from "./parcels.js";

/** A parcel with what stands on it. */
export interface Site {
  parcel: Parcel;
  /** The neighbouring lot, where the building stands on both. */
  attached?: Parcel;
  areaM2: number;
  kind: BuildingKind;
  name?: string;
  ageYears: number;
  /** Pulled down for a project: it has past deals, but no entry in the register. */
  isDemolished: boolean;
  buildings: Building[];
}

export interface Blueprint {
  kind: KindName;
  ageYears: number;
  unitM2?: number;
}

export const isBuildable = ({ use }: Parcel) =>
  !["road", "stream", "forest", "park"].includes(use);

function kindOn({ use, areaM2, road }: Parcel, random: Random): KindName {
  if (use === "apartments") return "apartment";
  if (use === "school") return "school";
  if (use === "factories")
    return areaM2 > 1900 && random.chance(0.4)
      ? "knowledgeCenter"
      : random.pick(["factory", "factory", "warehouse"]);
  if (use === "strip" || use === "downtown")
    return areaM2 > 650 && random.chance(0.5)
      ? random.pick([
          "office",
          "office",
          "office",
          "officetel",
          "hotel",
          "mall",
        ])
      : "shops";
  if (random.chance((road?.width ?? 0) >= 10 ? 0.45 : 0.05))
    return random.pick(["cornerShop", "cornerShop", "shops"]);
  if (random.chance(0.004)) return "church";
  if (areaM2 > 180 && random.chance(use === "oldHouses" ? 0.3 : 0.2))
    return "villa";
  return random.chance(use === "oldHouses" ? 0.7 : 0.35)
    ? "detached"
    : "multiFamily";
}

function blueprintFor(parcel: Parcel, random: Random): Blueprint {
  const kind = kindOn(parcel, random);
  const usualAge = parcel.quarter?.ageYears ?? 25;
  if (kind === "apartment") return { kind, ageYears: usualAge };
  const isRebuilt =
    random.chance(parcel.quarter?.project ? 0.06 : 0.14) ||
    kind === "knowledgeCenter";
  const age =
    usualAge * (kind === "detached" ? 1.2 : 0.92) * random.wobble(0.17);
  return { kind, ageYears: isRebuilt ? random.between(1, 16) : age };
}

const touches = (a: Parcel, b: Parcel) =>
  a.shape.filter((corner) =>
    b.shape.some(({ at }) => distance(at, corner.at) < 0.01),
  ).length >= 2;

function nameOf(
  kind: BuildingKind,
  ageYears: number,
  serial: number,
): string | undefined {
  if (!kind.nameEndings) return undefined;
  const isOldComplex = kind === KINDS.apartment && ageYears > 30;
  const round = Math.floor(serial / NAME_STEMS.length);
  return `${cycle(NAME_STEMS, serial)}${isOldComplex ? "아파트" : cycle(kind.nameEndings, serial + round)}`;
}

/** Builds on all but a few parcels. Those in `fixed` get the building given there. */
export function buildSites(
  parcels: Parcel[],
  fixed: Map<Parcel, Blueprint>,
): Site[] {
  const sites: Site[] = [];
  const serials = new Map<BuildingKind, number>();
  for (const [index, parcel] of parcels.entries()) {
    if (!isBuildable(parcel) || parcel === sites.at(-1)?.attached) continue;
    const random = randomFor(`site ${parcel.pnu}`);
    const staysEmpty =
      parcel.areaM2 < 45 || (parcel.areaM2 < 3000 && random.chance(0.03));
    if (staysEmpty && !fixed.has(parcel)) continue;

    const blueprint = fixed.get(parcel) ?? blueprintFor(parcel, random);
    const kind = KINDS[blueprint.kind];
    const next = parcels[index + 1];
    const spreads =
      kind === KINDS.office &&
      next &&
      !fixed.has(next) &&
      touches(parcel, next) &&
      random.chance(0.4);
    const attached = spreads ? next : undefined;
    const areaM2 = rounded(parcel.areaM2 + (attached?.areaM2 ?? 0), 1);
    const serial = serials.get(kind) ?? 0;
    serials.set(kind, serial + 1);
    sites.push({
      parcel,
      attached,
      areaM2,
      kind,
      name: nameOf(kind, blueprint.ageYears, serial),
      ageYears: blueprint.ageYears,
      isDemolished: parcel.quarter?.project?.stage === "construction",
      buildings: raiseBuildings(
        `1099${100_000 + index}`,
        blueprint,
        areaM2,
        random,
      ),
    });
  }
  return sites;
}
