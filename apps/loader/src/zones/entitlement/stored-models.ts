import type { Queryable } from "@piljido/database";
import type { IsoDate } from "@piljido/domain";
import type { LoadContext } from "../../pipeline/step.js";
import { measureAccuracy, type Accuracy } from "./accuracy.js";
import { MODELLED_TYPES, type ModelledType } from "./features.js";
import { readTrainingSales } from "./homes.js";
import { train, type Model } from "./model.js";

export interface StoredModel {
  type: ModelledType;
  asOf: IsoDate;
  fitted: Model & Pick<Accuracy, "range">;
}

const MAX_AGE_DAYS = 30;
const MAX_CHANGED_SHARE_OF_LOTS = 0.1;

/** A day's deals hardly move a model. A month of them does, and so do a backfill and new parcels, buildings or outlines. */
export async function isTrainingDue(
  context: LoadContext,
  end: IsoDate,
): Promise<boolean> {
  const { rowCount } = await context.db.query(
    `SELECT WHERE NOT EXISTS (SELECT FROM appraisal_model WHERE abs($1 - as_of) < ${MAX_AGE_DAYS})
       OR (SELECT count(*) FROM changed_deal_parcel) > ${MAX_CHANGED_SHARE_OF_LOTS} * (SELECT sum(marked_parcels) FROM dong_summary)
       OR EXISTS (SELECT FROM zone_analysis WHERE left(dong_codes[1], 5) = ANY($2))`,
    [
      end,
      context
        .changedDongs("parcels", "prices", "buildings", "units", "zones")
        .map((code) => code.slice(0, 5)),
    ],
  );
  return rowCount === 1;
}

export async function trainModels(db: Queryable, end: IsoDate): Promise<void> {
  const allSales = await readTrainingSales(db, end);
  await db.query("DELETE FROM appraisal_model");
  for (const type of MODELLED_TYPES) {
    const sales = allSales.filter((sale) => sale.type === type);
    const accuracy = measureAccuracy(sales);
    if (!accuracy) continue;
    const { testedSales, medianErrorPct, baselineErrorPct, passes, range } =
      accuracy;
    await db.query(
      "INSERT INTO appraisal_model VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
      [
        type,
        end,
        sales.length,
        testedSales,
        medianErrorPct,
        baselineErrorPct,
        passes,
        JSON.stringify({ ...train(sales), range }),
      ],
    );
  }
}

export async function readPassingModels(db: Queryable): Promise<StoredModel[]> {
  return (
    await db.query<StoredModel>(
      `SELECT property_type AS type, as_of AS "asOf", fitted FROM appraisal_model WHERE passes`,
    )
  ).rows;
}
