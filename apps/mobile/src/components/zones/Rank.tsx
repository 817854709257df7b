import { StyleSheet } from "react-native";
import { Text } from "..";

const PODIUM = 3;

export function Rank({ rank }: { rank: number }) {
  const isLeading = rank <= PODIUM;
  return (
    <Text
      variant={isLeading ? "heading" : "bodyStrong"}
      color={isLeading ? "accent" : "muted"}
      style={styles.rank}
    >
      {rank}
    </Text>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 20, lineHeight: 22 } });
