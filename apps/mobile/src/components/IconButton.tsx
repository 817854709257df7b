import { FLOATING, RADIUS, themedStyles, type ColorRole } from "../theme";
import { Icon, type Glyph } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  icon: Glyph;
  label: string;
  color?: ColorRole;
  size?: number;
  filled?: boolean;
  /** On a raised tile, for use over the map. */
  floating?: boolean;
  /** Filled with the primary colour. */
  active?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  size = 22,
  filled,
  floating,
  active,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        floating && styles.floating,
        active && styles.active,
        style,
      ]}
      {...rest}
    >
      <Icon
        icon={icon}
        size={size}
        color={active ? "onPrimary" : color}
        filled={filled}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
  floating: { ...FLOATING, backgroundColor: colors.surface },
  active: { backgroundColor: colors.primary },
}));
