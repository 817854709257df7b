import { addDays, daysBetween, type IsoDate } from "@piljido/domain";
import { yearsBefore } from "../figures.js";
import { randomFor, type Random } from "../random.js";
import type { Site } from "../town/sites.js";
import type { Town } from "../town/town.js";
import type { Zone } from "../town/zones.js";
import type { Deal } from "./deal.js";
import { FIRST_DAY } from "./prices.js";
import { newZoneDeals, scriptedDeals } from "./scripted-deals.js";
import { unitDeals } from "./unit-deals.js";
import { landDeals, wholeDeals } from "./whole-deals.js";

/** When the ministry began to publish each. */
const SINCE = {
  leases: "2011-01-01",
  cancellations: "2020-02-21",
  directDeals: "2021-11-01",
};
export const FILING_DAYS = 30;

function asFiled(deal: Deal, today: IsoDate, random: Random): Deal[] {
  const age = daysBetween(deal.date, today);
  const isNew = age <= FILING_DAYS && random.chance(0.15);
  if (deal.dealType !== "sale")
    return deal.date < SINCE.leases ? [] : [{ ...deal, isNew }];
  const isCanceled = deal.date >= SINCE.cancellations && random.chance(0.04);
  const isDirect = deal.date >= SINCE.directDeals && random.chance(0.09);
  const canceledOn = isCanceled
    ? addDays(deal.date, random.whole(1, Math.min(age - 1, 70)))
    : undefined;
  return deal.date < FIRST_DAY
    ? []
    : [{ ...deal, isNew, isDirect, canceledOn }];
}

/** How much more often than elsewhere a zone's homes have lately been sold. */
function bustleOf(zone: Zone | undefined, site: Site): number {
  if (!zone) return 1;
  if (zone.kind === "streetHousing") return 8;
  return site.kind.type === "apartment" ? 1.5 : 2.5;
}

export function tradeIn(town: Town, today: IsoDate): Deal[] {
  const scripted = scriptedDeals(town, today);
  const zones = new Map(
    town.zones.flatMap((zone) => zone.sites.map((site) => [site, zone])),
  );

  const ofBuildings = town.sites.flatMap((site) => {
    const { type, unitsM2 } = site.kind;
    if (!type || scripted.some((deal) => deal.site === site)) return [];
    const random = randomFor(`deals ${site.parcel.pnu}`);
    const zone = zones.get(site);
    const lastDay = site.isDemolished
      ? yearsBefore(today, zone?.reached.dispositionApproved ?? 0)
      : today;
    return (unitsM2 ? unitDeals : wholeDeals)(
      site,
      type,
      bustleOf(zone, site),
      today,
      random,
    )
      .filter(({ date }) => date < lastDay)
      .flatMap((deal) => asFiled(deal, today, random));
  });
  const ofLand = [
    ...town.emptyLots,
    ...town.parcels.filter(({ use }) => use === "forest"),
  ].flatMap((parcel) => {
    const random = randomFor(`deals ${parcel.pnu}`);
    return landDeals(parcel, today, random).flatMap((deal) =>
      asFiled(deal, today, random),
    );
  });
  return [...ofBuildings, ...ofLand, ...scripted, ...newZoneDeals(town, today)];
}
