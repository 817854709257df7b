import { PriceTrendChart, Section } from "../../../components";
import { useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { Footnote } from "../../Parcel/Footnote";
import { Notice } from "../parts/Notice";
import { PriceGroupChips } from "../parts/PriceGroupChips";
import { trendOf, useTrendGroup } from "../parts/useTrendGroup";
import { groupName } from "../parts/zoneWords";
import type { Column } from "./useColumns";

/** The zones' prices on one chart, always of a single type and basis. */
export function CompareChart({ columns }: { columns: Column[] }) {
  const t = useT();
  const loaded = columns.flatMap(({ data, color }) =>
    data ? { zone: data, color } : [],
  );
  const choice = useTrendGroup(loaded.map(({ zone }) => zone));
  const title = t("zones.section.prices");
  const lines = loaded.map(({ zone, color }) => ({
    label: zone.name,
    color,
    trend: choice && trendOf(zone, choice.value),
  }));
  const names = lines
    .filter(({ trend }) => !trend)
    .map(({ label }) => label)
    .join(", ");

  return (
    <Section title={title} note={t("zones.prices.note")}>
      {choice ? (
        <>
          <PriceGroupChips {...choice} />
          <PriceTrendChart
            label={dotted(title, groupName(choice.value, t))}
            trends={lines.flatMap(({ trend, ...line }) =>
              trend ? { ...trend, ...line } : [],
            )}
          />
          {names ? (
            <Footnote>{t("zones.compare.notCharted", { names })}</Footnote>
          ) : null}
        </>
      ) : (
        <Notice message={t("zones.prices.none")} />
      )}
    </Section>
  );
}
