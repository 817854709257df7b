import type { ReactElement } from "react";
import { View } from "react-native";
import { useT } from "../i18n";
import { SPACE, themedStyles, type ColorRole } from "../theme";
import { Text } from "./Text";

type Shown = string | ReactElement;

type Props<Value> = Fact<Value> & {
  label: string;
  note?: string | null;
  color?: ColorRole;
};

type Fact<Value> =
  | { value: Shown | null | undefined; format?: undefined }
  | { value: Value | null | undefined; format: (value: Value) => Shown };

/** A label and its value. An unknown value reads "Not disclosed", and `format` never sees it. */
export function FactRow<Value>(props: Props<Value>) {
  const { label, note, color } = props;
  const t = useT();
  const styles = useStyles();
  const shown = shownOf(props);
  return (
    <View style={styles.row}>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {shown === null && (
          <Text color="muted" align="right">
            {t("common.notDisclosed")}
          </Text>
        )}
        {typeof shown === "string" ? (
          <Text variant="bodyStrong" color={color} align="right">
            {shown}
          </Text>
        ) : (
          shown
        )}
        {note ? (
          <Text variant="caption" color="muted" align="right">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function shownOf<Value>(fact: Fact<Value>): Shown | null {
  if (!fact.format) return fact.value ?? null;
  return fact.value === null || fact.value === undefined
    ? null
    : fact.format(fact.value);
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: SPACE.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  label: { maxWidth: "50%" },
  value: { flex: 1, alignItems: "flex-end" },
}));
