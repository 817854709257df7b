import { LinearGradient } from "expo-linear-gradient";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useT } from "../i18n";
import { SPACE, themedStyles, useTheme } from "../theme";
import type { ChoiceProps } from "./choice";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** How much of the earlier tabs stays in sight beside the chosen one. */
const LEAD_IN = 96;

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
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  useEffect(() => {
    scroller.current?.scrollTo({
      x: Math.max(0, (offsets.current.get(value) ?? 0) - LEAD_IN),
    });
  }, [value]);

  const turn = (pages: number) =>
    scroller.current?.scrollTo({ x: scrolled + pages * (width - LEAD_IN) });

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={fit && styles.spread}
        scrollEventThrottle={100}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(total) => setContentWidth(total)}
        onScroll={(event) => setScrolled(event.nativeEvent.contentOffset.x)}
      >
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
      {scrolled > inset && <Arrow side="left" onPress={() => turn(-1)} />}
      {contentWidth - width - scrolled > inset && (
        <Arrow side="right" onPress={() => turn(1)} />
      )}
    </View>
  );
}

/** The strip can end exactly between two tabs, with nothing else to show that more follow. */
function Arrow({
  side,
  onPress,
}: {
  side: "left" | "right";
  onPress: () => void;
}) {
  const t = useT();
  const styles = useStyles();
  const { surface } = useTheme().colors;
  const isLeft = side === "left";
  return (
    <Touchable
      aria-label={t(isLeft ? "common.earlierTabs" : "common.moreTabs")}
      onPress={onPress}
      style={[styles.arrow, { [side]: 0 }]}
    >
      <LinearGradient
        colors={[surface, `${surface}00`]}
        locations={[0.5, 1]}
        start={{ x: isLeft ? 0 : 1, y: 0 }}
        end={{ x: isLeft ? 1 : 0, y: 0 }}
        style={[
          styles.fade,
          { alignItems: isLeft ? "flex-start" : "flex-end" },
        ]}
      >
        <Icon icon={isLeft ? ChevronLeft : ChevronRight} size={18} />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  arrow: { position: "absolute", top: 0, bottom: 0 },
  fade: { flex: 1, justifyContent: "center", paddingHorizontal: SPACE.xs },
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
