import type { Stage } from "@piljido/domain";
import { cycle } from "./lists.js";
import { SCRIPTED_WON } from "./market/scripted-deals.js";
import { lngLatOf, TOWN_CENTER } from "./plan/ground.js";
import { STATIONS } from "./plan/places.js";
import type { ProjectKind } from "./plan/projects.js";
import { cornersOf, middleOf } from "./plan/shapes.js";
import {
  shortAddressOf,
  streetAddressOf,
  type Parcel,
} from "./town/parcels.js";
import { buildTown, siteOn } from "./town/town.js";

export type Landmarks = ReturnType<typeof findLandmarks>;

/** Places that are the same on every day, for tests to rely on. */
export function findLandmarks() {
  const town = buildTown();
  const { roles } = town;
  const place = (parcel: Parcel) => ({
    pnu: parcel.pnu,
    at: lngLatOf(parcel.middle),
    lot: shortAddressOf(parcel),
    street: streetAddressOf(parcel),
    name: siteOn(town, parcel).name,
  });
  const zones = town.zones.map(({ name, kind, stage, lot }) => ({
    name,
    kind,
    stage,
    pnu: lot.pnu,
    at: lngLatOf(lot.middle),
  }));
  const zone = (kind: ProjectKind, stage: Stage) =>
    cycle(
      zones.filter((one) => one.kind === kind && one.stage === stage),
      0,
    );
  const trioBlock = cycle(roles.ageTrio, 0).block;

  return {
    center: TOWN_CENTER,
    /** A villa whose only deals are two sales of 59.5 m², the later one canceled. */
    twoSales: {
      ...place(roles.twoSales),
      activeWon: SCRIPTED_WON.active,
      canceledWon: SCRIPTED_WON.canceled,
    },
    /** A villa whose only deal was confirmed today. */
    newDeal: { ...place(roles.newDeal), priceWon: SCRIPTED_WON.newDeal },
    /** A villa whose only deal is 50 m² at 330,580,000 won. */
    fiftySquareMeters: place(roles.fiftySquareMeters),
    /** It has a picture, floors, a tenant on each floor and three masked sales. */
    shopBuilding: place(roles.shopBuilding),
    /** Apartments with sales, leases, official prices and land shares. */
    complex: place(roles.complex),
    /** A block of three buildings, aged 5, 25 and 35, with roads all around. */
    ageTrio: {
      at: lngLatOf(middleOf(trioBlock)),
      polygon: cornersOf(trioBlock).map(lngLatOf),
      parcels: roles.ageTrio.map(place),
    },
    zones,
    zoneWithEstimates: zone("redevelopment", "implementationApproved"),
    zoneWithoutEstimates: zone("reconstruction", "association"),
    stations: STATIONS.map(({ name, lines, at }) => ({
      name,
      lines,
      at: lngLatOf(at),
    })),
  };
}
