import { PriceTrendChart, Section } from "../../../components";
import { useT } from "../../../i18n";
import { Notice } from "../../Zones/parts/Notice";
import { PriceGroupChips } from "../../Zones/parts/PriceGroupChips";
import { trendOf, useTrendGroup } from "../../Zones/parts/useTrendGroup";
import type { SectionProps } from "./pieces";

export function Prices({ zone }: SectionProps) {
  const t = useT();
  const choice = useTrendGroup([zone]);
  const trend = choice && trendOf(zone, choice.value);
  const title = t("zones.section.prices");
  return (
    <Section title={title} note={t("zones.prices.note")}>
      {trend ? (
        <>
          <PriceGroupChips {...choice} />
          <PriceTrendChart label={title} trends={[trend]} />
        </>
      ) : (
        <Notice message={t("zones.prices.none")} />
      )}
    </Section>
  );
}
