import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useT } from "../i18n";
import { SPACE, themedStyles, useLayout } from "../theme";
import type { ChoiceProps } from "./choice";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** How much of the earlier tabs stays in sight beside the chosen one. */
const LEAD_IN = 96;

/** Underlined tabs that scroll sideways where they do not fit. `inset` is the screen's side padding. */
export function TabStrip<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  inset = SPACE.lg,
}: ChoiceProps<Value> & { inset?: number }) {
  const t = useT();
  const styles = useStyles();
  const { isWide } = useLayout();
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtStart, setAtStart] = useState(true);
  // A side panel can end exactly between two tabs, with nothing to show that more follow.
  const pointsOn = isWide && isAtStart && contentWidth - inset > width;
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  useEffect(() => {
    scroller.current?.scrollTo({
      x: Math.max(0, (offsets.current.get(value) ?? 0) - LEAD_IN),
    });
  }, [value]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(total) => setContentWidth(total)}
        onScroll={(event) => setAtStart(event.nativeEvent.contentOffset.x < 1)}
      >
        <View
          role="tablist"
          aria-label={label}
          style={[styles.tabs, { paddingHorizontal: inset }]}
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
                style={[styles.tab, isChosen && styles.chosen]}
              >
                <Text
                  variant="bodyStrong"
                  color={isChosen ? "primary" : "muted"}
                >
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      {pointsOn && (
        <IconButton
          icon={ChevronRight}
          size={18}
          label={t("common.moreTabs")}
          onPress={() => scroller.current?.scrollTo({ x: width - LEAD_IN })}
          style={styles.more}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  more: { position: "absolute", right: 0, backgroundColor: colors.surface },
  tabs: { flexDirection: "row", gap: SPACE.lg },
  tab: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderBottomWidth: 2.5,
    borderColor: "transparent",
  },
  chosen: { borderColor: colors.primary },
}));
