import Inbox from "lucide-react-native/icons/inbox";
import { View } from "react-native";
import { SPACE, themedStyles } from "../theme";
import { Button } from "./Button";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";

export interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  title,
  message,
  icon = Inbox,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} size={26} color="primary" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button variant="secondary" style={styles.action} {...action} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: 40,
  },
  disc: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACE.md,
    borderRadius: 30,
    backgroundColor: colors.tint,
  },
  message: { maxWidth: 340 },
  action: { marginTop: SPACE.lg },
}));
