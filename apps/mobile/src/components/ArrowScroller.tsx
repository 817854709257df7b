import { LinearGradient } from "expo-linear-gradient";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import {
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useT } from "../i18n";
import { SPACE, useTheme } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** How much of what came before stays in sight after a turn. */
export const LEAD_IN = 96;

interface Props {
  scroller: RefObject<ScrollView | null>;
  /** The content's side padding, which is not worth an arrow. */
  inset: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls tabs sideways. They can end exactly at the edge, with nothing but an arrow to show that more follow. */
export function ArrowScroller({ scroller, inset, style, children }: Props) {
  const frame = useRef<View>(null);
  const content = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrolled, setScrolled] = useState(0);

  function measure() {
    setWidth(frame.current?.offsetWidth ?? 0);
    setContentWidth(content.current?.offsetWidth ?? 0);
  }
  // Layout events come frames later, and the arrow would pop in.
  useLayoutEffect(measure, []);

  const turn = (pages: number) =>
    scroller.current?.scrollTo({ x: scrolled + pages * (width - LEAD_IN) });

  return (
    <View ref={frame} onLayout={measure} style={style}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        scrollEventThrottle={100}
        onScroll={(event) => setScrolled(event.nativeEvent.contentOffset.x)}
      >
        <View ref={content} onLayout={measure} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      {scrolled > inset && <Arrow side="left" onPress={() => turn(-1)} />}
      {contentWidth - width - scrolled > inset && (
        <Arrow side="right" onPress={() => turn(1)} />
      )}
    </View>
  );
}

function Arrow({
  side,
  onPress,
}: {
  side: "left" | "right";
  onPress: () => void;
}) {
  const t = useT();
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

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  arrow: { position: "absolute", top: 0, bottom: 0 },
  fade: { flex: 1, justifyContent: "center", paddingHorizontal: SPACE.xs },
});
