import { View } from "react-native";
import { RADIUS, SPACE, themedStyles, useLayout } from "../theme";
import type { ChoiceProps } from "./choice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const { isCramped } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCramped && styles.equal]}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text
                variant="captionStrong"
                color={isChosen ? "onPrimary" : "secondary"}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.card,
    backgroundColor: colors.neutralTint,
  },
  target: { flexGrow: 1, padding: 3 },
  equal: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: SPACE.xs,
    borderRadius: RADIUS.card - 3,
  },
  chosen: { backgroundColor: colors.primary },
}));
