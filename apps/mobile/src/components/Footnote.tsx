import { StyleSheet } from "react-native";
import { SPACE } from "../theme";
import { Text } from "./Text";

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: SPACE.sm } });
