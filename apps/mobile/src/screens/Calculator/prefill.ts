import {
  ASSUMED_RATE_PCT,
  monthsBetween,
  stageDateOf,
  ZONE_FIGURES,
  type CostInputs,
  type DealType,
  type EntitlementEstimateDto,
  type IsoDate,
  type ParcelDto,
  type ZoneDto,
} from "@piljido/domain";
import { dotted } from "../../i18n/dotted";
import type { Wording } from "../../i18n/wording";
import {
  estimatedHome,
  sampleOf,
  typicalPrice,
} from "../../components/zones/zoneWords";

export interface Known {
  zone: ZoneDto;
  /** The lot that was asked about, whether or not it has loaded. */
  pnu?: string;
  parcel?: ParcelDto;
  estimate?: EntitlementEstimateDto;
}

interface Start {
  /** Null where the source only tells whom to ask. */
  value: number | null;
  source: string;
}

export type Prefill = Partial<Record<keyof CostInputs, Start>>;

/** The lot's whole, standing deals of the past year, newest first. */
function recentDeals(
  parcel: ParcelDto | undefined,
  dealType: DealType,
  today: IsoDate,
) {
  return (parcel?.history.deals.items ?? []).filter(
    (deal) =>
      deal.dealType === dealType &&
      deal.status === "active" &&
      !deal.isShare &&
      !deal.isBulk &&
      monthsBetween(deal.contractDate, today) < ZONE_FIGURES.priceMonths,
  );
}

/** What each field starts at, and where that came from. A field that nothing is known for stays blank. */
export function prefillOf(
  { zone, pnu, parcel, estimate }: Known,
  today: IsoDate,
  wording: Wording,
): Prefill {
  const { t, format } = wording;
  const ratePct = zone.proportionalRatePct ?? ASSUMED_RATE_PCT;
  const [sale] = recentDeals(parcel, "sale", today);
  const lease = recentDeals(parcel, "jeonse", today).find(
    ({ areaM2 }) => areaM2 !== null && areaM2 === sale?.areaM2,
  );

  function price(): Start | undefined {
    if (sale) {
      const source = t("calculator.source.sale", {
        date: format.fullDate(sale.contractDate),
      });
      return {
        value: sale.priceWon,
        source: dotted(
          source,
          sale.areaM2 !== null && format.shortArea(sale.areaM2),
        ),
      };
    }
    // One lot can be worth many times the zone's typical home.
    const scale = pnu ? null : zone.investmentScale;
    return scale
      ? {
          value: typicalPrice(scale),
          source: dotted(
            t("calculator.source.median"),
            ...sampleOf(scale, wording),
            format.period(scale.period),
          ),
        }
      : undefined;
  }

  function appraisal(): Start | undefined {
    if (!estimate) {
      const fixedOn = stageDateOf(zone, "implementationApproved");
      return fixedOn
        ? {
            value: null,
            source: t("calculator.source.appraised", {
              date: format.fullDate(fixedOn),
            }),
          }
        : undefined;
    }

    // The estimate for the very home that was sold fits its price better than the lot's typical unit.
    const ofSale = zone.entitlement?.premiums.find(
      ({ dealId }) => dealId === sale?.id,
    );
    const scale = (ofSale ?? estimate).estimatedWon / estimate.estimatedWon;
    const appraised = (entitledWon: number) =>
      Number(((entitledWon * scale * 100) / ratePct).toPrecision(3));
    const range = t("zones.range", {
      min: format.shortMoney(appraised(estimate.lowWon)),
      max: format.shortMoney(appraised(estimate.highWon)),
    });
    return {
      value: appraised(estimate.estimatedWon),
      source: dotted(
        t("calculator.source.estimate"),
        range,
        !ofSale && estimatedHome(estimate, wording),
      ),
    };
  }

  return {
    priceWon: price(),
    appraisalWon: appraisal(),
    ratePct: {
      value: ratePct,
      source: t(
        zone.proportionalRatePct === null
          ? "zones.entitlement.rateAssumed"
          : "zones.entitlement.ratePublished",
      ),
    },
    depositWon: lease
      ? {
          value: lease.priceWon,
          source: t("calculator.source.jeonse", {
            date: format.fullDate(lease.contractDate),
          }),
        }
      : { value: 0, source: t("calculator.source.noDeposit") },
  };
}
