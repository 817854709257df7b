import { LIMITS } from "@piljido/domain";
import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { useRef } from "react";
import { TextInput, View } from "react-native";
import { Icon, IconButton } from "../../components";
import { useFieldStyles } from "../../components/fieldStyles";
import { useT } from "../../i18n";
import { useTheme } from "../../theme";

interface Props {
  value: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

export function SearchBox({ value, onChange, onSubmit }: Props) {
  const t = useT();
  const styles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const input = useRef<TextInput>(null);

  function clear() {
    onChange("");
    input.current?.focus();
  }

  return (
    <View
      style={[styles.box, styles.focused, value !== "" && { paddingRight: 0 }]}
    >
      <Icon icon={Search} size={18} color="muted" />
      <TextInput
        ref={input}
        autoFocus
        role="searchbox"
        aria-label={t("search.title")}
        placeholder={t("search.placeholder")}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LIMITS.queryLength}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon={CircleX}
          size={18}
          color="muted"
          label={t("common.clear")}
          onPress={clear}
        />
      )}
    </View>
  );
}
