import { hasReached, STAGES, type Stage } from "@piljido/domain";
import { View } from "react-native";
import { useT } from "../../i18n";
import { themedStyles } from "../../theme";

const STEPS = STAGES.filter((stage) => stage !== "candidate");

/** One segment for each legal stage, filled as far as the project has come. */
export function StageMeter({ stage }: { stage: Stage }) {
  const t = useT();
  const styles = useStyles();
  const label = t("zones.summary.step", {
    step: STAGES.indexOf(stage),
    steps: STEPS.length,
  });
  return (
    <View role="img" aria-label={label} style={styles.meter}>
      {STEPS.map((step) => (
        <View
          key={step}
          style={[styles.step, hasReached(stage, step) && styles.reached]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: { flexDirection: "row", alignSelf: "stretch", gap: 3 },
  step: {
    flex: 1,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.hairline,
  },
  reached: { backgroundColor: colors.primary },
}));
