import type { Queryable } from "@piljido/database";
import type { IsoDate } from "@piljido/domain";
import type { Step } from "../../pipeline/step.js";
import { haveZonesChanged, newestContractDate } from "../figures/changes.js";
import { syncTable } from "../../sql/sync-table.js";
import type { Home } from "./features.js";
import { readZoneHomes, readZoneSales } from "./homes.js";
import { appraiser } from "./model.js";
import {
  isTrainingDue,
  readModels,
  trainModels,
  type StoredModel,
} from "./stored-models.js";

/** More digits would claim a precision that the model lacks. */
function toMillions(won: number): number {
  return Math.round(won / 1e6) * 1e6;
}

function appraised<Valued extends Home>(
  models: StoredModel[],
  homes: Valued[],
) {
  return models.flatMap(({ type, fitted }) => {
    const appraise = appraiser(fitted);
    return homes.flatMap((home) => {
      const won = home.type === type ? appraise(home) : null;
      return won === null ? [] : { home, won, range: fitted.range };
    });
  });
}

async function writeEstimates(
  db: Queryable,
  models: StoredModel[],
): Promise<void> {
  const homes = models[0] ? await readZoneHomes(db, models[0].asOf) : [];
  const estimates = appraised(models, homes).map(
    ({ home, won, range: [low, high] }) => ({
      zone_id: home.zone_id,
      pnu: home.pnu,
      property_type: home.type,
      appraisal_won: toMillions(won),
      low_won: toMillions(won * low),
      high_won: toMillions(won * high),
    }),
  );
  await syncTable(db, "zone_estimate", ["zone_id", "pnu"], estimates);
}

async function writeSaleAppraisals(
  db: Queryable,
  models: StoredModel[],
  end: IsoDate,
): Promise<void> {
  const passing = models.filter(({ passes }) => passes);
  const sales = appraised(passing, await readZoneSales(db, end)).map(
    ({ home, won }) => ({
      zone_id: home.zone_id,
      deal_id: home.id,
      appraisal_won: toMillions(won),
    }),
  );
  await syncTable(db, "zone_sale_appraisal", ["zone_id", "deal_id"], sales);
}

export const deriveEstimates: Step = {
  title: "Estimating entitlements",
  async run(context) {
    const { db } = context;
    const zonesChanged = await haveZonesChanged(context);
    if (!zonesChanged && context.changedDongs().length === 0) return;
    const end = (await newestContractDate(context)) ?? context.asOf;
    const isDue = await isTrainingDue(context, end);
    if (isDue) await trainModels(db, end);
    const models = await readModels(db);
    if (isDue || zonesChanged) await writeEstimates(db, models);
    await writeSaleAppraisals(db, models, end);
  },
};
