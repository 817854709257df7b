import { UNIT_PROPERTY_TYPES } from "@piljido/domain";
import type { DealCounts, PropertyType, UnitSize } from "@piljido/domain";

/** A lot's deals of one type and exact area. */
export interface TradedArea extends DealCounts {
  type: PropertyType;
  area: number;
}

/** A lot's registered units of one type and exact area. */
export interface RegisteredArea {
  type: PropertyType | null;
  area: number;
  units: number;
  lowShare: number | null;
  highShare: number | null;
  prices: UnitSize["officialPrices"];
}

/** A size reaches this far above its smallest area, so 84.2 and 84.99 m² are one. */
const SIZE_SPREAD = 1.02;
const SAME_AREA_M2 = 0.05;

function spansOf(areas: number[]): { areaMin: number; areaMax: number }[] {
  const spans: ReturnType<typeof spansOf> = [];
  for (const area of areas.toSorted((a, b) => a - b)) {
    const span = spans.at(-1);
    if (span && area <= span.areaMin * SIZE_SPREAD) span.areaMax = area;
    else spans.push({ areaMin: area, areaMax: area });
  }
  return spans;
}

function countsOf(traded: TradedArea[]): DealCounts {
  const sum = (kind: keyof DealCounts) =>
    traded.reduce((count, row) => count + row[kind], 0);
  return {
    total: sum("total"),
    sale: sum("sale"),
    jeonse: sum("jeonse"),
    monthly: sum("monthly"),
    canceled: sum("canceled"),
  };
}

function registerFacts(
  registered: RegisteredArea[],
): Pick<UnitSize, "unitCount" | "landShareM2" | "officialPrices"> {
  const shares = registered
    .flatMap((row) => [row.lowShare, row.highShare])
    .filter((share) => share !== null);
  const prices = registered.flatMap((row) => row.prices);
  return {
    unitCount: registered.reduce((count, row) => count + row.units, 0) || null,
    landShareM2:
      shares.length > 0
        ? { low: Math.min(...shares), high: Math.max(...shares) }
        : null,
    officialPrices: [...new Set(prices.map(({ year }) => year))]
      .sort()
      .map((year) => {
        const bounds = prices
          .filter((price) => price.year === year)
          .flatMap((price) => [price.lowWon, price.highWon]);
        return {
          year,
          lowWon: Math.min(...bounds),
          highWon: Math.max(...bounds),
        };
      }),
  };
}

/** Deals decide a unit's type, since it is by their type that users filter. The register comes next. */
function withTypes(
  registered: RegisteredArea[],
  traded: TradedArea[],
  byBuilding: PropertyType | null,
): RegisteredArea[] {
  const dealsOf = (type: PropertyType) =>
    countsOf(traded.filter((row) => row.type === type)).total;
  const [mostTraded] = UNIT_PROPERTY_TYPES.filter(dealsOf).sort(
    (a, b) => dealsOf(b) - dealsOf(a),
  );
  return registered.map((row) => {
    const sameArea = traded.filter(
      ({ area }) => Math.abs(area - row.area) <= SAME_AREA_M2,
    );
    const soldAs =
      sameArea.find(({ type }) => type === row.type) ?? sameArea[0];
    return {
      ...row,
      type: soldAs?.type ?? row.type ?? mostTraded ?? byBuilding,
    };
  });
}

/** By type, then smallest first. */
export function unitSizes(
  traded: TradedArea[],
  registered: RegisteredArea[],
  typeByBuilding: PropertyType | null,
): UnitSize[] {
  const typed = withTypes(registered, traded, typeByBuilding);
  return UNIT_PROPERTY_TYPES.flatMap((propertyType) => {
    const deals = traded.filter(({ type }) => type === propertyType);
    const units = typed.filter(({ type }) => type === propertyType);
    return spansOf([...deals, ...units].map(({ area }) => area)).map((span) => {
      const isInside = ({ area }: { area: number }) =>
        area >= span.areaMin && area <= span.areaMax;
      return {
        propertyType,
        ...span,
        counts: countsOf(deals.filter(isInside)),
        ...registerFacts(units.filter(isInside)),
      };
    });
  });
}
