import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TagRow, Text } from "../../components";
import { SPACE } from "../../theme";

interface Props {
  label: string;
  figure: string;
  struck?: boolean;
  tags?: ReactNode;
  /** Lines under the figure. */
  children?: ReactNode;
}

/** The figure that a tab leads with. */
export function Headline({ label, figure, struck, tags, children }: Props) {
  return (
    <View testID="headline" style={styles.headline}>
      <TagRow>
        <Text variant="captionStrong" color="secondary" style={styles.label}>
          {label}
        </Text>
        {tags}
      </TagRow>
      <Text variant="headline" struck={struck}>
        {figure}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  label: { flexShrink: 1, marginRight: 2 },
});
