import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import {
  TYPE_SCALE,
  useTheme,
  type ColorRole,
  type TextVariant,
} from "../theme";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: "center" | "right";
  /** Grey and struck through, as a canceled deal is. */
  struck?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  align,
  struck,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      // A headline is large already, and any larger its figure would break across lines.
      maxFontSizeMultiplier={variant === "headline" ? 1.2 : 2}
      lineBreakStrategyIOS="hangul-word"
      style={[
        TYPE_SCALE[variant],
        styles.figures,
        { color: colors[struck ? "muted" : color], textAlign: align },
        struck && styles.struck,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ["tabular-nums"] },
  struck: { textDecorationLine: "line-through" },
});
