import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { RADIUS, SPACE, themedStyles } from "../theme";

interface Props {
  message: string;
  title?: string;
  /** The dates or figures behind the message. */
  facts?: string;
  warning?: boolean;
}

export function Notice({ message, title, facts, warning }: Props) {
  const styles = useStyles();
  const ink = warning ? "warning" : "secondary";
  return (
    <View style={[styles.notice, warning && styles.warning]}>
      <View style={styles.icon}>
        <Icon icon={warning ? TriangleAlert : Info} size={16} color={ink} />
      </View>
      <View style={styles.lines}>
        {title ? (
          <Text variant="captionStrong" color={ink}>
            {title}
          </Text>
        ) : null}
        {facts ? <Text variant="captionStrong">{facts}</Text> : null}
        <Text variant="caption" color="secondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    gap: SPACE.sm,
    marginVertical: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.neutralTint,
  },
  warning: { backgroundColor: colors.warningTint },
  icon: { paddingTop: 1.5 },
  lines: { flex: 1, gap: 2 },
}));
