import type { IsoDate, PropertyType } from "@piljido/domain";
import { rounded, roundPrice } from "../figures.js";
import { cycle } from "../lists.js";
import type { Random } from "../random.js";
import type { Parcel } from "../town/parcels.js";
import type { Site } from "../town/sites.js";
import { buildYearOf, dealTimes, leaseOf, saleOf, type Deal } from "./deal.js";
import { buildingValueOf, landValueOf } from "./prices.js";

const EARLIER_BUILDING = { lifeYears: 34, sizeShare: 0.45 };
const FORCED_SALE_SHARE = 0.72;

/** A sale from before today's building describes the smaller one that stood there. */
export function wholeSale(
  site: Site,
  type: PropertyType,
  yearsAgo: number,
  today: IsoDate,
  luck = 1,
): Deal {
  const isEarlier = yearsAgo > site.ageYears;
  const older = isEarlier ? EARLIER_BUILDING.lifeYears : 0;
  const areaM2 = rounded(
    cycle(site.buildings, 0).floorAreaM2 *
      (isEarlier ? EARLIER_BUILDING.sizeShare : 1),
    2,
  );
  const value =
    site.areaM2 * landValueOf(site.parcel) +
    buildingValueOf(areaM2, site.ageYears + older - yearsAgo);
  return {
    ...saleOf(site.parcel, value * luck, yearsAgo, today),
    site,
    type,
    areaM2,
    buildYear: buildYearOf(site, today) - older,
  };
}

/** A developer buys, rebuilds and sells, and now and then has to sell cheaply. */
function developerSales(
  site: Site,
  type: PropertyType,
  today: IsoDate,
  random: Random,
): Deal[] {
  const soldAt = Math.max(0.1, site.ageYears - random.between(0.4, 2.5));
  return [
    wholeSale(
      site,
      type,
      site.ageYears + random.between(1.1, 2),
      today,
      random.wobble(0.05),
    ),
    wholeSale(
      site,
      type,
      soldAt,
      today,
      random.chance(0.2) ? FORCED_SALE_SHARE : random.between(1.1, 1.3),
    ),
  ];
}

export function wholeDeals(
  site: Site,
  type: PropertyType,
  bustle: number,
  today: IsoDate,
  random: Random,
): Deal[] {
  const isHome = type === "detached" || type === "multiFamily";
  if (site.ageYears < 14 && random.chance(isHome ? 0.06 : 0.3))
    return developerSales(site, type, today, random);

  const sale = (yearsAgo: number) =>
    wholeSale(site, type, yearsAgo, today, random.wobble(0.08));
  const expected = isHome
    ? { ever: 0.3, lately: 0.12 * bustle }
    : { ever: 0.6, lately: 0.12 };
  const sales = dealTimes(expected, today, random).map((yearsAgo) => {
    const deal = sale(yearsAgo);
    return !isHome && random.chance(0.05)
      ? { ...deal, isShare: true, priceWon: roundPrice(deal.priceWon / 2) }
      : deal;
  });
  const leases = dealTimes(
    { ever: 0, lately: type === "multiFamily" ? 0.06 : 0 },
    today,
    random,
  ).map((yearsAgo) => {
    const deal = sale(yearsAgo);
    return leaseOf(
      {
        ...deal,
        areaM2: rounded(deal.areaM2 / 9, 2),
        priceWon: deal.priceWon / 11,
      },
      yearsAgo,
      random,
    );
  });
  return [...sales, ...leases];
}

export function landDeals(
  parcel: Parcel,
  today: IsoDate,
  random: Random,
): Deal[] {
  return dealTimes({ ever: 0.6, lately: 0.2 }, today, random).map(
    (yearsAgo) => {
      const isShare = random.chance(parcel.use === "forest" ? 0.6 : 0.1);
      const areaM2 = rounded(
        parcel.areaM2 / (isShare ? random.whole(3, 8) : 1),
        2,
      );
      const value = areaM2 * landValueOf(parcel) * random.wobble(0.08);
      return {
        ...saleOf(parcel, value, yearsAgo, today),
        type: "land",
        areaM2,
        isShare,
      };
    },
  );
}
