import type { EntitlementEstimateDto, SalePremium } from "@piljido/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import { IconButton, ListRow, Text } from "../../components";
import type { Formatter } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import { useOpen, useRootNavigation } from "../../navigation";
import { Notice } from "../../components/Notice";
import { Rank } from "../../components/zones/Rank";
import { estimatedHome } from "../../components/zones/zoneWords";
import { useWording } from "../../i18n/wording";

/** Three digits at most, since more would claim a precision that an estimate lacks. */
function roughGain(won: number, format: Formatter): string {
  return (won > 0 ? "+" : "") + format.shortMoney(won);
}

export function ReferenceLabel() {
  const { t } = useWording();
  return (
    <Notice
      warning
      title={t("zones.entitlement.label")}
      message={t("zones.entitlement.caveat")}
    />
  );
}

export function EstimateRow({
  estimate,
}: {
  estimate: EntitlementEstimateDto;
}) {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useRootNavigation();
  const { openParcel } = useOpen();
  const { zoneId, pnu, lotLabel, premiumWon } = estimate;
  return (
    <ListRow
      leading={<Rank rank={estimate.rank} />}
      title={t("zones.range", {
        min: format.shortMoney(estimate.lowWon),
        max: format.shortMoney(estimate.highWon),
      })}
      subtitle={dotted(lotLabel, estimatedHome(estimate, wording))}
      onPress={() =>
        navigation.navigate("Calculator", { zoneId, pnu }, { pop: true })
      }
      actions={
        <IconButton
          icon={MapPin}
          size={18}
          color="muted"
          label={t("zones.entitlement.showLot", { lot: lotLabel })}
          onPress={() => openParcel(pnu)}
        />
      }
    >
      {premiumWon !== null && (
        <Text variant="caption" color="secondary">
          {t("zones.entitlement.lastPremium", {
            amount: roughGain(premiumWon, format),
          })}
        </Text>
      )}
    </ListRow>
  );
}

export function PremiumRows({ premiums }: { premiums: SalePremium[] }) {
  const { t, format } = useWording();
  const { openParcel } = useOpen();
  if (premiums.length === 0)
    return <Notice message={t("zones.entitlement.noPremiums")} />;
  return premiums.map((sale) => (
    <ListRow
      key={sale.dealId}
      title={sale.lotLabel}
      subtitle={dotted(
        format.date(sale.contractDate),
        t(`terms.propertyType.${sale.propertyType}`),
      )}
      trailing={
        <Text
          variant="bodyStrong"
          color={sale.premiumWon < 0 ? "fall" : "rise"}
        >
          {roughGain(sale.premiumWon, format)}
        </Text>
      }
      onPress={() => openParcel(sale.pnu)}
    >
      <Text variant="caption" color="secondary">
        {t("zones.entitlement.premiumSum", {
          price: format.shortMoney(sale.priceWon),
          estimate: format.shortMoney(sale.estimatedWon),
        })}
      </Text>
    </ListRow>
  ));
}
