import type { ReactNode } from "react";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { FLOATING, RADIUS, SPACE, themedStyles } from "../theme";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  selected?: boolean;
  onPress: () => void;
  /** `radio` where one of the row is chosen. Without `selected`, a chip is a button. */
  role?: "checkbox" | "radio" | "switch";
  icon?: Glyph;
  dotColor?: string;
  floating?: boolean;
}

export function Chip({
  label,
  selected,
  onPress,
  role = "checkbox",
  icon,
  dotColor,
  floating,
}: Props) {
  const styles = useStyles();
  const ink = selected ? "onPrimary" : "text";
  return (
    <Touchable
      role={selected === undefined ? "button" : role}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.pill, floating && FLOATING, selected && styles.selected]}
      >
        {dotColor && (
          <View style={[styles.dot, { backgroundColor: dotColor }]} />
        )}
        {icon && <Icon icon={icon} size={15} color={ink} />}
        <Text variant="captionStrong" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RowProps {
  children: ReactNode;
  /** Breaks into lines instead of scrolling sideways. */
  wrap?: boolean;
  /** Side padding that scrolls with the chips. */
  inset?: number;
  role?: "group" | "radiogroup";
  label?: string;
}

export function ChipRow({
  children,
  wrap,
  inset = 0,
  role = "group",
  label,
}: RowProps) {
  const styles = useStyles();
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, wrap && styles.wrap, { paddingHorizontal: inset }]}
    >
      {children}
    </View>
  );
  if (wrap) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: "center", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", columnGap: SPACE.sm },
  wrap: { flexWrap: "wrap" },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
