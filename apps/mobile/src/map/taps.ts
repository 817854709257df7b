import { MIN_ZOOM } from "@piljido/domain";
import { z } from "zod";
import type { MapTap } from "./mapView";

export type TapTarget =
  | { kind: "parcel"; pnu: string }
  | { kind: "zone"; id: string }
  | { kind: "nothing" };

/** A parcel's own shape is the one hit without `tap`. */
const hitSchema = z.object({
  tap: z
    .enum(["closeShape", "badge", "place", "price", "zone", "lot"])
    .default("lot"),
  pnu: z.string().nullish(),
  id: z.string().optional(),
  areaM2: z.number().nullish(),
});

type Hit = z.infer<typeof hitSchema>;

function hitsOf(tap: MapTap, kind: Hit["tap"]): Hit[] {
  return tap.hits
    .flatMap((properties) => hitSchema.safeParse(properties).data ?? [])
    .filter((hit) => hit.tap === kind);
}

export function closesShape(tap: MapTap): boolean {
  return hitsOf(tap, "closeShape").length > 0;
}

/** What is drawn on top wins. A zone's area counts only zoomed out, or where it has no parcels. */
export function tapTarget(tap: MapTap, zoom: number): TapTarget {
  const smallestZoneFirst = hitsOf(tap, "zone").sort(
    (a, b) => (a.areaM2 ?? 0) - (b.areaM2 ?? 0),
  );
  const hits = [
    ...(["badge", "place", "price"] as const).flatMap((kind) =>
      hitsOf(tap, kind),
    ),
    ...(zoom >= MIN_ZOOM.markers ? hitsOf(tap, "lot") : []),
    ...smallestZoneFirst,
  ];
  for (const { pnu, id } of hits) {
    if (pnu) return { kind: "parcel", pnu };
    if (id) return { kind: "zone", id };
  }
  return { kind: "nothing" };
}
