import {
  lotNumberOf,
  subwayLine,
  type BaseLayerDto,
  type ThemePoiDto,
  type ThemePoiProperties,
} from "@piljido/domain";
import { feature, featureCollection, point } from "@turf/helpers";
import type { HighlightedPlace } from "../../stores/mapSelection";
import type { ParcelFeature } from "../data/merge";
import { mapName } from "../mapText";
import type { Wording } from "../../i18n/wording";
import { dotted } from "../../i18n/dotted";
import { onNewLine } from "../mapText";

export function baseSources(features: BaseLayerDto["features"]) {
  const points = features.filter(({ geometry }) => geometry.type === "Point");
  return {
    boundaries: featureCollection(
      features.filter(({ geometry }) => geometry.type !== "Point"),
    ),
    placeNames: featureCollection(
      points.map(({ geometry, properties: { kind, name } }) =>
        feature(geometry, { kind, name: mapName(name) }),
      ),
    ),
    stations: featureCollection(
      points
        .filter(({ properties }) => properties.kind === "station")
        .map(({ geometry, properties }) =>
          feature(geometry, {
            color: subwayLine(properties.lines?.[0] ?? "").color,
          }),
        ),
    ),
  };
}

function themeLabel(
  { theme, value, count, rentWonPerM2, quarter }: ThemePoiProperties,
  { t, format }: Wording,
): string {
  const name = mapName(value ?? t(`terms.theme.${theme}`));
  if (rentWonPerM2 === undefined)
    return count > 1 ? `${name} +${count - 1}` : name;
  return (
    name +
    onNewLine(
      dotted(t("map.rent", { won: format.number(rentWonPerM2) }), quarter),
    )
  );
}

export function themeSources(
  features: ThemePoiDto["features"],
  wording: Wording,
) {
  return {
    rentDistricts: featureCollection(
      features.filter(({ geometry }) => geometry.type !== "Point"),
    ),
    themePoints: featureCollection(
      features.map(({ properties }) => {
        const { theme, pnu, lng, lat, count } = properties;
        // Rare kinds go first, or a street of restaurants would hide them all.
        const isRare =
          theme === "rent" ||
          theme === "entertainment" ||
          theme === "smallUnderConstruction";
        return point([lng, lat], {
          tap: "place",
          theme,
          pnu,
          label: themeLabel(properties, wording),
          order: isRare ? -1 : 1 / count,
        });
      }),
    ),
  };
}

export function lotNumberSource(parcels: ParcelFeature[]) {
  return featureCollection(
    parcels.map(({ geometry, properties }) =>
      feature(geometry, { label: lotNumberOf(properties.pnu) }),
    ),
  );
}

/** Earlier places win where labels compete. */
export function highlightSources(places: HighlightedPlace[]) {
  const highlights = featureCollection(
    places.map(({ lng, lat, label, letter = "" }, order) =>
      point([lng, lat], { label: mapName(label), letter, order }),
    ),
  );
  return { highlights, highlightDiscs: highlights };
}
