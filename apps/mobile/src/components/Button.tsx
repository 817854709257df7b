import { RADIUS, SPACE, themedStyles } from "../theme";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const INK = {
  primary: "onPrimary",
  secondary: "primary",
  plain: "accent",
} as const;

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof INK;
  icon?: Glyph;
}

export function Button({
  label,
  variant = "primary",
  icon,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...rest}>
      {icon && <Icon icon={icon} size={18} color={INK[variant]} />}
      <Text
        variant="bodyStrong"
        color={INK[variant]}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  plain: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
}));
