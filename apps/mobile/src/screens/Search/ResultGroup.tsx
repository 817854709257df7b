import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components";
import { SPACE } from "../../theme";

interface Props {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function ResultGroup({ title, trailing, children }: Props) {
  return (
    <View style={styles.group}>
      <View style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant="captionStrong"
          color="muted"
        >
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: SPACE.md },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 36,
  },
});
