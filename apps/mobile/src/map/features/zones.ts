import type { ZoneBadge, ZoneLayerDto } from "@piljido/domain";
import { feature, featureCollection, point } from "@turf/helpers";
import { mapName } from "../mapText";
import type { Wording } from "../../i18n/wording";
import { dotted } from "../../i18n/dotted";
import { onNewLine } from "../mapText";

type Zone = ZoneLayerDto["features"][number];

/** More than any zone's area. */
const RANK_STEP = 10_000_000;

function stageOf({ stage, status }: ZoneBadge, { t }: Wording): string {
  return dotted(
    t(`terms.stageShort.${stage}`),
    status !== "active" && t(`terms.status.${status}`),
  );
}

/** Unknown figures are left out. */
function figuresOf(zone: ZoneBadge, { t, format }: Wording): string {
  const { investmentScaleWon, deteriorationPct, beingCleared } = zone;
  return dotted(
    investmentScaleWon !== null &&
      t("map.badge.price", { price: format.shortMoney(investmentScaleWon) }),
    beingCleared
      ? t("map.badge.beingCleared")
      : deteriorationPct !== null &&
          t("map.badge.deterioration", {
            share: format.percent(deteriorationPct),
          }),
  );
}

/** Lowest first where badges compete: the chosen zone, then those with figures, then the large. */
function orderOf(zone: ZoneBadge, chosenId: string | null): number {
  const figures = [zone.investmentScaleWon, zone.deteriorationPct].filter(
    (figure) => figure !== null,
  ).length;
  return -(
    (zone.id === chosenId ? 3 : figures) * RANK_STEP +
    (zone.areaM2 ?? 0)
  );
}

export function zoneSources(
  zones: Zone[],
  chosenId: string | null,
  wording: Wording,
) {
  const described = zones.map(({ geometry, properties: zone }) => {
    const { id, projectType, areaM2, lng, lat } = zone;
    return {
      zone,
      outline: geometry.type === "Point" ? null : geometry,
      place: lng === null || lat === null ? null : [lng, lat],
      name: mapName(zone.name),
      stage: stageOf(zone, wording),
      type: wording.t(`terms.projectType.${projectType}`),
      shared: { tap: "zone", id, projectType, areaM2, chosen: id === chosenId },
    };
  });
  return {
    zones: featureCollection(
      described.flatMap(({ outline, shared }) =>
        outline ? feature(outline, shared) : [],
      ),
    ),
    zoneEdges: featureCollection(
      described.flatMap(({ outline, shared, name, stage }) =>
        outline
          ? feature(outline, { ...shared, label: dotted(name, stage) })
          : [],
      ),
    ),
    zoneDots: featureCollection(
      described.flatMap(({ outline, place, shared }) =>
        place && !outline ? point(place, shared) : [],
      ),
    ),
    zoneBadges: featureCollection(
      described.flatMap(({ zone, place, shared, name, stage, type }) =>
        place
          ? point(place, {
              ...shared,
              tap: "badge",
              order: orderOf(zone, chosenId),
              name,
              stage: onNewLine(stage),
              typeAndStage: onNewLine(dotted(type, stage)),
              figures: onNewLine(figuresOf(zone, wording)),
            })
          : [],
      ),
    ),
  };
}
