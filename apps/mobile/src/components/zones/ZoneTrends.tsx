import type { PriceGroup, ZoneDto } from "@piljido/domain";
import { useState } from "react";
import { Button, Footnote, PriceTrendChart, Section } from "..";
import { useT } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import { Notice } from "../Notice";
import { PriceGroupChips } from "./PriceGroupChips";
import { groupsOf, lastYears, trendOf } from "./trends";
import { groupKey, groupName } from "./zoneWords";

const RECENT_YEARS = 5;

/** A line for each zone on one chart, which always keeps to a single type and basis. */
export function ZoneTrends({
  lines,
}: {
  lines: { zone: ZoneDto; color?: string }[];
}) {
  const t = useT();
  const [wanted, setWanted] = useState<PriceGroup>();
  const [showsAll, setShowsAll] = useState(false);
  const title = t("zones.section.prices");
  const zones = lines.map(({ zone }) => zone);
  const groups = groupsOf(zones);
  const group =
    groups.find((each) => wanted && groupKey(each) === groupKey(wanted)) ??
    groups[0];
  if (!group) {
    const isKnown = zones.every(({ dealCounts }) => dealCounts);
    return (
      <Section title={title}>
        <Notice
          message={t(isKnown ? "zones.prices.none" : "zones.prices.unknown")}
        />
      </Section>
    );
  }

  const whole = lines.flatMap(({ zone, color }) => {
    const trend = trendOf(zone, group);
    return trend ? { ...trend, zone, color, label: zone.name } : [];
  });
  const recent = lastYears(whole, RECENT_YEARS);
  const trends = recent && !showsAll ? recent : whole;
  const names = zones
    .filter((zone) => !trends.some((trend) => trend.zone === zone))
    .map(({ name }) => name)
    .join(", ");

  return (
    <Section
      title={title}
      trailing={
        recent && (
          <Button
            variant="plain"
            label={t(
              showsAll ? "zones.prices.showRecent" : "zones.prices.showAll",
              { years: RECENT_YEARS },
            )}
            onPress={() => setShowsAll(!showsAll)}
          />
        )
      }
    >
      <PriceGroupChips groups={groups} value={group} onChange={setWanted} />
      <PriceTrendChart
        label={dotted(title, groupName(group, t))}
        trends={trends}
      />
      {names ? (
        <Footnote>{t("zones.compare.notCharted", { names })}</Footnote>
      ) : null}
      <Footnote>{t("zones.prices.note")}</Footnote>
    </Section>
  );
}
