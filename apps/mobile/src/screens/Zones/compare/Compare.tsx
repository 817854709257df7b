import { MAX_COMPARED_ZONES } from "@piljido/domain";
import Columns3 from "lucide-react-native/icons/columns-3";
import Plus from "lucide-react-native/icons/plus";
import { Fragment, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import {
  Button,
  Deferred,
  EmptyState,
  Footnote,
  OfflineBanner,
  Section,
  Text,
} from "../../../components";
import { ExportButton } from "../../../export";
import { SPACE, TOUCH_TARGET, useLayout } from "../../../theme";
import { Notice } from "../../../components/Notice";
import { useWording } from "../../../i18n/wording";
import { ZoneTrends } from "../../../components/zones/ZoneTrends";
import { groupKey } from "../../../components/zones/zoneWords";
import { ColumnNames, RemoveButtons } from "./ColumnHeads";
import { ComparedFact } from "./ComparedFact";
import { COMPARED, comparisonTable } from "./comparison";
import { useColumns } from "./useColumns";

const max = MAX_COMPARED_ZONES;
const NAMES_ROW = 2;
const SECTIONS_IN_SIGHT = 2;

export function Compare({ onAdd }: { onAdd: () => void }) {
  const wording = useWording();
  const { t } = wording;
  const { gutter, isWide } = useLayout();
  const columns = useColumns();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const add = { label: t("zones.compare.addZone"), onPress: onAdd };
  if (columns.length === 0)
    return (
      <EmptyState
        icon={Columns3}
        title={t("zones.compare.empty")}
        message={t("zones.compare.emptyAdvice", { max })}
        action={add}
      />
    );

  const lines = columns.flatMap(({ data, color }) =>
    data ? { zone: data, color } : [],
  );
  const zones = lines.map(({ zone }) => zone);
  const cachedAt = columns.flatMap((column) => column.cachedAt ?? []);
  const bases = new Set(
    zones.flatMap(({ pricePerPyeong }) =>
      pricePerPyeong ? groupKey(pricePerPyeong) : [],
    ),
  );
  const padded = { paddingHorizontal: gutter };
  // On a phone the table runs from edge to edge.
  const table = isWide && padded;

  return (
    <>
      {cachedAt.length > 0 && (
        <OfflineBanner cachedAt={Math.min(...cachedAt)} />
      )}
      <ScrollView
        onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
        stickyHeaderIndices={[NAMES_ROW]}
        contentContainerStyle={styles.content}
      >
        <View
          style={[
            styles.tools,
            { paddingLeft: gutter, paddingRight: gutter - SPACE.sm },
          ]}
        >
          <Text variant="captionStrong" color="secondary" style={styles.count}>
            {t("zones.compare.chosen", { zones: columns.length, max })}
          </Text>
          {columns.length < max && (
            <Button variant="plain" icon={Plus} {...add} />
          )}
          {zones.length === columns.length && (
            <ExportButton
              name={t("zones.compare.fileName")}
              table={() => comparisonTable(zones, wording)}
            />
          )}
        </View>
        <View style={padded}>
          {columns.length === 1 && (
            <Notice message={t("zones.compare.oneMore")} />
          )}
        </View>
        <View style={table}>
          <ColumnNames columns={columns} />
        </View>

        <View style={table}>
          <RemoveButtons columns={columns} />
        </View>
        {zones.length > 0 &&
          COMPARED.map(({ section, facts }, index) => {
            const Part = index < SECTIONS_IN_SIGHT ? Fragment : Deferred;
            return (
              <Part key={section}>
                {section !== "progress" && (
                  <View style={padded}>
                    <Section title={t(`zones.section.${section}`)}>
                      {section === "deals" && bases.size > 1 && (
                        <Notice
                          warning
                          message={t("zones.compare.mixedBases")}
                        />
                      )}
                    </Section>
                  </View>
                )}
                <View style={table}>
                  {facts.map((name) => (
                    <ComparedFact
                      key={name}
                      name={name}
                      columns={columns}
                      tableWidth={isWide ? width - 2 * gutter : width}
                    />
                  ))}
                </View>
                {section === "deals" && (
                  <View style={padded}>
                    <Footnote>{t("zones.summary.investmentMeaning")}</Footnote>
                    <ZoneTrends lines={lines} />
                  </View>
                )}
              </Part>
            );
          })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    minHeight: TOUCH_TARGET,
  },
  count: { flexGrow: 1 },
  content: { paddingBottom: SPACE.xxl },
});
