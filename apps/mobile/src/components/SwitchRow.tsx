import { View } from "react-native";
import { RADIUS, themedStyles } from "../theme";
import type { Glyph } from "./Icon";
import { ListRow } from "./ListRow";

interface Props {
  label: string;
  note?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the toggle at its end is only drawn. */
export function SwitchRow({ label, note, icon, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      subtitle={note}
      icon={icon}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.muted,
  },
  on: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
