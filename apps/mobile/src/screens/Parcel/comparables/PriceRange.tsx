import { toPyeong } from "@piljido/domain";
import MapPinned from "lucide-react-native/icons/map-pinned";
import { StyleSheet, View } from "react-native";
import {
  Card,
  Footnote,
  IconButton,
  LedgerLine,
  Text,
} from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { SPACE } from "../../../theme";
import { Headline } from "../Headline";
import { rangeOf } from "../rangeOf";
import { useFrameOnMap } from "../useFrameOnMap";
import type { Comparison } from "./comparison";
import { PriceSpread } from "./PriceSpread";

export function PriceRange({
  parcel,
  subject,
  rule,
  sales,
  range,
}: Comparison) {
  const t = useT();
  const format = useFormat();
  const frameOnMap = useFrameOnMap();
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
  const dates = sales.map(({ deal }) => deal.contractDate).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  const atSubjectSize = (won: number) =>
    format.shortMoney(won * toPyeong(subject.areaM2));
  return (
    <>
      <View style={styles.lead}>
        <View style={styles.figure}>
          <Headline
            label={t("parcel.comparables.median")}
            figure={format.perPyeongAmount(medianWon)}
          >
            <Text variant="caption" color="secondary">
              {dotted(
                t(`terms.basis.${subject.basis}`),
                t("common.deals", { count: sales.length }),
                from && to && format.period({ from, to }),
              )}
            </Text>
            {/* Zoning sets what may be built, and so much of what land is worth. */}
            {subject.basis === "landArea" && !subject.zoning && (
              <Text variant="captionStrong" color="warning">
                {t("parcel.comparables.anyZoning")}
              </Text>
            )}
          </Headline>
        </View>
        <IconButton
          icon={MapPinned}
          color="accent"
          label={t("common.showOnMap")}
          onPress={() => frameOnMap([parcel, ...sales])}
        />
      </View>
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

const styles = StyleSheet.create({
  tooFew: { marginTop: SPACE.lg },
  lead: { flexDirection: "row", alignItems: "center", marginRight: -SPACE.md },
  figure: { flex: 1 },
});
