import type { DealDto } from "@piljido/domain";
import { StyleSheet, View } from "react-native";
import { Card, Footnote, LedgerLine, Text } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { SPACE } from "../../../theme";
import { rangeOf } from "../rangeOf";
import { DealsBehind } from "./DealsBehind";
import { mayBeHigh } from "./highRatio";
import type { Bearing, Bearings } from "./useDepositBearings";

export function DepositBearings({ lease, prices, nearbySales }: Bearings) {
  const t = useT();
  const format = useFormat();
  if (prices.length === 0) return null;
  return (
    <>
      <Card style={styles.card}>
        {lease && (
          <LedgerLine
            label={dotted(
              t("parcel.ratio.latestLease"),
              format.month(lease.contractDate),
            )}
            value={format.shortMoney(lease.priceWon)}
          />
        )}
        {prices.map((price) => (
          <View key={price.sale?.id ?? "nearby"}>
            <LedgerLine
              label={
                price.sale
                  ? dotted(
                      t("parcel.history.latest.sale"),
                      format.month(price.sale.contractDate),
                    )
                  : t("parcel.ratio.nearby")
              }
              value={rangeOf(price.lowWon, price.highWon, format.shortMoney, t)}
            />
            {lease && <DepositShare lease={lease} price={price} />}
          </View>
        ))}
      </Card>
      <Footnote>{t("parcel.ratio.nearbyCaveat")}</Footnote>
      {nearbySales.length > 0 && (
        <DealsBehind
          place
          title={t("parcel.comparables.title")}
          deals={nearbySales}
        />
      )}
    </>
  );
}

function DepositShare({ lease, price }: { lease: DealDto; price: Bearing }) {
  const t = useT();
  const format = useFormat();
  const isHigh = mayBeHigh(lease, price);
  const share = rangeOf(
    price.highWon,
    price.lowWon,
    (won) => format.percent((100 * lease.priceWon) / won),
    t,
  );
  return (
    <Text
      variant="captionStrong"
      color={isHigh ? "warning" : "secondary"}
      align="right"
    >
      {dotted(
        isHigh && t("parcel.ratio.takeCare"),
        t("parcel.ratio.depositIs", { share }),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, marginTop: SPACE.md },
});
