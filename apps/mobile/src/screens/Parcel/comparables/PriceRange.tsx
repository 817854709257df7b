import { toPyeong } from "@piljido/domain";
import { StyleSheet } from "react-native";
import { Card, Footnote, LedgerLine, Text } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { SPACE } from "../../../theme";
import { Headline } from "../Headline";
import { rangeOf } from "../rangeOf";
import type { Comparison } from "./comparison";
import { PriceSpread } from "./PriceSpread";

export function PriceRange({ subject, rule, sales, range }: Comparison) {
  const t = useT();
  const format = useFormat();
  if (!range) {
    return (
      <Card style={styles.tooFew}>
        <Text variant="bodyStrong">{t("parcel.comparables.tooFew")}</Text>
        <Text variant="caption" color="secondary">
          {t("parcel.comparables.needs", {
            minimum: rule.minimumSales,
            found: sales.length,
          })}
        </Text>
      </Card>
    );
  }

  const { lowWon, medianWon, highWon } = range;
  const atSubjectSize = (won: number) =>
    format.shortMoney(won * toPyeong(subject.areaM2));
  return (
    <>
      <Headline
        label={t("parcel.comparables.median")}
        figure={format.perPyeong(medianWon)}
      >
        <Text variant="caption" color="secondary">
          {dotted(
            t(`terms.basis.${subject.basis}`),
            t("common.deals", { count: sales.length }),
            rule.period && format.period(rule.period),
          )}
        </Text>
      </Headline>
      <Card>
        <PriceSpread
          prices={sales.map((sale) => sale.wonPerPyeong)}
          {...range}
        />
        <LedgerLine
          label={t("parcel.comparables.middleHalf")}
          value={rangeOf(lowWon, highWon, format.perPyeongAmount, t)}
        />
        <LedgerLine
          label={t("parcel.comparables.atThisSize", {
            area: format.shortArea(subject.areaM2),
          })}
          value={rangeOf(lowWon, highWon, atSubjectSize, t)}
        />
      </Card>
      <Footnote>{t("parcel.comparables.caveat")}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({ tooFew: { marginTop: SPACE.lg } });
