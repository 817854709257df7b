import type { Queryable } from "@piljido/database";
import { pricePeriod, type IsoDate } from "@piljido/domain";
import { groupBy } from "../../collections.js";
import type { Step } from "../../pipeline/step.js";
import { syncRows } from "../../sql/sync-rows.js";
import { syncTable } from "../../sql/sync-table.js";
import { haveZonesChanged, newestContractDate } from "../figures/changes.js";
import { measurePriceLevel } from "./accuracy.js";
import { readSalesAround, readZoneHomes, readZoneSales } from "./homes.js";
import { appraiser } from "./model.js";
import {
  isTrainingDue,
  readPassingModels,
  trainModels,
  type StoredModel,
} from "./stored-models.js";

/** More digits would claim a precision that the model lacks. */
function toMillions(won: number): number {
  return Math.round(won / 1e6) * 1e6;
}

async function estimatesBy(db: Queryable, { type, asOf, fitted }: StoredModel) {
  const appraise = appraiser(fitted);
  const zones = groupBy(
    await readZoneHomes(db, type, asOf),
    (home) => home.zone_id,
  );
  const estimates = [];
  for (const homes of zones.values()) {
    const [first] = homes;
    const prices = first?.isFixed
      ? measurePriceLevel(appraise, await readSalesAround(db, first))
      : { level: null, range: fitted.range };
    if (!prices) continue;
    const [low, high] = prices.range;
    for (const home of homes) {
      const won = (appraise(home) ?? 0) * (prices.level ?? 1);
      if (won > 0)
        estimates.push({
          zone_id: home.zone_id,
          pnu: home.pnu,
          property_type: type,
          appraisal_won: toMillions(won),
          low_won: toMillions(won * low),
          high_won: toMillions(won * high),
          valued_on: home.date,
          price_level: prices.level,
          area_m2: home.areaM2,
        });
    }
  }
  return estimates;
}

async function writeEstimates(
  db: Queryable,
  models: StoredModel[],
): Promise<void> {
  const estimates = [];
  for (const model of models) estimates.push(await estimatesBy(db, model));
  await syncTable(db, "zone_estimate", ["zone_id", "pnu"], estimates.flat());
}

const CHANGED_SALES = "zone_deal_change WHERE deal_type = 'sale'";

async function writeSaleAppraisals(
  db: Queryable,
  models: StoredModel[],
  since: IsoDate,
  redoesAll: boolean,
): Promise<void> {
  const isStale = redoesAll
    ? "true"
    : `(zone_id, pnu, id) IN (SELECT zone_id, pnu, id FROM ${CHANGED_SALES})`;
  const sales = await readZoneSales(db, since, isStale);
  const appraisals = models.flatMap(({ type, fitted }) => {
    const appraise = appraiser(fitted);
    return sales.flatMap(({ zone_id, id, priceLevel, ...sale }) => {
      const won = sale.type === type ? appraise(sale) : null;
      return won === null
        ? []
        : { zone_id, deal_id: id, appraisal_won: toMillions(won * priceLevel) };
    });
  });
  await syncRows(
    db,
    {
      table: "zone_sale_appraisal",
      keys: ["zone_id", "deal_id"],
      values: ["appraisal_won"],
      wanted:
        "SELECT * FROM json_populate_recordset(NULL::zone_sale_appraisal, $1)",
      scope: redoesAll
        ? "true"
        : `(known.zone_id, known.deal_id) IN (SELECT zone_id, id FROM ${CHANGED_SALES})`,
    },
    [JSON.stringify(appraisals)],
  );
}

export const deriveEstimates: Step = {
  title: "Estimating entitlements",
  async run(context) {
    const { db } = context;
    const end = (await newestContractDate(context)) ?? context.asOf;
    const isDue = await isTrainingDue(context, end);
    if (isDue) await trainModels(db, end);
    const models = await readPassingModels(db);
    const redoesAll = isDue || (await haveZonesChanged(context));
    if (redoesAll) await writeEstimates(db, models);
    await writeSaleAppraisals(db, models, pricePeriod(end).from, redoesAll);
  },
};
