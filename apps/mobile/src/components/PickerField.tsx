import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Platform, View, type StyleProp, type ViewStyle } from "react-native";
import { useT } from "../i18n";
import { useTheme } from "../theme";
import { Button } from "./Button";
import type { ChoiceProps } from "./choice";
import { Dialog } from "./Dialog";
import { useFieldStyles } from "./fieldStyles";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The iOS picker is a tall wheel, so it waits in a dialog. Elsewhere it is a drop-down. */
const IS_WHEEL = Platform.OS === "ios";

export function PickerField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: ChoiceProps<Value> & { style?: StyleProp<ViewStyle> }) {
  const t = useT();
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  const picker = (
    <Picker
      aria-label={label}
      mode="dropdown"
      selectedValue={value}
      // By index, since some platforms hand numbers back as text.
      onValueChange={(_value, index) => {
        const option = options[index];
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={!IS_WHEEL && styles.input}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );
  const chosen = options.find((option) => option.value === value)?.label;

  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      {IS_WHEEL ? (
        <Touchable
          aria-label={label}
          aria-valuetext={chosen}
          onPress={() => setOpen(true)}
          style={styles.box}
        >
          <Text numberOfLines={1} style={{ flex: 1 }}>
            {chosen}
          </Text>
          <Icon icon={ChevronDown} size={16} color="muted" />
        </Touchable>
      ) : (
        <View style={styles.box}>{picker}</View>
      )}
      {isOpen && (
        <Dialog
          title={label}
          onClose={close}
          actions={<Button label={t("common.close")} onPress={close} />}
        >
          {picker}
        </Dialog>
      )}
    </View>
  );
}
