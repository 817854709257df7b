import type { ZoneSummaryDto } from "@piljido/domain";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { IconButton, Tag, Text, Touchable } from "../../components";
import { useT } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import { SPACE, themedStyles, useLayout } from "../../theme";
import { Rank } from "../../components/zones/Rank";
import { useCompareToggle } from "../../components/zones/useCompareToggle";
import { ZoneTags } from "../../components/zones/ZoneTags";
import type { ZoneChoice } from "./ZoneSplit";

export interface RowFigure {
  value: string;
  note?: string;
}

interface Props {
  zone: ZoneSummaryDto & { rank?: number };
  figure: RowFigure | null;
  choice: ZoneChoice;
}

export function ZoneRow({ zone, figure, choice }: Props) {
  const t = useT();
  const styles = useStyles();
  const { gutter } = useLayout();
  const { isCompared, toggle } = useCompareToggle(zone.id);
  const { totalHouseholds } = zone;
  return (
    <View
      style={[
        { marginHorizontal: -gutter, paddingHorizontal: gutter },
        choice.openId === zone.id && styles.open,
      ]}
    >
      <View style={styles.row}>
        <Touchable style={styles.main} onPress={() => choice.open(zone.id)}>
          {zone.rank !== undefined && <Rank rank={zone.rank} />}
          <View style={styles.lines}>
            <View style={styles.line}>
              <Text variant="bodyStrong" style={styles.name}>
                {zone.name}
              </Text>
              {figure && <Text variant="bodyStrong">{figure.value}</Text>}
            </View>
            <View style={[styles.line, styles.notes]}>
              <Text variant="caption" color="muted">
                {dotted(
                  zone.district,
                  totalHouseholds !== null &&
                    t("zones.households", { total: totalHouseholds }),
                )}
              </Text>
              {figure?.note ? (
                <Text variant="caption" color="muted">
                  {figure.note}
                </Text>
              ) : null}
            </View>
            <ZoneTags zone={zone}>
              {!zone.hasOutline && <Tag label={t("zones.noOutline")} />}
            </ZoneTags>
          </View>
        </Touchable>
        <IconButton
          role="checkbox"
          aria-checked={isCompared}
          icon={isCompared ? CircleCheck : Plus}
          color={isCompared ? "accent" : "muted"}
          label={t("zones.compare.addNamed", { name: zone.name })}
          onPress={toggle}
          style={styles.compare}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  open: { backgroundColor: colors.tint },
  row: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
  name: { flexShrink: 1, minWidth: 0 },
  notes: { marginBottom: SPACE.xs },
  compare: { marginRight: -SPACE.md },
}));
