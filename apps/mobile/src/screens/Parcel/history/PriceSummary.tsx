import type { ParcelHistory, PropertyType } from "@piljido/domain";
import { useState } from "react";
import { Chip, ChipRow, PriceTrendChart, Section } from "../../../components";
import { useT } from "../../../i18n";
import { Averages } from "./Averages";
import { BelowTheFold } from "./BelowTheFold";

/** The averages and the trend of one property type at a time. */
export function PriceSummary({ history }: { history: ParcelHistory }) {
  const t = useT();
  const [chosen, choose] = useState<PropertyType>();
  const types = [
    ...new Set(history.averages.map((average) => average.propertyType)),
  ];
  const type = types.find((each) => each === chosen) ?? types[0];
  if (!type) return null;

  const averages = history.averages.filter(
    (average) => average.propertyType === type,
  );
  // Sales and jeonse share an axis only where they share a basis.
  const trends = history.trends.filter(
    ({ propertyType, basis }) =>
      propertyType === type && basis === averages[0]?.basis,
  );
  return (
    <>
      {types.length > 1 && (
        <ChipRow role="radiogroup" label={t("parcel.field.propertyType")}>
          {types.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={t(`terms.propertyType.${each}`)}
              selected={each === type}
              onPress={() => choose(each)}
            />
          ))}
        </ChipRow>
      )}
      <Averages averages={averages} />
      {trends.some(({ points }) => points.length > 1) && (
        <Section title={t("parcel.history.trend")}>
          <BelowTheFold>
            <PriceTrendChart
              label={t("parcel.history.trend")}
              trends={trends}
            />
          </BelowTheFold>
        </Section>
      )}
    </>
  );
}
