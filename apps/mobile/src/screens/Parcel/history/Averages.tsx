import type { ParcelHistory } from "@piljido/domain";
import { View } from "react-native";
import { Card, Footnote, Text } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { SPACE, themedStyles } from "../../../theme";

export function Averages({ averages }: Pick<ParcelHistory, "averages">) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <>
      <Card testID="averages" style={styles.card}>
        <Text variant="captionStrong" role="heading" aria-level={2}>
          {t("parcel.history.average")}
        </Text>
        {averages.map((average) => {
          const { dealType, basis, count } = average;
          const leadsItsType =
            average === averages.find((each) => each.dealType === dealType);
          return (
            <View key={dealType + basis} style={styles.average}>
              <View style={styles.line}>
                <Text color="secondary">
                  {dotted(
                    t(`terms.dealType.${dealType}`),
                    t(`terms.basis.${basis}`),
                  )}
                </Text>
                <Text variant="bodyStrong">
                  {format.perPyeongAmount(average.wonPerPyeong)}
                </Text>
              </View>
              <Text variant="caption" color="muted">
                {dotted(
                  t("common.deals", { count }),
                  format.period(average.period),
                  leadsItsType &&
                    count > 1 &&
                    t("parcel.history.averagePrice", {
                      price: format.shortMoney(average.averagePriceWon),
                    }),
                )}
              </Text>
            </View>
          );
        })}
      </Card>
      <Footnote>{t("parcel.history.averageRule")}</Footnote>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  average: {
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
}));
