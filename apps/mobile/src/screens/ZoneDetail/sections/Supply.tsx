import type { ZoneDto } from "@piljido/domain";
import { Section } from "../../../components";
import type { Wording } from "../../../i18n/wording";
import { useWording } from "../../../i18n/wording";
import type { FactName } from "../../../components/zones/zoneFacts";
import {
  LabelledBar,
  Subheading,
  ZoneFactRow,
  type SectionProps,
} from "./pieces";

type Size = ZoneDto["supplyBySize"][number];

const FACTS: FactName[] = [
  "households",
  "memberUnits",
  "generalUnits",
  "rentalUnits",
];

/** Always in m², in which the law draws these bands. */
function sizeName({ minM2, maxM2 }: Size, { t, format }: Wording): string {
  const min = minM2 === null ? null : format.m2(minM2);
  const max = maxM2 === null ? null : format.m2(maxM2);
  if (min && max) return t("zones.range", { min, max });
  if (max) return t("zones.supply.upTo", { max });
  return min ? t("zones.supply.over", { min }) : t("common.all");
}

export function Supply({ zone }: SectionProps) {
  const { t } = useWording();
  return (
    <Section title={t("zones.section.supply")}>
      {FACTS.map((name) => (
        <ZoneFactRow key={name} zone={zone} name={name} />
      ))}
      <Sizes zone={zone} tenure="sale" />
      <Sizes zone={zone} tenure="rental" />
    </Section>
  );
}

function Sizes({ zone, tenure }: SectionProps & Pick<Size, "tenure">) {
  const wording = useWording();
  const { t, format } = wording;
  const sizes = zone.supplyBySize.filter((size) => size.tenure === tenure);
  const total = sizes.reduce((sum, { units }) => sum + units, 0);
  if (total === 0) return null;
  return (
    <>
      <Subheading title={t(`zones.supply.${tenure}`)} />
      {sizes.map((size, index) => {
        const pct = (100 * size.units) / total;
        const units = t("zones.amount.homes", {
          value: format.number(size.units),
        });
        return (
          <LabelledBar
            key={index}
            label={sizeName(size, wording)}
            value={`${units} (${format.percent(pct)})`}
            pct={pct}
            muted={tenure === "rental"}
          />
        );
      })}
    </>
  );
}
