import Search from "lucide-react-native/icons/search";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { View } from "react-native";
import { Icon, IconButton, Text, Touchable } from "../../components";
import { useT } from "../../i18n";
import { useRootNavigation } from "../../navigation";
import { useFilters, type Filters } from "../../stores/filters";
import { RADIUS, SPACE, themedStyles } from "../../theme";
import { RAISED } from "./raised";

/** The two ends of a range are one criterion. */
function countCriteria(filters: Filters): number {
  const names = Object.entries(filters)
    .filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value !== undefined,
    )
    .map(([name]) => (name === "to" ? "from" : name.replace(/Max$/, "Min")));
  return new Set(names).size;
}

export function SearchRow() {
  const t = useT();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const active = useFilters((state) => countCriteria(state.filters));
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.search}
        onPress={() => navigation.navigate("Search")}
      >
        <Icon icon={Search} color="primary" />
        <Text color="muted" numberOfLines={1} style={styles.hint}>
          {t("map.search")}
        </Text>
      </Touchable>
      <View>
        <IconButton
          floating
          style={RAISED}
          icon={SlidersHorizontal}
          label={
            active > 0 ? t("map.filtersActive", { active }) : t("map.filters")
          }
          onPress={() => navigation.navigate("Filters")}
        />
        {active > 0 && (
          <View aria-hidden style={styles.count}>
            <Text variant="tag" color="onPrimary" maxFontSizeMultiplier={1.2}>
              {active}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    maxWidth: 480,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.md,
    pointerEvents: "box-none",
  },
  search: {
    ...RAISED,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  hint: { flex: 1 },
  count: {
    position: "absolute",
    top: -5,
    right: -5,
    minWidth: 19,
    alignItems: "center",
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    pointerEvents: "none",
  },
}));
