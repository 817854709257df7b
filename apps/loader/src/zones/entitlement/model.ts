import { quantile } from "simple-statistics";
import { placeReader, type Comparable } from "./comparables.js";
import { ageOf, featuresOf, type Home, type Sale } from "./features.js";
import { fitRegression, predict, type Regression } from "./regression.js";

export interface Model {
  comparables: Comparable[];
  regression: Regression;
}

const logPricePerM2 = ({ priceWon, areaM2 }: Sale) =>
  Math.log(priceWon / areaM2);

/**
 * As an appraiser works: a first regression adjusts each sale for what sets its home apart, and a
 * second weighs a home's features together with the adjusted sales around it. Nothing is random.
 */
export function train(sales: Sale[]): Model {
  const targets = sales.map(logPricePerM2);
  const adjustment = fitRegression(sales.map(featuresOf), targets);
  const comparables = sales.map((sale) => {
    const { pnu, x, y, areaM2 } = sale;
    return {
      pnu,
      x,
      y,
      areaM2,
      age: ageOf(sale),
      excess: logPricePerM2(sale) - predict(adjustment, featuresOf(sale)),
    };
  });
  const placeOf = placeReader(comparables);
  return {
    comparables,
    regression: fitRegression(
      sales.map((sale) => [...featuresOf(sale), ...placeOf(sale).levels]),
      targets,
    ),
  };
}

/** Gives a home's value in won, or null where too few sales lie near it or are of its size. */
export function appraiser({
  comparables,
  regression,
}: Model): (home: Home) => number | null {
  const placeOf = placeReader(comparables);
  const [smallest = 0, largest = 0] = quantile(
    comparables.map(({ areaM2 }) => areaM2),
    [0.01, 0.99],
  );
  return (home) => {
    if (home.areaM2 < smallest || home.areaM2 > largest) return null;
    const { levels, isWellKnown } = placeOf(home);
    return isWellKnown
      ? home.areaM2 *
          Math.exp(predict(regression, [...featuresOf(home), ...levels]))
      : null;
  };
}
