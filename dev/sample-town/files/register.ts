import type { IsoDate } from "@piljido/domain";
import {
  registerBulkFile,
  registerLot,
  type BulkRow,
} from "@piljido/file-writers";
import { undashed, yearsBefore } from "../figures.js";
import { times } from "../lists.js";
import { HOME_UNIT_TYPES } from "../market/unit-deals.js";
import { randomFor } from "../random.js";
import {
  KINDS,
  SHOPS,
  type BuildingKind,
  type Coded,
} from "../town/building-kinds.js";
import type { Building } from "../town/buildings.js";
import { lotAddressOf, type Parcel } from "../town/parcels.js";
import type { Site } from "../town/sites.js";
import type { Town } from "../town/town.js";
import { editionOf, type Files } from "./files.js";
import {
  addressCells,
  areaCells,
  floorCells,
  floorLabel,
  MAIN_BUILDING,
  roadCells,
  structureCells,
  titleKindCells,
} from "./register-cells.js";

const FLOOR_USES = new Map<BuildingKind, Coded>([
  [KINDS.detached, ["01001", "단독주택"]],
  [KINDS.multiFamily, ["01003", "다가구주택"]],
  [KINDS.apartment, ["02001", "아파트"]],
  [KINDS.villa, ["02003", "다세대주택"]],
  [KINDS.officetel, ["14202", "오피스텔"]],
]);

export const floorUseOf = ({ kind }: Site) => FLOOR_USES.get(kind) ?? kind.use;

function titleRow(site: Site, building: Building, today: IsoDate): BulkRow {
  const { key, block, footprintM2, floors, basements, units } = building;
  const families =
    site.kind === KINDS.multiFamily
      ? floors * 2
      : Number(site.kind === KINDS.detached);
  return {
    0: [key, ...titleKindCells(site), ...addressCells(site)],
    16: [
      site.attached ? 1 : 0,
      ...roadCells(site),
      block && `${block}동`,
      ...MAIN_BUILDING,
    ],
    25: [
      ...areaCells(site.areaM2, footprintM2, floors, basements),
      ...structureCells(site),
    ],
    34: [...site.kind.use, floorUseOf(site)[1], 10, "(철근)콘크리트"],
    40: [
      HOME_UNIT_TYPES.includes(site.kind.type) ? units.length : 0,
      families,
      floors * 3 + 0.8,
      floors,
      basements,
    ],
    58: [1, 0.8, 0].map((earlier) =>
      undashed(yearsBefore(today, site.ageYears + earlier)),
    ),
    74: [undashed(editionOf(today))],
  };
}

function floorRows(site: Site, building: Building, today: IsoDate): BulkRow[] {
  const { key, block, floors, basements, footprintM2 } = building;
  const shared = {
    0: [key, ...addressCells(site)],
    12: [...roadCells(site), block && `${block}동`],
    32: [undashed(editionOf(today))],
  };
  return [
    ...times(basements, (index) => -1 - index),
    ...times(floors, (index) => index + 1),
  ].map((floor) => ({
    ...shared,
    18: [...floorCells(floor), floorLabel(floor), ...structureCells(site)],
    25: site.kind === KINDS.office && floor <= 2 ? SHOPS : floorUseOf(site),
    28: [footprintM2, ...MAIN_BUILDING, 0],
  }));
}

function attachedLotRows(
  site: Site,
  { key }: Building,
  today: IsoDate,
): BulkRow[] {
  if (!site.attached) return [];
  return [
    {
      0: [key, ...titleKindCells(site), ...addressCells(site)],
      16: [...roadCells(site), 1, "일반", ...registerLot(site.attached.pnu)],
      32: [undashed(editionOf(today))],
    },
  ];
}

function permitRow(parcel: Parcel, today: IsoDate): BulkRow {
  const random = randomFor(`permit ${parcel.pnu}`);
  const kind =
    parcel.use === "factories"
      ? KINDS.factory
      : random.pick([KINDS.villa, KINDS.shops, KINDS.cornerShop]);
  const started = random.between(0.1, 1.1);
  return {
    0: [
      `100${parcel.pnu}`,
      `${lotAddressOf(parcel)}번지`,
      null,
      ...registerLot(parcel.pnu),
    ],
    19: [
      "0100",
      "신축",
      ...areaCells(
        parcel.areaM2,
        parcel.areaM2 * kind.coverage,
        random.whole(...kind.floors),
        1,
      ),
      1,
      0,
      ...kind.use,
    ],
    37: [started, started + 0.3].map((yearsAgo) =>
      undashed(yearsBefore(today, yearsAgo)),
    ),
    40: [undashed(editionOf(today))],
  };
}

export function registerFiles(town: Town, today: IsoDate): Files {
  const ofBuildings = (
    rowsOf: (site: Site, building: Building, today: IsoDate) => BulkRow[],
  ) =>
    town.standing.flatMap((site) =>
      site.buildings.flatMap((building) => rowsOf(site, building, today)),
    );
  const beingBuilt = town.emptyLots.filter(
    ({ areaM2, quarter }, index) =>
      areaM2 > 150 && !quarter?.project && index % 2 === 0,
  );
  return {
    "mart_djy_03.txt": registerBulkFile(
      "titles",
      ofBuildings((site, building) => [titleRow(site, building, today)]),
    ),
    "mart_djy_04.txt": registerBulkFile("floors", ofBuildings(floorRows)),
    "mart_djy_05.txt": registerBulkFile(
      "attachedLots",
      ofBuildings(attachedLotRows),
    ),
    "mart_kcy_01.txt": registerBulkFile(
      "permits",
      beingBuilt.map((parcel) => permitRow(parcel, today)),
    ),
  };
}
