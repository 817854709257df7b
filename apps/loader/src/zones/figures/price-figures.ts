import { hasReached, ZONE_FIGURES } from "@piljido/domain";
import type {
  InvestmentScale,
  Period,
  PriceBasis,
  PriceFigure,
  ProjectMethod,
  PropertyType,
  Stage,
} from "@piljido/domain";

/** A zone's sales of one type over the year, on one basis. */
export interface SaleGroup {
  propertyType: PropertyType;
  basis: PriceBasis;
  count: number;
  medianWon: number;
  medianWonPerPyeong: number;
}

export interface PricedZone {
  method: ProjectMethod | null;
  rebuilds: "apartments" | "houses" | null;
  stage: Stage;
}

const HOME_TYPES: PropertyType[] = [
  "apartment",
  "villa",
  "detached",
  "multiFamily",
];

function mostTraded(groups: SaleGroup[], minimum: number): SaleGroup[] {
  return groups
    .filter(
      ({ propertyType, count }) =>
        HOME_TYPES.includes(propertyType) && count >= minimum,
    )
    .sort(
      (a, b) =>
        b.count - a.count ||
        HOME_TYPES.indexOf(a.propertyType) -
          HOME_TYPES.indexOf(b.propertyType) ||
        a.basis.localeCompare(b.basis),
    );
}

/** Apartment 재건축 trades by floor space; elsewhere buyers pay for the land. Under construction, only rights are sold. */
export function priceFigureOf(
  zone: PricedZone,
  groups: SaleGroup[],
  period: Period,
): PriceFigure | null {
  if (hasReached(zone.stage, "construction")) return null;
  const standsAsApartments =
    zone.rebuilds !== "houses" &&
    mostTraded(groups, 1)[0]?.propertyType === "apartment";
  const enough = mostTraded(groups, ZONE_FIGURES.minPriceSales);
  const chosen =
    zone.method === "reconstruction" && standsAsApartments
      ? enough.find(
          ({ propertyType, basis }) =>
            propertyType === "apartment" && basis === "exclusiveArea",
        )
      : (enough.find(
          ({ propertyType, basis }) =>
            propertyType !== "apartment" &&
            (basis === "landArea" || basis === "landShare"),
        ) ?? enough.find(({ propertyType }) => propertyType === "villa"));
  if (!chosen) return null;
  const { propertyType, basis, count, medianWonPerPyeong } = chosen;
  return {
    propertyType,
    dealType: "sale",
    basis,
    wonPerPyeong: medianWonPerPyeong,
    count,
    period,
  };
}

export function investmentScaleOf(
  groups: SaleGroup[],
  period: Period,
): InvestmentScale | null {
  const [chosen] = mostTraded(groups, ZONE_FIGURES.minInvestmentSales);
  return chosen
    ? {
        propertyType: chosen.propertyType,
        won: Math.round(chosen.medianWon),
        count: chosen.count,
        period,
      }
    : null;
}
