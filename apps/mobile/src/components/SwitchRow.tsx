import { Switch, View } from "react-native";
import { SPACE, TOUCH_TARGET, useTheme } from "../theme";
import type { Glyph } from "./Icon";
import { ListRow } from "./ListRow";

interface Props {
  label: string;
  note?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, note, icon, value, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={note}
      icon={icon}
      trailing={
        <View style={{ minHeight: TOUCH_TARGET, justifyContent: "center" }}>
          <Switch
            aria-label={label}
            value={value}
            onValueChange={onChange}
            hitSlop={SPACE.md}
            thumbColor={colors.onNavy}
            trackColor={{ false: colors.muted, true: colors.accent }}
          />
        </View>
      }
    />
  );
}
