import type {
  IsoDate,
  PartialDate,
  PropertyType,
  ThemeCaseDto,
} from "@piljido/domain";
import { standardCostPerM2 } from "./construction-cost.js";

/** A live sale of a whole property, or of a share in one. */
export interface Sale {
  id: string;
  propertyType: PropertyType;
  date: IsoDate;
  priceWon: number;
  landAreaM2: number | null;
  floorAreaM2: number | null;
  buildYear: number | null;
  roadName: string | null;
  isShare: boolean;
}

export interface ResoldLot {
  pnu: string;
  areaM2: number;
  /** Oldest first. */
  sales: Sale[];
  buildings: { approvalDate: PartialDate; floorAreaM2: number }[];
}

export type FoundCase = Omit<
  ThemeCaseDto,
  "lotLabel" | "district" | "saleYear" | "holdingMonths"
>;

const SAME_LAND_TOLERANCE = 0.02;

/** House sales carry no share flag, so a sale of much less than the lot is taken for a share. */
const LEAST_SHARE_OF_LOT = 0.8;

function isSameLand(a: number, b: number): boolean {
  return Math.abs(a - b) <= SAME_LAND_TOLERANCE * Math.min(a, b);
}

function couldBeSaleOf(unplaced: Sale, known: Sale): boolean {
  if (unplaced.landAreaM2 === null || known.landAreaM2 === null) return true;
  if (isSameLand(unplaced.landAreaM2, known.landAreaM2)) return true;
  const agrees = (fact: "buildYear" | "roadName") =>
    unplaced[fact] === null ||
    known[fact] === null ||
    unplaced[fact] === known[fact];
  const isSameKind =
    (unplaced.propertyType === "land") === (known.propertyType === "land");
  return (
    unplaced.isShare &&
    isSameKind &&
    unplaced.landAreaM2 < known.landAreaM2 &&
    agrees("buildYear") &&
    agrees("roadName")
  );
}

function rebuildBetween(
  purchase: Sale,
  sale: Sale,
  lot: ResoldLot,
): FoundCase["rebuild"] {
  const boughtIn = Number(purchase.date.slice(0, 4));
  const isSameBuilding =
    purchase.buildYear !== null && purchase.buildYear === sale.buildYear;
  if (isSameBuilding || sale.propertyType === "land") return null;

  const isBetween = (date: PartialDate) =>
    date >= purchase.date.slice(0, date.length) &&
    date <= sale.date.slice(0, date.length);
  const approved = lot.buildings.filter(({ approvalDate }) =>
    isBetween(approvalDate),
  );
  const year =
    sale.buildYear ??
    Math.max(
      ...approved.map(({ approvalDate }) => Number(approvalDate.slice(0, 4))),
    );
  const floorAreaM2 =
    sale.floorAreaM2 ??
    approved.reduce((sum, building) => sum + building.floorAreaM2, 0);
  if (
    year < boughtIn ||
    floorAreaM2 === 0 ||
    floorAreaM2 === purchase.floorAreaM2
  )
    return null;
  return { year, floorAreaM2, wonPerM2: standardCostPerM2(year) };
}

/** Pairs a lot's consecutive sales. `unplaced` are the sales under its mask that found no parcel. */
export function findCases(lot: ResoldLot, unplaced: Sale[]): FoundCase[] {
  const wholeLandOf = ({ isShare, landAreaM2 }: Sale) =>
    !isShare && (landAreaM2 ?? 0) >= LEAST_SHARE_OF_LOT * lot.areaM2
      ? landAreaM2
      : null;
  // Two prices on one day leave the order of owners unknown.
  const hasRival = (sale: Sale) =>
    lot.sales.some(
      (other) => other.date === sale.date && other.priceWon !== sale.priceWon,
    );

  return lot.sales.flatMap((sale, index) => {
    const purchase = lot.sales[index - 1];
    if (
      !purchase ||
      purchase.priceWon === sale.priceWon ||
      hasRival(purchase) ||
      hasRival(sale)
    )
      return [];
    const [boughtM2, landAreaM2] = [wholeLandOf(purchase), wholeLandOf(sale)];
    if (!boughtM2 || !landAreaM2 || !isSameLand(boughtM2, landAreaM2))
      return [];
    const between = unplaced.filter(
      ({ date }) => date > purchase.date && date < sale.date,
    );
    if (
      between.some(
        (other) => couldBeSaleOf(other, purchase) || couldBeSaleOf(other, sale),
      )
    )
      return [];

    const rebuild = rebuildBetween(purchase, sale, lot);
    const buildCostWon = rebuild
      ? Math.round((rebuild.floorAreaM2 * rebuild.wonPerM2) / 10_000) * 10_000
      : 0;
    const profitWon = sale.priceWon - purchase.priceWon - buildCostWon;
    return {
      id: sale.id,
      pnu: lot.pnu,
      kind: profitWon < 0 ? "loss" : "exit",
      propertyType: sale.propertyType,
      landAreaM2,
      purchaseDate: purchase.date,
      purchaseWon: purchase.priceWon,
      buildCostWon,
      rebuild,
      saleDate: sale.date,
      saleWon: sale.priceWon,
      profitWon,
    };
  });
}
