import { inBatches, type LoadContext, type Step } from "../pipeline/step.js";
import { syncRows } from "../sql/sync-rows.js";
import { findCases, type ResoldLot, type Sale } from "./find-cases.js";

const MASKS_PER_QUERY = 50;

const SALE = `json_build_object('id', s.id, 'propertyType', s.property_type, 'date', s.contract_date, 'priceWon', s.price_won,
  'landAreaM2', s.land_area_m2, 'floorAreaM2', CASE WHEN s.property_type <> 'land' THEN s.area_m2 END,
  'buildYear', s.build_year, 'roadName', s.road_name, 'isShare', s.is_share)`;

const wholeSale = (row: string) =>
  `${row}.deal_type = 'sale' AND ${row}.property_type < 'apartment'`;

const SALES_BY_MASK = `
  SELECT resold.lots, (
    SELECT coalesce(json_agg(${SALE}), '[]') FROM deal_source s JOIN deal d USING (id)
    WHERE s.lot_form = 'masked' AND mask_prefix(s.dong_code, s.lot) = mask.prefix
      AND ${wholeSale("s")} AND NOT s.is_canceled AND NOT d.on_map) AS unplaced
  FROM unnest($1::text[]) AS mask (prefix), LATERAL (
    SELECT json_agg(lot) AS lots FROM (
      SELECT d.pnu, json_agg(${SALE} ORDER BY s.contract_date, s.id) AS sales,
        (SELECT area_m2 FROM parcel WHERE pnu = d.pnu) AS "areaM2",
        (SELECT coalesce(json_agg(json_build_object('approvalDate', approval_date, 'floorAreaM2', floor_area_m2)), '[]')
         FROM building WHERE pnu = d.pnu AND retired_on IS NULL AND approval_date IS NOT NULL AND floor_area_m2 > 0) AS buildings
      FROM deal d JOIN deal_source s USING (id)
      WHERE in_dong(d.pnu, mask.prefix) AND ${wholeSale("d")} AND d.on_map AND NOT d.is_canceled
      GROUP BY d.pnu HAVING count(*) > 1) lot) resold
  WHERE resold.lots IS NOT NULL`;

async function staleMasks(context: LoadContext): Promise<string[]> {
  const prefix =
    "CASE lot_form WHEN 'masked' THEN mask_prefix(dong_code, lot) ELSE mask_prefix_of(dong_code || lot_key) END AS prefix";
  const hasLot = `${wholeSale("s")} AND lot_form IN ('masked', 'full') AND dong_code <> ''`;
  const { rows } = await context.db.query<{ prefix: string }>(
    `SELECT ${prefix} FROM deal_source s WHERE dong_code = ANY($1) AND ${hasLot}
     UNION SELECT ${prefix} FROM deal_source s JOIN changed_deal USING (id) WHERE ${hasLot} ORDER BY 1`,
    [context.changedDongs("regions", "parcels", "buildings")],
  );
  return rows.map((row) => row.prefix);
}

export const deriveCases: Step = {
  title: "Pairing sales into exit and loss cases",
  async run(context) {
    const masks = await staleMasks(context);
    if (masks.length === 0) return;
    for (const batch of inBatches(masks, MASKS_PER_QUERY)) {
      const { rows } = await context.db.query<{
        lots: ResoldLot[];
        unplaced: Sale[];
      }>(SALES_BY_MASK, [batch]);
      const found = rows.flatMap(({ lots, unplaced }) =>
        lots.flatMap((lot) => findCases(lot, unplaced)),
      );
      await syncRows(
        context.db,
        {
          table: "theme_case",
          keys: ["id"],
          values: [
            "pnu",
            "kind",
            "property_type",
            "land_area_m2",
            "purchase_date",
            "purchase_won",
            "build_cost_won",
            "rebuild",
            "sale_date",
            "sale_won",
            "profit_won",
          ],
          wanted: `SELECT * FROM jsonb_to_recordset($1) AS found (id code, pnu code, kind text, "propertyType" property_type, "landAreaM2" float8,
            "purchaseDate" date, "purchaseWon" bigint, "buildCostWon" bigint, rebuild jsonb, "saleDate" date, "saleWon" bigint, "profitWon" bigint)`,
          scope:
            "known.id IN (SELECT id FROM unnest($2::text[]) AS mask (prefix), LATERAL (SELECT id FROM theme_case WHERE in_dong(pnu, prefix) OFFSET 0) under_mask)",
        },
        [JSON.stringify(found), batch],
      );
    }
    await syncRows(context.db, {
      table: "theme_case_year",
      keys: ["year", "kind"],
      values: ["cases"],
      wanted:
        "SELECT extract(year FROM sale_date)::smallint, kind, count(*)::integer FROM theme_case GROUP BY 1, 2",
    });
  },
};
