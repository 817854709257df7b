import { byIndex } from "../sql/temp-table.js";
import type { Step } from "../pipeline/step.js";
import { REJECTIONS } from "../reading/stage.js";
import { PLANS } from "./stages.js";

const LEARN_NAMES = `
  INSERT INTO plan_name AS known
  SELECT plan_code, min(name) FROM ${PLANS.table} WHERE name IS NOT NULL GROUP BY plan_code
  ON CONFLICT (plan_code) DO UPDATE SET name = excluded.name WHERE excluded.name < known.name`;

/** What one file says of a lot is one list, as new as its newest row. */
const MERGE_ENTRIES = `
  INSERT INTO land_plan AS known (pnu, plan_code, relation, edition, is_name_borrowed, name)
  SELECT * FROM (
    SELECT DISTINCT ON (pnu, plan_code, relation) pnu, plan_code, relation,
      coalesce(max(edition) OVER (PARTITION BY pnu, file_id), '-infinity') AS list_edition, name IS NULL, coalesce(name, plan_code)
    FROM ${PLANS.table} ORDER BY pnu, plan_code, relation, list_edition DESC, name DESC NULLS LAST) listed
  WHERE list_edition >= ALL (SELECT edition FROM land_plan WHERE pnu = listed.pnu)
  ON CONFLICT (pnu, plan_code, relation) DO UPDATE
  SET (edition, is_name_borrowed, name) = (excluded.edition, excluded.is_name_borrowed, excluded.name)
  WHERE excluded.edition > known.edition OR (
    excluded.edition = known.edition AND NOT excluded.is_name_borrowed
    AND (known.is_name_borrowed OR excluded.name > known.name COLLATE "C"))`;

const LEND_NAMES = `
  UPDATE land_plan SET name = plan_name.name FROM plan_name
  WHERE is_name_borrowed AND land_plan.plan_code = plan_name.plan_code AND land_plan.name <> plan_name.name`;

/** A rejected row may be any of its lot's plans, so they all stay in the newest list. */
const KEEP_DOUBTFUL = `
  UPDATE land_plan known SET edition = newest
  FROM (SELECT DISTINCT pnu FROM ${REJECTIONS.table} WHERE file_id = ANY(ARRAY(SELECT DISTINCT file_id FROM ${PLANS.table}))) lot,
    LATERAL (SELECT max(edition) AS newest FROM land_plan WHERE pnu = lot.pnu) list
  WHERE known.pnu = lot.pnu AND known.edition < newest`;

/** A plan that a lot's newest list leaves out was lifted. Lists also meet when a dong's code changes. */
const DROP_LIFTED = `
  DELETE FROM land_plan WHERE ctid = ANY(ARRAY(
    SELECT entry.ctid
    FROM (SELECT left(pnu, 10) FROM ${PLANS.table} UNION SELECT unnest($1::text[])) AS dong (code),
    LATERAL (
      SELECT ctid, edition < max(edition) OVER (PARTITION BY pnu) AS is_lifted
      FROM land_plan WHERE in_dong(pnu, dong.code)) entry
    WHERE entry.is_lifted))`;

export const linkPlans: Step = {
  title: "Linking land use plans",
  async run(context) {
    if (context.hasRows(PLANS))
      await byIndex(context.db, async () => {
        await context.db.query(
          [LEARN_NAMES, MERGE_ENTRIES, KEEP_DOUBTFUL, LEND_NAMES].join(";"),
        );
      });
    await context.db.query(DROP_LIFTED, [context.changedDongs("parcels")]);
  },
};
