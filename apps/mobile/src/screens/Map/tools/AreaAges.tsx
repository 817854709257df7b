import type { AreaAgesDto, LngLat } from "@piljido/domain";
import { View } from "react-native";
import { useRead } from "../../../api";
import { ReadState, Text } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { AGE_COLORS } from "../../../map/ramps";
import { RADIUS, SPACE, themedStyles } from "../../../theme";

export function AreaAges({ polygon }: { polygon: LngLat[] }) {
  return (
    <ReadState read={useRead("areaAges", { polygon })} banner={false}>
      {(ages) => <AgeFigures {...ages} />}
    </ReadState>
  );
}

function AgeFigures({
  areaM2,
  total,
  unknown,
  bands,
  deterioration,
}: AreaAgesDto) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const buildings = (count: number) => t("map.tool.buildings", { count });
  const notes = [
    total === 0 && t("map.tool.noBuildings"),
    unknown > 0 && t("map.tool.unknownAge", { buildings: buildings(unknown) }),
    deterioration &&
      deterioration.assumed > 0 &&
      t("map.tool.assumed", { buildings: buildings(deterioration.assumed) }),
  ].filter((note) => typeof note === "string");

  return (
    <View style={styles.figures}>
      <View style={styles.spread}>
        <Text variant="heading">{buildings(total)}</Text>
        <Text variant="caption" color="muted">
          {format.area(Math.round(areaM2))}
        </Text>
      </View>
      {total > 0 && (
        <View role="list">
          {bands.map(({ band, count, pct }) => (
            <View key={band} role="listitem" style={styles.band}>
              <Text variant="caption" color="secondary" style={styles.name}>
                {t(`terms.ageBand.${band}`)}
              </Text>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { width: `${pct}%`, backgroundColor: AGE_COLORS[band] },
                  ]}
                />
              </View>
              <Text
                variant="caption"
                color="muted"
                align="right"
                style={styles.number}
              >
                {format.number(count)}
              </Text>
              <Text variant="captionStrong" align="right" style={styles.number}>
                {format.percent(pct)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {deterioration && (
        <View style={[styles.spread, styles.ruled]}>
          <Text variant="captionStrong">{t("map.tool.deterioration")}</Text>
          <Text variant="bodyStrong">
            {`${format.percent(deterioration.pct)} (${format.number(deterioration.old)}/${format.number(deterioration.total)})`}
          </Text>
        </View>
      )}
      {notes.map((note) => (
        <Text key={note} variant="caption" color="muted">
          {note}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { gap: SPACE.xs },
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
  ruled: { paddingTop: 6, borderTopWidth: 1, borderColor: colors.hairline },
  band: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: 1,
  },
  name: { flex: 1 },
  track: {
    flex: 1,
    overflow: "hidden",
    borderRadius: RADIUS.tag,
    backgroundColor: colors.hairline,
  },
  bar: { height: 10 },
  number: { minWidth: 36 },
}));
