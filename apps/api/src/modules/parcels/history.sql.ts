import type { DealCounts, IsoDate, Period, PriceFigure } from "@piljido/domain";
import { DEFAULT_PAGE_SIZE } from "../../common/index.js";
import { newestDealsSql, type DealRow } from "../deals/deal-row.js";

export type MonthTotal = [month: IsoDate, count: number, wonPerM2Sum: number];

/** The live, whole deals of one property type, deal type and basis. */
export interface PriceGroupRow extends Pick<
  PriceFigure,
  "propertyType" | "dealType" | "basis"
> {
  isMain: boolean;
  months: MonthTotal[];
  /** Means over the 12 months that end at the group's newest deal. */
  lastYear: {
    count: number;
    wonPerM2: number;
    priceWon: number;
    period: Period;
  };
}

export interface HistoryRow {
  totals: {
    counts: DealCounts;
    hasUnitDeals: boolean;
    priceGroups: PriceGroupRow[];
  };
  newestDeals: DealRow[];
}

/** The columns of `HistoryRow`, for a parcel named `p`. */
export const HISTORY = `
  coalesce((SELECT totals::json FROM busy_lot WHERE pnu = p.pnu), (SELECT totals FROM lot_totals(p.pnu))) AS totals,
  ${newestDealsSql("FROM deal d WHERE d.pnu = p.pnu", DEFAULT_PAGE_SIZE + 1)} AS "newestDeals"`;
