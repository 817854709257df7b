import { Section } from "../../../components";
import { useT } from "../../../i18n";
import type { FactName } from "../../../components/zones/zoneFacts";
import { ZoneFactRow, type SectionProps } from "./pieces";

const FACTS: FactName[] = [
  "projectType",
  "area",
  "contractor",
  "constructionCost",
  "plannedName",
  "floorAreaRatio",
  "existingHouseholds",
  "members",
  "rate",
];

export function Overview({ zone }: SectionProps) {
  const t = useT();
  return (
    <Section title={t("zones.section.overview")}>
      {FACTS.map((name) => (
        <ZoneFactRow key={name} zone={zone} name={name} />
      ))}
    </Section>
  );
}
