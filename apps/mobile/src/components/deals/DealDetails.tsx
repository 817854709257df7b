import type { DealDto } from "@piljido/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet } from "react-native";
import { useRead } from "../../api";
import { useFormat, useT } from "../../i18n";
import { useRegisterWord } from "../../i18n/registerWords";
import { useOpen } from "../../navigation";
import { SPACE } from "../../theme";
import { Button } from "../Button";
import { Card } from "../Card";
import { LedgerLine } from "../LedgerLine";
import { Text } from "../Text";
import { buildingNameOf, placementStoryOf } from "./wording";

interface Props {
  deal: DealDto;
  linksToMap: boolean;
}

export function DealDetails({ deal, linksToMap }: Props) {
  const t = useT();
  const format = useFormat();
  const word = useRegisterWord();
  const { openParcel } = useOpen();
  const unit = useRead("unit", deal.unitId ? { id: deal.unitId } : null).data;
  const official = unit?.officialPrices.at(-1);
  const { pnu, lease } = deal;

  const facts = [
    ["canceledOn", deal.canceledAt && format.fullDate(deal.canceledAt)],
    ["building", buildingNameOf(deal)],
    ["block", deal.block],
    ["buildYear", deal.buildYear?.toString()],
    ["buildingUse", word(deal.buildingUse)],
    ["zoning", word(deal.zoning)],
    ["landCategory", word(deal.landCategory)],
    ["landShare", deal.landShareM2 !== null && format.area(deal.landShareM2)],
    [
      "officialPrice",
      official && `${format.money(official.won)} (${official.year})`,
    ],
    [
      "previousLease",
      lease &&
        lease.previousDepositWon !== null &&
        format.dealPrice({
          dealType: lease.previousMonthlyRentWon ? "monthly" : "jeonse",
          priceWon: lease.previousDepositWon,
          monthlyRentWon: lease.previousMonthlyRentWon,
        }),
    ],
  ] as const;
  const remarks = [
    deal.status === "canceled" && t("parcel.deal.canceledMeans"),
    deal.isShare && t("parcel.deal.shareMeans"),
    deal.isBulk && t("parcel.deal.bulkMeans"),
    deal.isDirect && t("parcel.deal.directMeans"),
  ].filter((remark) => remark !== false);

  return (
    <Card style={styles.card}>
      <Text variant="captionStrong">
        {t(`terms.placement.${deal.placement}`)}
      </Text>
      {[placementStoryOf(deal, t), ...remarks].map((remark) => (
        <Text
          key={remark}
          variant="caption"
          color="secondary"
          style={styles.remark}
        >
          {remark}
        </Text>
      ))}
      {facts.map(([field, value]) =>
        value ? (
          <LedgerLine
            key={field}
            label={t(`parcel.field.${field}`)}
            value={value}
          />
        ) : null,
      )}
      {linksToMap && deal.onMap && pnu ? (
        <Button
          variant="secondary"
          icon={MapPin}
          label={t("common.showOnMap")}
          onPress={() => openParcel(pnu)}
          style={styles.action}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md, padding: SPACE.md },
  remark: { marginBottom: SPACE.xs },
  action: { marginTop: SPACE.sm },
});
