import type { RenewalCost } from "@piljido/domain";
import { View } from "react-native";
import { FactRow, Footnote, Section, Text } from "../../components";
import { useLayout, type TextVariant } from "../../theme";
import { useWording } from "../../i18n/wording";

const TOTALS = ["cashNeededWon", "totalWon"] as const;
const RESULTS = [
  "entitlementWon",
  "premiumWon",
  "contributionWon",
  ...TOTALS,
] as const;

interface Props {
  cost: RenewalCost;
}

function Amount({
  cost,
  name,
  variant,
}: Props & { name: keyof RenewalCost; variant: TextVariant }) {
  const { t, format } = useWording();
  const won = cost[name];
  if (won === null)
    return <Text color="muted">{t("calculator.needsInput")}</Text>;
  const isRefund = name === "contributionWon" && won < 0;
  return (
    <Text variant={variant}>
      {isRefund
        ? t("calculator.refund", { amount: format.money(-won) })
        : format.money(won)}
    </Text>
  );
}

export function Results({ cost }: Props) {
  const { t } = useWording();
  return (
    <Section title={t("calculator.results")}>
      {RESULTS.map((name) => (
        <FactRow
          key={name}
          label={t(`calculator.result.${name}`)}
          value={<Amount cost={cost} name={name} variant="bodyStrong" />}
          note={t(`calculator.formula.${name}`)}
        />
      ))}
      <Footnote>{t("calculator.beforeTax")}</Footnote>
    </Section>
  );
}

/** The two answers that stay in sight above the keyboard. */
export function Totals({ cost }: Props) {
  const { t } = useWording();
  const { isCramped } = useLayout();
  const totals = TOTALS.map((name) => (
    <View key={name} aria-live="polite" style={!isCramped && { flex: 1 }}>
      <Text variant="caption" color="secondary">
        {t(`calculator.result.${name}`)}
      </Text>
      <Amount cost={cost} name={name} variant="heading" />
    </View>
  ));
  return isCramped ? <View style={{ flex: 1 }}>{totals}</View> : totals;
}
