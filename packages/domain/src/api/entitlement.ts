import type { IsoDate, Page } from "./common.js";
import type { PropertyType } from "./deals.js";

export interface EntitlementEstimateDto {
  zoneId: string;
  pnu: string;
  lotLabel: string;
  propertyType: PropertyType;
  /** True for villas, whose figures are for one typical unit. */
  perUnit: boolean;
  /** That unit's exclusive area, or a house's land. */
  areaM2?: number | null;
  rank: number;
  appraisalWon: number;
  /** The appraisal times the 비례율, between `lowWon` and `highWon`. */
  estimatedWon: number;
  lowWon: number;
  highWon: number;
  premiumWon: number | null;
  asOf: IsoDate;
}

export interface SalePremium {
  dealId: string;
  pnu: string;
  lotLabel: string;
  propertyType: PropertyType;
  contractDate: IsoDate;
  priceWon: number;
  estimatedWon: number;
  premiumWon: number;
}

export interface Entitlement {
  /** The day whose prices are estimated: that of implementation approval, once there is one. */
  asOf: IsoDate;
  proportionalRatePct: number;
  /** No 비례율 is published, so 100% was taken. */
  rateIsAssumed: boolean;
  /** The first page of `GET /zones/{id}/estimates`, which also takes `pnu`. */
  estimates: Page<EntitlementEstimateDto>;
  /** The past year's. */
  premiums: SalePremium[];
  /** A type that does not pass has no estimates and no premiums. */
  accuracy: {
    propertyType: PropertyType;
    medianErrorPct: number;
    baselineErrorPct: number;
    testedSales: number;
    passes: boolean;
  }[];
}
