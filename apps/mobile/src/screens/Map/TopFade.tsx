import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { SPACE, useTheme } from "../../theme";

/** Quiets the map behind the status bar and the top controls. */
export function TopFade({ height }: { height: number }) {
  const { surface } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${surface}f5`, `${surface}c8`, `${surface}00`]}
      locations={[0, 0.7, 1]}
      style={[styles.fade, { height: height + SPACE.xxl }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: "none",
  },
});
