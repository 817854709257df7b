import type { IsoDate } from "../api/common.js";
import type { BuildingDto } from "../api/parcels.js";
import type { ZoneDto } from "../api/zones.js";
import { stageDateOf } from "./zone-law.js";

export interface CostInputs {
  priceWon: number | null;
  /** 감정평가액. */
  appraisalWon: number | null;
  /** 비례율. */
  ratePct: number | null;
  /** What the new flat costs a member. */
  memberPriceWon: number | null;
  /** A tenant's deposit or a loan that the buyer takes over. */
  depositWon: number | null;
}

export interface RenewalCost {
  /** 권리가액. */
  entitlementWon: number | null;
  /** Over the entitlement, not over the appraisal. */
  premiumWon: number | null;
  /** 분담금. Negative is a refund. */
  contributionWon: number | null;
  cashNeededWon: number | null;
  /** Before tax and interest. */
  totalWon: number | null;
}

function minus(won: number | null, lessWon: number | null): number | null {
  return won === null || lessWon === null ? null : won - lessWon;
}

/** What buying into a renewal project costs. A figure is unknown while any of its inputs is. */
export function renewalCost({
  priceWon,
  appraisalWon,
  ratePct,
  memberPriceWon,
  depositWon,
}: CostInputs): RenewalCost {
  const entitlementWon =
    appraisalWon === null || ratePct === null
      ? null
      : Math.round((appraisalWon * ratePct) / 100);
  const contributionWon = minus(memberPriceWon, entitlementWon);
  return {
    entitlementWon,
    premiumWon: minus(priceWon, entitlementWon),
    contributionWon,
    cashNeededWon: minus(priceWon, depositWon),
    totalWon:
      priceWon === null || contributionWon === null
        ? null
        : priceWon + contributionWon,
  };
}

/**
 * 권리산정기준일. Where none is published, it is the designation day at the latest (도시정비법 77).
 * 신속통합기획 and 도심복합 set it by the day that they choose a site.
 */
export function latestRightsCutoff(
  zone: Pick<ZoneDto, "projectType" | "rightsCutoffDate" | "stageDates">,
): IsoDate | null {
  const setsItEarly = ["rapidIntegrated", "urbanPublic"].includes(
    zone.projectType,
  );
  return (
    zone.rightsCutoffDate ??
    (setsItEarly ? stageDateOf(zone, "candidate") : null) ??
    stageDateOf(zone, "designated")
  );
}

/** An approval known only by year or month counts if any day of it is later. */
export function mayBeBuiltAfter(
  {
    approvalDate,
    underConstruction,
  }: Pick<BuildingDto, "approvalDate" | "underConstruction">,
  cutoff: IsoDate,
): boolean {
  if (approvalDate === null) return underConstruction;
  const lastDay = approvalDate + "YYYY-12-31".slice(approvalDate.length);
  return underConstruction || lastDay > cutoff;
}
