import { WHOLE_PROPERTY_TYPES, type PropertyType } from "@piljido/domain";
import { Chip, ChipRow, Section } from "../../../components";
import { useT } from "../../../i18n";

interface Props {
  type: PropertyType | undefined;
  onChange: (type: PropertyType) => void;
}

/** Asks the user, where neither a deal nor a register tells what stands on the lot. */
export function SubjectTypes({ type, onChange }: Props) {
  const t = useT();
  return (
    <Section
      title={t("parcel.comparables.noSubject")}
      note={t("parcel.comparables.noSubjectAdvice")}
    >
      <ChipRow wrap role="radiogroup" label={t("parcel.field.propertyType")}>
        {WHOLE_PROPERTY_TYPES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`terms.propertyType.${each}`)}
            selected={each === type}
            onPress={() => onChange(each)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
