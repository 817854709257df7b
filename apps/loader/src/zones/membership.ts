import type { Step } from "../pipeline/step.js";

/** A parcel is in a zone when its point is. Retired parcels stay members, so that their deals do. */
export const deriveMembership: Step = {
  title: "Finding the parcels of zones",
  async run(context) {
    await context.db.query(
      `INSERT INTO changed_zone
       SELECT zone.id FROM unnest($1::text[]) AS dong (code),
         LATERAL (SELECT ST_SetSRID(ST_Extent(point), 4326) AS box FROM parcel WHERE in_dong(pnu, dong.code)) extent
         JOIN zone ON zone.geom && extent.box
       UNION SELECT zone_id FROM unnest($1::text[]) AS dong (code) JOIN parcel_zone ON in_dong(pnu, dong.code)
       ON CONFLICT DO NOTHING`,
      [context.changedDongs("parcels")],
    );
    await context.db.query("ANALYZE changed_zone");
    await context.markChangedBy(
      "zones",
      `WITH inside AS MATERIALIZED (
         SELECT member.pnu, zone.id AS zone_id FROM changed_zone JOIN zone USING (id),
         LATERAL (SELECT pnu FROM parcel WHERE parcel.geom && zone.geom AND ST_Intersects(zone.geom, parcel.point) OFFSET 0) member),
       touched AS MATERIALIZED (
         SELECT pnu FROM inside UNION SELECT pnu FROM parcel_zone WHERE zone_id IN (TABLE changed_zone)),
       wanted AS (
         SELECT pnu, zone_id,
           is_live AND row_number() OVER (PARTITION BY pnu ORDER BY is_live DESC, outline_m2, zone_id) = 1 AS is_label
         FROM (TABLE inside UNION ALL
           SELECT pnu, zone_id FROM touched JOIN parcel_zone USING (pnu) WHERE zone_id NOT IN (TABLE changed_zone)) member
         JOIN zone ON zone.id = zone_id),
       removed AS (
         DELETE FROM parcel_zone known WHERE zone_id IN (TABLE changed_zone)
           AND NOT EXISTS (SELECT FROM inside WHERE (pnu, zone_id) = (known.pnu, known.zone_id))
         RETURNING pnu),
       written AS (
         INSERT INTO parcel_zone AS known TABLE wanted
         ON CONFLICT (pnu, zone_id) DO UPDATE SET is_label = excluded.is_label WHERE known.is_label <> excluded.is_label
         RETURNING pnu)
       SELECT left(pnu, 10) AS dong_code FROM removed UNION SELECT left(pnu, 10) FROM written`,
    );
  },
};
