import {
  daysBetween,
  isNewDeal,
  type IsoDate,
  type MarkerProperties,
  type MarkersDto,
} from "@piljido/domain";
import { feature, featureCollection, multiPoint } from "@turf/helpers";
import type { Feature, Point } from "geojson";
import { project } from "../camera";
import { BUBBLE_TONES, type BubbleTone } from "../spriteFrames";
import type { Wording } from "../../i18n/wording";
import { dotted } from "../../i18n/dotted";
import { onNewLine } from "../mapText";

type Marker = MarkersDto["features"][number];

type Bubble = Feature<
  Point,
  Record<
    "pnu" | "tags" | "price" | "detail" | "fullDetail" | "warning",
    string
  > & {
    tap: "price";
    tone: BubbleTone;
    order: number;
  }
>;

const YEAR_DAYS = 365;
const FIRST = -1_000_000;
/** Smaller than a bubble. */
const PATCH = { width: 48, height: 36 };

/** Lowest first where bubbles compete: today's news, then the recent, then the busy. */
function orderOf(marker: MarkerProperties, today: IsoDate): number {
  if (isNewDeal(marker, today)) return FIRST;
  const doubt = marker.priceTag ? YEAR_DAYS : 0;
  return Math.round(
    daysBetween(marker.contractDate, today) +
      doubt -
      (YEAR_DAYS / 6) * Math.log2(marker.count),
  );
}

function toneOf({ priceTag }: MarkerProperties, isNew: boolean): BubbleTone {
  if (priceTag === "canceled") return "struck";
  if (isNew) return "fresh";
  return priceTag ? "muted" : "price";
}

/** Makes a function that words each marker once. */
export function bubbleMaker(
  { t, format }: Wording,
  today: IsoDate,
): (marker: Marker) => Bubble {
  const bubbles = new WeakMap<Marker, Bubble>();
  // Thousands of markers share a few dozen counts, and translating is the slow part.
  const counts: Record<number, string> = {};

  function propertiesOf(marker: MarkerProperties): Bubble["properties"] {
    const { pnu, propertyType, priceTag, count, canceled } = marker;
    const isNew = isNewDeal(marker, today);
    const year = format.year(marker.contractDate);
    const type = t(`map.propertyType.${propertyType}`);
    const deals = (counts[count] ??= t("common.deals", { count }));
    const tags = dotted(
      isNew && t("common.new"),
      priceTag && t(priceTag === "share" ? "map.shareSale" : "common.canceled"),
    );
    const detail = dotted(year, count > 1 && deals);
    return {
      tap: "price",
      pnu,
      tone: toneOf(marker, isNew),
      order: orderOf(marker, today),
      tags: tags && `${tags}\n`,
      price: format.shortDealPrice(marker),
      detail: onNewLine(detail),
      fullDetail: onNewLine(`${type} ${detail}`),
      warning:
        canceled && priceTag !== "canceled"
          ? onNewLine(t("map.latestCanceled"))
          : "",
    };
  }

  return (marker) => {
    const bubble =
      bubbles.get(marker) ??
      feature(marker.geometry, propertiesOf(marker.properties));
    bubbles.set(marker, bubble);
    return bubble;
  };
}

/** The server's rule for Redevelopment Mode, for replies that were cached without it. */
export function isInZone(marker: Marker): boolean {
  return Boolean(marker.properties.zoneId);
}

/** The best bubble in each patch of the screen. The rest would lose their collisions, at the cost of being laid out. */
function contenders(bubbles: Bubble[], zoom: number): Bubble[] {
  const best = new Map<string, Bubble>();
  for (const bubble of bubbles) {
    const [lng = 0, lat = 0] = bubble.geometry.coordinates;
    const [x, y] = project([lng, lat], zoom);
    const patch = `${Math.floor(x / PATCH.width)} ${Math.floor(y / PATCH.height)}`;
    if (
      bubble.properties.order < (best.get(patch)?.properties.order ?? Infinity)
    )
      best.set(patch, bubble);
  }
  return [...best.values()];
}

/** One feature for all of a tone, which is a fraction of the bytes to send to the map. */
function dotsOf(bubbles: Bubble[], tone: BubbleTone) {
  const places = bubbles
    .filter(({ properties }) => properties.tone === tone)
    .map(({ geometry }) => geometry.coordinates);
  return places.length > 0 ? multiPoint(places, { tone }) : [];
}

export function priceSources(bubbles: Bubble[], zoom: number) {
  return {
    prices: featureCollection(contenders(bubbles, zoom)),
    priceDots: featureCollection(
      BUBBLE_TONES.flatMap((tone) => dotsOf(bubbles, tone)),
    ),
  };
}
