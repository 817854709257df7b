import { lotNumberOf, STAGES, type Stage } from "@piljido/domain";
import { cycle, least } from "../lists.js";
import { NAME_STEMS } from "../plan/places.js";
import {
  PROJECTS,
  rebuildsApartments,
  STREET_HOUSING_STAGES,
  type Project,
} from "../plan/projects.js";
import { areaOf, distance, middleOf, type Shape } from "../plan/shapes.js";
import { randomFor, type Random } from "../random.js";
import { unitsOf } from "./buildings.js";
import { groundAreaOf, type Parcel } from "./parcels.js";
import type { Site } from "./sites.js";

export interface Zone extends Project {
  name: string;
  shape: Shape;
  areaM2: number;
  /** The lot by which the tables locate it. */
  lot: Parcel;
  sites: Site[];
  /** How many years ago it reached each stage. */
  reached: Partial<Record<Stage, number>>;
  members: number;
  households: number;
  rentalHomes: number;
  contract?: { builder: string; plannedName: string; costWon: number };
}

const BUILDERS = [
  { builder: "늘채움건설", brand: "채움" },
  { builder: "한들메건설", brand: "들메뜰" },
  { builder: "온새미건설", brand: "온새미" },
  { builder: "보람솔건설", brand: "솔뜨락" },
];

function historyOf({ kind, stage }: Project, random: Random): Zone["reached"] {
  const first =
    kind === "streetHousing"
      ? "association"
      : stage === "candidate"
        ? stage
        : "designated";
  const reached: Zone["reached"] = {};
  let yearsAgo = stage === "completed" ? 2.5 : random.between(0.6, 2.2);
  for (const passed of STAGES.slice(
    STAGES.indexOf(first),
    STAGES.indexOf(stage) + 1,
  ).toReversed()) {
    reached[passed] = yearsAgo;
    yearsAgo += random.between(1.3, 3.2);
  }
  return reached;
}

function nameOf(
  { kind }: Project,
  { parcel, name }: Site,
  serial: number,
): string {
  const place = `${parcel.dong.name} ${lotNumberOf(parcel.pnu)}`;
  if (rebuildsApartments(kind) && name) return name;
  if (kind === "moaTown") return `${place} 모아타운`;
  if (kind === "streetHousing") return `${place} 가로주택`;
  return kind === "urbanPublic"
    ? "여울나루역 도심복합"
    : `${parcel.dong.stem}${serial + 1}`;
}

function zoneOf(
  { project, shape, sites }: { project: Project; shape: Shape; sites: Site[] },
  serial: number,
): Zone {
  const random = randomFor(`zone ${serial}`);
  const central = least(sites, ({ parcel }) =>
    distance(parcel.middle, middleOf(shape)),
  );
  const areaM2 = groundAreaOf(shape);
  const members = sites.reduce(
    (sum, site) => sum + Math.max(1, unitsOf(site).length),
    0,
  );
  const households = Math.round(
    Math.max(members * 1.5, areaM2 / 38) * random.between(1, 1.15),
  );
  const reached = historyOf(project, random);
  const { builder, brand } = cycle(BUILDERS, serial);
  const contract = {
    builder,
    plannedName: `${central.parcel.dong.stem} ${brand} ${cycle(NAME_STEMS, serial + 10)}`,
    costWon: households * random.whole(40, 55) * 10_000_000,
  };
  return {
    ...project,
    name: nameOf(project, central, serial),
    shape,
    areaM2,
    lot: central.parcel,
    sites,
    reached,
    members,
    households,
    rentalHomes: Math.round(households * 0.16),
    contract: reached.association ? contract : undefined,
  };
}

export function drawZones(allSites: Site[]): Zone[] {
  const quarters = [
    ...new Set(allSites.flatMap(({ parcel }) => parcel.quarter ?? [])),
  ];
  const areas = PROJECTS.flatMap((project) =>
    quarters
      .filter((quarter) => quarter.project === project)
      .map((quarter) => ({
        project,
        shape: quarter.shape,
        sites: allSites.filter(({ parcel }) => parcel.quarter === quarter),
      })),
  );
  const streetHousing = areas
    .filter(({ project }) => project.kind === "moaTown")
    .flatMap(({ project, sites }) => {
      const blocks = [
        ...new Set(sites.map(({ parcel }) => parcel.block)),
      ].toSorted((a, b) => areaOf(b) - areaOf(a));
      return STREET_HOUSING_STAGES.map((stage, index) => ({
        project: { ...project, kind: "streetHousing" as const, stage },
        shape: cycle(blocks, index),
        sites: sites.filter(({ parcel }) => parcel.block === blocks[index]),
      }));
    });
  return [...areas, ...streetHousing].map(zoneOf);
}
