import { StyleSheet } from "react-native";
import { Text } from "../../components";
import { SPACE } from "../../theme";

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: SPACE.sm } });
