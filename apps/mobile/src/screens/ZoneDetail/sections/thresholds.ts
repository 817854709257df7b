import { ZONE_THRESHOLDS, type ZoneLink } from "@piljido/domain";
import type { Wording } from "../../../i18n/wording";

export interface Threshold {
  pct: number;
  label: string;
}

interface Thresholds {
  /** Whose they are, and what they do not decide. */
  rule: string;
  area?: string;
  deterioration?: Threshold;
  smallParcels?: Threshold;
  roadAccess?: Threshold;
}

/** Only the legal thresholds that bear on this kind of project. */
export function thresholdsOf(
  { projectType, method }: ZoneLink,
  { t, format }: Wording,
): Thresholds {
  const bound = (side: "minimum" | "maximum", pct: number) => ({
    pct,
    label: t(`zones.analysis.${side}`, { value: format.percent(pct) }),
  });
  const {
    minAreaM2,
    minDeteriorationPct,
    minMoaTownDeteriorationPct,
    minSmallParcelPct,
    maxRoadAccessPct,
  } = ZONE_THRESHOLDS;
  const deterioration = bound("minimum", minDeteriorationPct);

  if (projectType === "moaTown")
    return {
      rule: t("zones.analysis.smallRule"),
      deterioration: bound("minimum", minMoaTownDeteriorationPct),
    };
  if (method === "streetHousing") {
    const eased = t("zones.analysis.inMoaTown", {
      value: format.percent(minMoaTownDeteriorationPct),
    });
    return {
      rule: t("zones.analysis.smallRule"),
      deterioration: {
        ...deterioration,
        label: `${deterioration.label} (${eased})`,
      },
    };
  }
  if (method !== "redevelopment")
    return { rule: t("zones.analysis.otherRule") };
  return {
    rule: t("zones.analysis.housingRule"),
    area: t("zones.analysis.minimum", { value: format.shortArea(minAreaM2) }),
    deterioration,
    smallParcels: bound("minimum", minSmallParcelPct),
    roadAccess: bound("maximum", maxRoadAccessPct),
  };
}
