import { addDays, type IsoDate } from "@piljido/domain";
import { YEAR_DAYS } from "../figures.js";
import { cycle } from "../lists.js";
import { unitsOf } from "../town/buildings.js";
import type { Parcel } from "../town/parcels.js";
import { siteOn, type Town } from "../town/town.js";
import type { Deal } from "./deal.js";
import { unitSale } from "./unit-deals.js";
import { wholeSale } from "./whole-deals.js";

export const SCRIPTED_WON = {
  active: 540_000_000,
  canceled: 720_000_000,
  newDeal: 685_000_000,
  fiftySquareMeters: 330_580_000,
};

/** All the deals of the parcels that tests rely on. */
export function scriptedDeals(town: Town, today: IsoDate): Deal[] {
  const { twoSales, newDeal, fiftySquareMeters, shopBuilding } = town.roles;
  function villaSale(
    parcel: Parcel,
    floor: number,
    daysAgo: number,
    priceWon: number,
  ): Deal {
    const site = siteOn(town, parcel);
    const unit = cycle(
      unitsOf(site).filter((candidate) => candidate.floor === floor),
      0,
    );
    return {
      ...unitSale(site, "villa", unit, daysAgo / YEAR_DAYS, today),
      priceWon,
    };
  }
  return [
    villaSale(twoSales, 2, 130, SCRIPTED_WON.active),
    {
      ...villaSale(twoSales, 3, 60, SCRIPTED_WON.canceled),
      canceledOn: addDays(today, -35),
    },
    { ...villaSale(newDeal, 3, 9, SCRIPTED_WON.newDeal), isNew: true },
    villaSale(fiftySquareMeters, 2, 75, SCRIPTED_WON.fiftySquareMeters),
    ...[15.2, 8.6, 0.7].map((yearsAgo) =>
      wholeSale(siteOn(town, shopBuilding), "commercial", yearsAgo, today),
    ),
  ];
}

/** One sale published today in each zone whose homes are still traded. */
export function newZoneDeals(town: Town, today: IsoDate): Deal[] {
  return town.zones.flatMap(({ sites }, index) => {
    const site = sites.find(
      (candidate) => unitsOf(candidate).length > 0 && !candidate.isDemolished,
    );
    if (!site?.kind.type) return [];
    return {
      ...unitSale(
        site,
        site.kind.type,
        cycle(unitsOf(site), -1),
        (4 + index) / YEAR_DAYS,
        today,
      ),
      isNew: true,
    };
  });
}
