import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "../../components";
import { SPACE } from "../../theme";

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function ResultGroup({ title, action, children }: Props) {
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
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: SPACE.md },
  action: { justifyContent: "center", alignItems: "flex-end" },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 36,
  },
});
