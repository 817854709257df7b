import { View } from "react-native";
import { Button, Text, Touchable } from "..";
import { useT } from "../../i18n";
import { useRootNavigation } from "../../navigation";
import { setFilters, type Filters } from "../../stores/filters";
import { RADIUS, SPACE, themedStyles } from "../../theme";
import { describeFilters } from "../../i18n/describeFilters";

interface Props {
  /** The criteria that narrow what follows. */
  filters: Filters;
  /** Those that Reset leaves in place. */
  others?: Filters;
}

export function ActiveFilters({ filters, others = {} }: Props) {
  const t = useT();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const criteria = describeFilters(filters, t);
  if (criteria === describeFilters({}, t)) return null;
  return (
    <View style={styles.bar}>
      <Touchable
        style={styles.criteria}
        onPress={() => navigation.navigate("Filters")}
      >
        <Text variant="captionStrong" numberOfLines={2}>
          {t("zones.filtered", { criteria })}
        </Text>
      </Touchable>
      <Button
        variant="plain"
        label={t("common.reset")}
        onPress={() => setFilters(others)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    marginVertical: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.tint,
  },
  criteria: { flex: 1, justifyContent: "center", paddingVertical: SPACE.xs },
}));
