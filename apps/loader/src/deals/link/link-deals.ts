import type { Step } from "../../pipeline/step.js";
import { DEALS, PAGES, RANGES } from "../stages.js";
import { analyseRoughly } from "../../sql/temp-table.js";
import { identify, TRAITS } from "./identify.js";
import { moveDeals } from "./move-deals.js";
import {
  forgetOtherDaysPages,
  ON_OTHER_PAGES,
  rememberLonePages,
} from "./pages.js";
import { listScopes, resolvePlaces, warnOfUnknownPlaces } from "./places.js";
import { listPulls, recallHistory, recordCoverage } from "./pulls.js";
import { withdrawMissingDeals } from "./withdraw.js";
import {
  addNewDeals,
  classifyIdentified,
  reviseKnownDeals,
} from "./write-deals.js";

/** Leaves `changed_deal(id)` for the steps that derive from deals. An id may repeat in it. */
export const linkDeals: Step = {
  title: "Matching deals with the known ones",
  async run(context) {
    const { db } = context;
    await db.query(
      "CREATE TEMPORARY TABLE changed_deal (id code NOT NULL) ON COMMIT DROP",
    );
    const regionsChanged = context.changedDongs("regions").length > 0;
    const hasFiles = context.hasRows(RANGES);
    if (regionsChanged || hasFiles) await resolvePlaces(db, regionsChanged);
    if (regionsChanged) await moveDeals(context);

    if (hasFiles) {
      await listPulls(context);
      await forgetOtherDaysPages(context);
      await identify(
        context,
        `SELECT file_id, line, pull, place_key, kind, id_stem, NULL::code AS own_id, ${TRAITS}
         FROM ${DEALS.table} JOIN pull USING (file_id) JOIN resolved_place ON written = place`,
        ON_OTHER_PAGES,
      );
      await listScopes(db);
      await recallHistory(context);
      if (context.complete) await withdrawMissingDeals(context);
      await classifyIdentified(context);
      await reviseKnownDeals(context);
      await addNewDeals(context);
      await recordCoverage(context);
      if (context.hasRows(PAGES)) await rememberLonePages(context);
      await warnOfUnknownPlaces(context);
    }
    await analyseRoughly(db, "changed_deal");
  },
};
