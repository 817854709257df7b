import { hasReached, STAGES, type Stage } from "@piljido/domain";
import { View } from "react-native";
import { Section, Tag, Text } from "../../../components";
import { SPACE, themedStyles } from "../../../theme";
import { useWording } from "../../../i18n/wording";
import type { SectionProps } from "./pieces";
import { StageTime } from "./StageTime";

export function Progress({ zone }: SectionProps) {
  const { t } = useWording();
  const stages = STAGES.filter(
    (stage) =>
      stage !== "candidate" ||
      zone.stage === stage ||
      zone.stageDates.some((dated) => dated.stage === stage),
  );
  const lacksNotice = zone.stageDates.some(({ noticeRef }) => !noticeRef);
  return (
    <Section
      title={t("zones.section.progress")}
      note={lacksNotice ? t("zones.progress.noNotice") : undefined}
    >
      <View role="list" style={{ paddingTop: SPACE.sm }}>
        {stages.map((stage) => (
          <Step key={stage} zone={zone} stage={stage} />
        ))}
      </View>
      <StageTime zone={zone} />
    </Section>
  );
}

function Step({ zone, stage }: SectionProps & { stage: Stage }) {
  const { t, format } = useWording();
  const styles = useStyles();
  const dated = zone.stageDates.find((each) => each.stage === stage);
  const isReached = hasReached(zone.stage, stage);
  const isCurrent = zone.stage === stage;
  const isMerged =
    !dated &&
    stage === "dispositionApproved" &&
    zone.method === "streetHousing";
  const evidence =
    dated &&
    (dated.noticeRef ?? t("zones.progress.source", { source: dated.source }));
  const note = isMerged ? t("zones.progress.withImplementation") : evidence;

  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, isReached && styles.reached]} />
        {stage !== "completed" && (
          <View
            style={[styles.line, isReached && !isCurrent && styles.reached]}
          />
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.head}>
          <Text
            variant={isReached ? "bodyStrong" : "body"}
            color={isReached ? "text" : "muted"}
          >
            {t(`terms.stage.${stage}`)}
          </Text>
          {isCurrent && (
            <Tag tone="primary" label={t("zones.progress.current")} />
          )}
          {dated && (
            <Text variant="bodyStrong" style={styles.date}>
              {format.fullDate(dated.date)}
            </Text>
          )}
          {isReached && !dated && !isMerged && (
            <Text variant="caption" color="muted" style={styles.date}>
              {t("zones.progress.noDate")}
            </Text>
          )}
        </View>
        {note ? (
          <Text selectable variant="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: "row", gap: SPACE.md },
  // Shifted to centre each dot on its first line of text.
  rail: { alignItems: "center", top: 5 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.border,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  reached: { borderColor: colors.primary, backgroundColor: colors.primary },
  words: { flex: 1, paddingBottom: SPACE.lg },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  date: { marginLeft: "auto" },
}));
