import { inBatches, type LoadContext, type Subject } from "../pipeline/step.js";
import { STATIONS } from "../places/stages.js";
import { byIndex } from "../sql/temp-table.js";
import { haveZonesChanged } from "../zones/figures/changes.js";
import { indexBuildings, lotsRenamedByDeals } from "./index-buildings.js";
import { indexRegions, indexStations, indexZones } from "./index-places.js";
import { indexRoads } from "./index-roads.js";

const DONGS_AT_ONCE = 20;
const LOTS_AT_ONCE = 2000;

/** Those of the changed dongs that have parcels to find, or had some. */
async function dongsToIndex(context: LoadContext): Promise<string[]> {
  const { rows } = await context.db.query<{ dong: string }>(
    `SELECT dong FROM unnest($1::text[]) AS dong
     WHERE dong IN (SELECT code FROM search_region) OR (SELECT true FROM parcel WHERE in_dong(pnu, dong) ORDER BY pnu LIMIT 1)`,
    [context.changedDongs("parcels", "buildings", "units").filter(Boolean)],
  );
  return rows.map(({ dong }) => dong);
}

async function indexChanges(context: LoadContext): Promise<void> {
  const { db } = context;
  const dongs = await dongsToIndex(context);
  for (const batch of inBatches(dongs, DONGS_AT_ONCE)) {
    await indexBuildings(db, batch);
    await indexRoads(db, batch);
  }
  for (const batch of inBatches(
    await lotsRenamedByDeals(db, dongs),
    LOTS_AT_ONCE,
  ))
    await indexBuildings(db, batch);
  await indexRegions(
    db,
    context.changedDongs("regions", "parcels").filter(Boolean),
  );
  // The whole country has only a few thousand of these.
  if (context.hasRows(STATIONS)) await indexStations(db);
  if (await haveZonesChanged(context)) await indexZones(db);
}

export const search: Subject = {
  derive: [
    {
      title: "Indexing for search",
      run: (context) => byIndex(context.db, () => indexChanges(context)),
    },
  ],
};
