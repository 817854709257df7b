import { cycle } from "../lists.js";
import { surveyParcels, type Parcel } from "./parcels.js";
import { blueprintsFor, castRoles, type Roles } from "./roles.js";
import { buildSites, isBuildable, type Site } from "./sites.js";
import { drawZones, type Zone } from "./zones.js";

/** The town without its dates, which are worked out from today. It is the same on every day. */
export interface Town {
  parcels: Parcel[];
  sites: Site[];
  /** The sites that are still standing. */
  standing: Site[];
  emptyLots: Parcel[];
  zones: Zone[];
  roles: Roles;
}

export function buildTown(): Town {
  const parcels = surveyParcels();
  const roles = castRoles(parcels);
  const sites = buildSites(parcels, blueprintsFor(roles));
  const built = new Set(
    sites.flatMap(({ parcel, attached }) => [parcel, attached]),
  );
  return {
    parcels,
    sites,
    standing: sites.filter(({ isDemolished }) => !isDemolished),
    emptyLots: parcels.filter(
      (parcel) => isBuildable(parcel) && !built.has(parcel),
    ),
    zones: drawZones(sites),
    roles,
  };
}

export function siteOn(town: Town, parcel: Parcel): Site {
  return cycle(
    town.sites.filter((site) => site.parcel === parcel),
    0,
  );
}
