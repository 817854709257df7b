import { useEffect, useRef } from "react";
import { View } from "react-native";
import type { ScrollView } from "react-native-gesture-handler";
import { SPACE, themedStyles } from "../theme";
import { ArrowScroller, LEAD_IN } from "./ArrowScroller";
import type { ChoiceProps } from "./choice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  /** The screen's side padding. */
  inset?: number;
  /** Spreads a few tabs over the whole width. */
  fit?: boolean;
}

/** Underlined tabs that scroll sideways where they do not fit. */
export function TabStrip<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  fit,
  inset = fit ? SPACE.xs : SPACE.lg,
}: ChoiceProps<Value> & Props) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  useEffect(() => {
    const offset = offsets.current.get(value);
    if (offset !== undefined)
      scroller.current?.scrollTo({ x: Math.max(0, offset - LEAD_IN) });
  }, [value]);

  return (
    <ArrowScroller scroller={scroller} inset={inset} style={styles.strip}>
      <View
        role="tablist"
        aria-label={label}
        style={[
          styles.tabs,
          fit && styles.spread,
          { paddingHorizontal: inset },
        ]}
      >
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isChosen}
              onPress={() => onChange(option.value)}
              onLayout={(event) =>
                offsets.current.set(option.value, event.nativeEvent.layout.x)
              }
              style={[
                styles.tab,
                fit && styles.spread,
                isChosen && styles.chosen,
              ]}
            >
              <Text variant="bodyStrong" color={isChosen ? "primary" : "muted"}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ArrowScroller>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: "row", gap: SPACE.lg },
  spread: { flexGrow: 1, gap: SPACE.xs },
  tab: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderBottomWidth: 2.5,
    borderColor: "transparent",
  },
  chosen: { borderColor: colors.primary },
}));
