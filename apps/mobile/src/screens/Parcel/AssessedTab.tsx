import { pricePerPyeong } from "@piljido/domain";
import { StyleSheet, View } from "react-native";
import {
  Card,
  EmptyState,
  FactRow,
  Footnote,
  LedgerLine,
  Section,
  Text,
  TrendChart,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { SPACE } from "../../theme";
import { Headline } from "./Headline";
import { TabPage } from "./TabPage";
import type { TabProps } from "./tabs";
import { yearlyChanges, type Change } from "./yearlyChanges";

export function AssessedTab({ parcel: { assessedPrices, areaM2 } }: TabProps) {
  const t = useT();
  const format = useFormat();
  const years = yearlyChanges(assessedPrices);
  const [latest] = years;
  if (!latest) {
    return (
      <TabPage>
        <EmptyState
          title={t("parcel.assessed.none")}
          message={t("parcel.assessed.noneAdvice")}
        />
      </TabPage>
    );
  }

  const points = assessedPrices.map(({ year, wonPerM2 }) => ({
    date: String(year),
    value: wonPerM2,
  }));
  return (
    <TabPage>
      <Headline
        label={t("parcel.assessed.latest", { year: latest.year })}
        figure={format.perM2(latest.wonPerM2)}
      >
        {latest.change && <ChangeText change={latest.change} namesYear />}
      </Headline>
      <Card>
        <LedgerLine
          label={t("parcel.assessed.perPyeong")}
          value={format.perPyeongAmount(pricePerPyeong(latest.wonPerM2, 1))}
        />
        <LedgerLine
          label={t("parcel.assessed.wholeLot", {
            area: format.shortArea(areaM2),
          })}
          value={format.shortMoney(latest.wonPerM2 * areaM2)}
        />
      </Card>
      <Footnote>{t("parcel.assessed.caveat")}</Footnote>
      {years.length > 1 && (
        <>
          <Section title={t("parcel.assessed.trend")}>
            <TrendChart
              label={t("parcel.assessed.trend")}
              series={[
                { label: t("parcel.tabs.assessed"), interval: "year", points },
              ]}
              formatValue={format.perM2}
            />
          </Section>
          <Section title={t("parcel.assessed.byYear")}>
            {years.map(({ year, wonPerM2, change }) => (
              <FactRow
                key={year}
                label={String(year)}
                value={
                  <View style={styles.figures}>
                    <Text variant="bodyStrong">{format.perM2(wonPerM2)}</Text>
                    <View style={styles.change}>
                      {change && (
                        <ChangeText
                          change={change}
                          namesYear={change.since !== year - 1}
                        />
                      )}
                    </View>
                  </View>
                }
              />
            ))}
          </Section>
        </>
      )}
    </TabPage>
  );
}

function ChangeText({
  change: { pct, since },
  namesYear,
}: {
  change: Change;
  namesYear: boolean;
}) {
  const t = useT();
  const change = useFormat().signedPercent(pct);
  const direction = pct > 0 ? "rise" : "fall";
  return (
    <Text variant="captionStrong" color={pct === 0 ? "muted" : direction}>
      {namesYear ? t("parcel.assessed.since", { change, year: since }) : change}
    </Text>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.sm,
  },
  change: { minWidth: 56, alignItems: "flex-end" },
});
