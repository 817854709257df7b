import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, useTheme, type ColorRole } from "../theme";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";

const TONES = {
  neutral: ["neutralTint", "secondary"],
  info: ["strongTint", "primary"],
  primary: ["primary", "onPrimary"],
  new: ["rise", "onPrimary"],
  success: ["successTint", "success"],
  warning: ["warningTint", "warning"],
  danger: ["dangerTint", "danger"],
} satisfies Record<string, [ground: ColorRole, ink: ColorRole]>;

export type TagTone = keyof typeof TONES;

interface Props {
  label: string;
  tone?: TagTone;
  icon?: Glyph;
  dotColor?: string;
}

export function Tag({ label, tone = "neutral", icon, dotColor }: Props) {
  const { colors } = useTheme();
  const [ground, ink] = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon icon={icon} size={12} color={ink} />}
      <Text variant="tag" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function TagRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
  },
  dot: { width: 7, height: 7, borderRadius: 4 },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4 },
});
