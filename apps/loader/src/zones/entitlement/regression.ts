import MultivariateLinearRegression from "ml-regression-multivariate-linear";
import {
  mean,
  median,
  quantile,
  standardDeviation,
  sum,
} from "simple-statistics";

type Features = (number | null)[];

interface Column {
  at: number;
  least: number;
  most: number;
  mean: number;
  spread: number;
}

/** Plain data, so that it can be stored between loads. */
export interface Regression {
  columns: Column[];
  /** One for each column, then the intercept. */
  weights: number[];
}

/** A feature that fewer sales have, or differ in, would be fitted to their noise. */
const MIN_INFORMATIVE = 30;
/** In median errors. Family transfers and typing slips lie beyond it, and count as if they lay on it. */
const OUTLIER_LIMIT = 2;
const REFITS = 2;

function usableColumns(rows: Features[]): Column[] {
  return (rows[0] ?? []).flatMap((_, at) => {
    const known = rows
      .map((row) => row[at] ?? null)
      .filter((value) => value !== null);
    if (known.length < MIN_INFORMATIVE) return [];
    const [least = 0, middle, most = 0] = quantile(known, [0.005, 0.5, 0.995]);
    if (
      known.filter((value) => value !== middle).length < MIN_INFORMATIVE ||
      least === most
    )
      return [];
    return {
      at,
      least,
      most,
      mean: mean(known),
      spread: standardDeviation(known),
    };
  });
}

/** An unknown value counts as average, and none counts beyond the range that was trained on. */
function scaled(columns: Column[], row: Features): number[] {
  return columns.map(
    (column) =>
      (Math.min(
        column.most,
        Math.max(column.least, row[column.at] ?? column.mean),
      ) -
        column.mean) /
      column.spread,
  );
}

function weighted(weights: number[], inputs: number[]): number {
  return sum(weights.map((weight, at) => weight * (inputs[at] ?? 1)));
}

export function predict(
  { columns, weights }: Regression,
  row: Features,
): number {
  return weighted(weights, scaled(columns, row));
}

export function fitRegression(rows: Features[], targets: number[]): Regression {
  const columns = usableColumns(rows);
  if (columns.length === 0) return { columns, weights: [median(targets)] };
  const inputs = rows.map((row) => scaled(columns, row));
  const solve = (values: number[]) =>
    new MultivariateLinearRegression(
      inputs,
      values.map((value) => [value]),
      { statistics: false },
    ).weights.flat();

  let weights = solve(targets);
  for (let refit = 0; refit < REFITS; refit++) {
    const fitted = inputs.map((input) => weighted(weights, input));
    const errors = fitted.map((value, at) => (targets[at] ?? value) - value);
    const limit = OUTLIER_LIMIT * median(errors.map(Math.abs));
    weights = solve(
      fitted.map(
        (value, at) =>
          value + Math.max(-limit, Math.min(limit, errors[at] ?? 0)),
      ),
    );
  }
  return { columns, weights };
}
