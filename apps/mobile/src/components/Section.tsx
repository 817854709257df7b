import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme";
import { Text } from "./Text";

interface Props {
  title: string;
  /** A line under the title, such as the basis and period of what follows. */
  note?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A titled part of a screen. Side padding is the screen's. */
export function Section({ title, note, trailing, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {note ? (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.xxl },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    marginBottom: SPACE.sm,
  },
  titles: { flex: 1, gap: 2 },
});
