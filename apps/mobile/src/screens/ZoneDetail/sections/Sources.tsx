import { Section, Text } from "../../../components";
import { dotted } from "../../../i18n/dotted";
import { useWording } from "../../../i18n/wording";
import type { SectionProps } from "./pieces";

export function Sources({ zone }: SectionProps) {
  const { t, format } = useWording();
  return (
    <Section title={t("zones.section.sources")}>
      {zone.sources.map(({ name, asOf }) => (
        <Text key={dotted(name, asOf)} variant="caption" color="secondary">
          {dotted(
            name,
            asOf && t("zones.sources.asOf", { date: format.fullDate(asOf) }),
          )}
        </Text>
      ))}
    </Section>
  );
}
