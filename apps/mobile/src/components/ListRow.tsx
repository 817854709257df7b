import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, themedStyles } from "../theme";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<
  TouchableProps,
  "role" | "aria-checked" | "aria-label"
> {
  title: ReactNode;
  subtitle?: string | null;
  icon?: Glyph;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given; null leaves it out. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the part that `onPress` covers. */
  actions?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  children,
  onPress,
  ...access
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={styles.tile}>
          <Icon icon={icon} size={18} color="primary" />
        </View>
      )}
      {leading}
      <View style={styles.lines}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined && onPress && !actions ? (
        <Icon icon={ChevronRight} size={18} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main} {...access}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 52,
    paddingVertical: SPACE.md,
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.button,
    backgroundColor: colors.tint,
  },
  lines: { flex: 1, gap: 2 },
  // The icons, not their touch targets, line up with the screen's edge.
  actions: { flexDirection: "row", marginRight: -SPACE.md },
}));
