import { dongCodeOf } from "@piljido/domain";
import { median, quantile } from "simple-statistics";
import { groupBy } from "../../collections.js";
import type { Sale } from "./features.js";
import { appraiser, train } from "./model.js";

export interface Accuracy {
  testedSales: number;
  medianErrorPct: number;
  baselineErrorPct: number;
  passes: boolean;
  /** Eight in ten tested prices lay between these multiples of their estimate. */
  range: [low: number, high: number];
}

const HELD_OUT_SHARE = 0.2;
const MIN_TRAINING_SALES = 100;
const MIN_TESTED_SALES = 30;
const MAX_ERROR_PCT = 18;
const MAX_SHARE_OF_BASELINE = 0.75;
/** A range whose top is more than this many times its bottom tells a buyer nothing. */
const MAX_SPAN = 2.5;

/** Takes each estimate as a multiple of its sale's price. */
function fitOf(
  ratios: number[],
): Pick<Accuracy, "medianErrorPct" | "range" | "passes"> {
  const medianErrorPct =
    100 * median(ratios.map((ratio) => Math.abs(ratio - 1)));
  const [low = 1, high = 1] = quantile(
    ratios.map((ratio) => 1 / ratio),
    [0.1, 0.9],
  );
  return {
    medianErrorPct,
    range: [Math.min(1, low), Math.max(1, high)],
    passes: medianErrorPct <= MAX_ERROR_PCT && high <= MAX_SPAN * low,
  };
}

/** The newest fifth is tested. Training sees nothing from those days or those parcels. */
export function holdOut(sales: Sale[]): { training: Sale[]; tested: Sale[] } {
  const cutoff =
    sales.map(({ date }) => date).sort()[
      Math.floor(sales.length * (1 - HELD_OUT_SHARE))
    ] ?? "";
  const tested = sales.filter(({ date }) => date >= cutoff);
  const testedParcels = new Set(tested.map(({ pnu }) => pnu));
  return {
    tested,
    training: sales.filter(({ pnu }) => !testedParcels.has(pnu)),
  };
}

function dongMedianAppraiser(training: Sale[]): (sale: Sale) => number {
  const medianOf = (sales: Sale[]) =>
    median(sales.map(({ priceWon, areaM2 }) => priceWon / areaM2));
  const byDong = new Map(
    [...groupBy(training, ({ pnu }) => dongCodeOf(pnu))].map(
      ([dong, sales]) => [dong, medianOf(sales)],
    ),
  );
  const overall = medianOf(training);
  return ({ pnu, areaM2 }) => areaM2 * (byDong.get(dongCodeOf(pnu)) ?? overall);
}

/** Null where there are too few sales to train and test on. */
export function measureAccuracy(sales: Sale[]): Accuracy | null {
  const { training, tested } = holdOut(sales);
  if (training.length < MIN_TRAINING_SALES) return null;
  const [byModel, byDong] = [
    appraiser(train(training)),
    dongMedianAppraiser(training),
  ];
  const results = tested.flatMap((sale) => {
    const estimate = byModel(sale);
    return estimate === null
      ? []
      : {
          model: estimate / sale.priceWon,
          baseline: byDong(sale) / sale.priceWon,
        };
  });
  if (results.length < MIN_TESTED_SALES) return null;

  const fit = fitOf(results.map(({ model }) => model));
  const baselineErrorPct = fitOf(
    results.map(({ baseline }) => baseline),
  ).medianErrorPct;
  return {
    ...fit,
    testedSales: results.length,
    baselineErrorPct,
    passes:
      fit.passes &&
      fit.medianErrorPct <= MAX_SHARE_OF_BASELINE * baselineErrorPct,
  };
}

/** What brings a model's estimates to the prices of these sales. Null where they are too few, or it still misses them. */
export function measurePriceLevel(
  appraise: (sale: Sale) => number | null,
  sales: Sale[],
): { level: number; range: Accuracy["range"] } | null {
  const ratios = sales.flatMap((sale) => {
    const estimate = appraise(sale);
    return estimate === null ? [] : estimate / sale.priceWon;
  });
  if (ratios.length < MIN_TESTED_SALES) return null;
  const level = 1 / median(ratios);
  const { passes, range } = fitOf(ratios.map((ratio) => ratio * level));
  return passes ? { level, range } : null;
}
