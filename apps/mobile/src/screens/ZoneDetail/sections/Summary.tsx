import Calculator from "lucide-react-native/icons/calculator";
import { StyleSheet, View } from "react-native";
import { Card, ListRow, Tag, Text } from "../../../components";
import { useRootNavigation } from "../../../navigation";
import { SPACE, useLayout } from "../../../theme";
import { Notice } from "../../../components/Notice";
import { StageMeter } from "../../../components/zones/StageMeter";
import { useWording } from "../../../i18n/wording";
import {
  factLabel,
  noteLines,
  readFact,
  type FactName,
} from "../../../components/zones/zoneFacts";
import { ZoneTags } from "../../../components/zones/ZoneTags";
import type { SectionProps } from "./pieces";

/** A longer amount in large type would overrun half of a small phone. */
const MAX_LARGE_LENGTH = 13;

const KEY_FACTS: FactName[][] = [
  ["price", "investment"],
  ["households", "deterioration"],
];

export function Summary({ zone }: SectionProps) {
  const { t, format } = useWording();
  const navigation = useRootNavigation();
  const { isCramped } = useLayout();
  return (
    <View style={styles.summary}>
      <ZoneTags zone={zone}>
        {zone.transferMayBeRestricted && (
          <Tag tone="warning" label={t("zones.summary.transferTag")} />
        )}
      </ZoneTags>
      <View style={styles.stage}>
        <Text variant="title">{t(`terms.stage.${zone.stage}`)}</Text>
        {zone.stageDate && (
          <Text variant="caption" color="muted">
            {t("zones.since", { date: format.fullDate(zone.stageDate) })}
          </Text>
        )}
      </View>
      <StageMeter stage={zone.stage} />
      {zone.unlistedSince && (
        <Notice
          warning
          title={t("zones.unlistedSince", {
            date: format.fullDate(zone.unlistedSince),
          })}
          message={t("zones.summary.unlistedAdvice")}
        />
      )}
      {zone.lat === null && <Notice message={t("zones.summary.unplaced")} />}
      <Card style={styles.card}>
        {KEY_FACTS.map((names) => (
          <View
            key={names.join()}
            style={isCramped ? styles.stacked : styles.pair}
          >
            {names.map((name) => (
              <KeyFact key={name} zone={zone} name={name} />
            ))}
          </View>
        ))}
      </Card>
      <View>
        {zone.investmentScale && (
          <Text variant="caption" color="muted">
            {t("zones.summary.investmentMeaning")}
          </Text>
        )}
        <ListRow
          icon={Calculator}
          title={t("zones.summary.calculator")}
          subtitle={t("zones.summary.calculatorNote")}
          onPress={() => navigation.navigate("Calculator", { zoneId: zone.id })}
        />
      </View>
    </View>
  );
}

function KeyFact({ zone, name }: SectionProps & { name: FactName }) {
  const wording = useWording();
  const { text, notes, period, isBlank } = readFact(name, zone, wording);
  const { isRoomy, isCramped } = useLayout();
  const size =
    !isRoomy && text.length > MAX_LARGE_LENGTH ? "bodyStrong" : "heading";
  const lines = [...noteLines(notes), period];
  return (
    <View style={[styles.fact, !isCramped && styles.half]}>
      <Text variant="captionStrong" color="secondary">
        {factLabel(name, wording)}
      </Text>
      <Text
        variant={isBlank ? "body" : size}
        color={isBlank ? "muted" : "text"}
      >
        {text}
      </Text>
      {lines.map((line) =>
        line ? (
          <Text key={line} variant="caption" color="muted">
            {line}
          </Text>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm, paddingTop: SPACE.lg },
  stage: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
  card: { gap: SPACE.lg, marginTop: SPACE.sm },
  pair: { flexDirection: "row", gap: SPACE.md },
  stacked: { gap: SPACE.lg },
  fact: { gap: 1 },
  half: { flex: 1 },
});
