import { ZONE_FIGURES, ZONE_THRESHOLDS, type ZoneDto } from "@piljido/domain";
import { View } from "react-native";
import { Footnote, Section, Text } from "../../../components";
import { dotted } from "../../../i18n/dotted";
import type { Wording } from "../../../i18n/wording";
import { SPACE, themedStyles } from "../../../theme";
import { Notice } from "../../../components/Notice";
import { useWording } from "../../../i18n/wording";
import { factLabel, readFact } from "../../../components/zones/zoneFacts";
import { Bar, ZoneFactRow, type SectionProps } from "./pieces";
import { thresholdsOf, type Threshold } from "./thresholds";

function caveatOf(zone: ZoneDto, { t, format }: Wording): string | null {
  const needed = ZONE_FIGURES.minParcelCoveragePct;
  const covered = zone.parcelCoveragePct;
  if (zone.beingCleared) return t("zones.analysis.cleared");
  if (!zone.hasOutline) return t("zones.analysis.noOutline");
  if (covered === null || covered >= needed) return null;
  return t("zones.analysis.lowCoverage", {
    covered: format.percent(Math.floor(covered)),
    needed: format.percent(needed),
  });
}

export function Analysis({ zone }: SectionProps) {
  const wording = useWording();
  const { t, format } = wording;
  const thresholds = thresholdsOf(zone, wording);
  const caveat = caveatOf(zone, wording);
  const buildings = zone.deterioration?.assumed;
  const assumed = buildings
    ? ` ${t("zones.analysis.assumed", { buildings })}`
    : "";
  return (
    <Section
      title={t("zones.section.analysis")}
      note={t("zones.analysis.computed")}
    >
      {caveat && <Notice message={caveat} />}
      <Share
        zone={zone}
        name="deterioration"
        threshold={thresholds.deterioration}
        meaning={t("zones.analysis.deterioration") + assumed}
      />
      <Share
        zone={zone}
        name="smallParcels"
        threshold={thresholds.smallParcels}
        meaning={t("zones.analysis.smallParcels", {
          area: format.m2(ZONE_THRESHOLDS.smallParcelUnderM2),
        })}
      />
      <Share
        zone={zone}
        name="roadAccess"
        threshold={thresholds.roadAccess}
        meaning={t("zones.analysis.roadAccess", {
          width: ZONE_THRESHOLDS.roadWidthM,
        })}
      />
      <ZoneFactRow zone={zone} name="averageAge" />
      {thresholds.area && (
        <ZoneFactRow zone={zone} name="area" note={thresholds.area} />
      )}
      <Footnote>{thresholds.rule}</Footnote>
    </Section>
  );
}

interface ShareProps extends SectionProps {
  name: "deterioration" | "smallParcels" | "roadAccess";
  threshold: Threshold | undefined;
  meaning: string;
}

function Share({ zone, name, threshold, meaning }: ShareProps) {
  const wording = useWording();
  const styles = useStyles();
  const { text, notes, measure } = readFact(name, zone, wording);
  if (!measure) return <ZoneFactRow zone={zone} name={name} />;
  return (
    <View style={styles.share}>
      <View style={styles.head}>
        <Text color="secondary">{factLabel(name, wording)}</Text>
        <Text variant="bodyStrong">{`${text} (${dotted(...notes)})`}</Text>
      </View>
      <Bar pct={measure.value} markPct={threshold?.pct} />
      {threshold && (
        <Text variant="captionStrong" color="secondary">
          {threshold.label}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {meaning}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  share: {
    gap: 2,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.lg,
  },
}));
