import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import {
  themedStyles,
  TYPE_SCALE,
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
  const inks = useInks();
  return (
    <NativeText
      // A headline is large already, and any larger its figure would break across lines.
      maxFontSizeMultiplier={variant === "headline" ? 1.2 : 2}
      lineBreakStrategyIOS="hangul-word"
      style={[
        faces[variant],
        styles.figures,
        inks[struck ? "muted" : color],
        align && styles[align],
        struck && styles.struck,
        style,
      ]}
      {...rest}
    />
  );
}

const faces = StyleSheet.create(TYPE_SCALE);

const useInks = themedStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [role, { color }]),
  ),
);

const styles = StyleSheet.create({
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  figures: { fontVariant: ["tabular-nums"] },
  struck: { textDecorationLine: "line-through" },
});
