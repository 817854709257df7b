import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../../components";
import { useT } from "../../../i18n";
import { useOpen } from "../../../navigation";
import { removeFromCompare } from "../../../stores/compare";
import { SPACE, themedStyles } from "../../../theme";
import { Cells } from "./Cells";
import type { Column } from "./useColumns";

/** The heads stay in sight, so larger text would leave no room for the table. */
const MAX_FONT_SCALE = 1.3;

function useTitleOf() {
  const t = useT();
  return ({ data, failure }: Column) =>
    data?.name ?? t(failure ? `common.failure.${failure}` : "common.loading");
}

export function ColumnNames({ columns }: { columns: Column[] }) {
  const t = useT();
  const styles = useStyles();
  const titleOf = useTitleOf();
  const { openZone } = useOpen();
  return (
    <View style={styles.names}>
      <Cells columns={columns}>
        {(column) => (
          <Touchable
            style={styles.name}
            onPress={column.data ? () => openZone(column.id) : column.retry}
          >
            <View style={[styles.swatch, { backgroundColor: column.color }]} />
            <Text
              variant={column.data ? "captionStrong" : "caption"}
              align="center"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {titleOf(column)}
            </Text>
            {column.failure === "unreachable" && (
              <Text variant="captionStrong" color="accent">
                {t("common.retry")}
              </Text>
            )}
          </Touchable>
        )}
      </Cells>
    </View>
  );
}

export function RemoveButtons({ columns }: { columns: Column[] }) {
  const t = useT();
  const styles = useStyles();
  const titleOf = useTitleOf();
  return (
    <Cells columns={columns}>
      {(column) => (
        <Touchable
          aria-label={t("zones.compare.removeNamed", { name: titleOf(column) })}
          onPress={() => removeFromCompare(column.id)}
          style={styles.remove}
        >
          <Icon icon={X} size={14} color="muted" />
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t("zones.compare.removeShort")}
          </Text>
        </Touchable>
      )}
    </Cells>
  );
}

const useStyles = themedStyles((colors) => ({
  names: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACE.sm,
  },
  swatch: { width: 24, height: 4, borderRadius: 2 },
  remove: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    gap: 2,
  },
}));
