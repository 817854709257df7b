import { isDeepStrictEqual } from "node:util";
import { dongCodeOf, type UnplacedReason } from "@piljido/domain";
import type { LoadContext, Step } from "../pipeline/step.js";
import { dongsWithRows } from "../sql/dongs-with-rows.js";
import { byIndex } from "../sql/temp-table.js";
import type { MaskGroup } from "./mask-group.js";
import { placeGroup } from "./matcher.js";
import { readGroups } from "./read-groups.js";
import { staleMasks } from "./stale-masks.js";

const REPLACING =
  "ON CONFLICT (deal_id) DO UPDATE SET pnu = excluded.pnu, evidence = excluded.evidence, unplaced_reason = excluded.unplaced_reason";

async function placeGroups(
  context: LoadContext,
  groups: MaskGroup[],
): Promise<void> {
  const outcomes = groups.flatMap((group) => {
    const changed = placeGroup(group).filter(
      ({ deal, outcome }) => !isDeepStrictEqual(outcome, deal.previous),
    );
    if (changed.length > 0)
      context.markChanged("deals", [dongCodeOf(group.prefix)]);
    return changed.map(({ deal, outcome }) => ({ id: deal.id, ...outcome }));
  });
  if (outcomes.length === 0) return;
  await context.db.query(
    `WITH written AS (
       INSERT INTO deal_placement SELECT * FROM json_to_recordset($1) AS given (id code, pnu code, evidence jsonb, reason text)
       ${REPLACING}
       RETURNING deal_id)
     INSERT INTO changed_deal TABLE written`,
    [JSON.stringify(outcomes)],
  );
}

async function keepSurveys(
  { db }: LoadContext,
  groups: MaskGroup[],
): Promise<void> {
  await db.query(
    "INSERT INTO mask_survey SELECT * FROM unnest($1::text[], $2::json[])",
    [
      groups.map(({ prefix }) => prefix),
      groups.map(({ survey }) => JSON.stringify(survey)),
    ],
  );
}

/** Deals are often loaded long before the cadastre. Where a dong has no parcel, there is nothing to read them for. */
async function leaveUnplaced(
  context: LoadContext,
  mapped: Set<string>,
): Promise<void> {
  await context.db.query(
    `INSERT INTO deal_placement AS known SELECT id, NULL, NULL, $2 FROM deal_source
     WHERE lot_form = 'masked' AND withdrawn_on IS NULL AND dong_code = ANY($1::text[]) AND id IN (TABLE changed_deal)
     ${REPLACING} WHERE known IS DISTINCT FROM excluded`,
    [
      context.changedDongs("deals").filter((code) => code && !mapped.has(code)),
      "parcelsNotLoaded" satisfies UnplacedReason,
    ],
  );
}

export const placeMaskedDeals: Step = {
  title: "Placing masked deals",
  async run(context) {
    const { db } = context;
    // Two rows that turn out to be one deal leave a spare id behind.
    if (context.changedDongs("regions").length > 0)
      await db.query(
        `DELETE FROM deal_placement WHERE deal_id IN (
           SELECT id FROM changed_deal WHERE NOT EXISTS (SELECT FROM deal_source WHERE id = changed_deal.id))`,
      );
    const mapped = await dongsWithRows(
      db,
      context.changedDongs("deals", "parcels", "buildings", "units"),
      ["parcel"],
    );
    await leaveUnplaced(context, new Set(mapped));
    const masks = await staleMasks(context, mapped);
    await byIndex(db, async () => {
      for await (const groups of readGroups(db, masks)) {
        await placeGroups(context, groups);
        await keepSurveys(
          context,
          groups.filter(({ isWhole }) => isWhole),
        );
      }
    });
  },
};
