import { useState } from "react";
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { useTheme } from "../theme";
import { useFieldStyles } from "./fieldStyles";
import { Text } from "./Text";

interface Props extends Omit<TextInputProps, "style"> {
  label: string;
  error?: string | null;
  hint?: string | null;
  /** A unit, shown after the text. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props) {
  const styles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          style={styles.input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
