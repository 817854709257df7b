import { WHOLE_PROPERTY_TYPES, type PropertyType } from "@piljido/domain";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow, Text } from "../../../components";
import { useT } from "../../../i18n";
import { SPACE } from "../../../theme";

interface Props {
  /** Missing where neither a deal nor a register tells what stands on the lot. */
  type: PropertyType | undefined;
  onChange: (type: PropertyType) => void;
}

/** What to value the lot as: an old house is often bought for what could stand in its place. */
export function SubjectTypes({ type, onChange }: Props) {
  const t = useT();
  return (
    <View style={styles.types}>
      <ChipRow wrap role="radiogroup" label={t("parcel.field.propertyType")}>
        {WHOLE_PROPERTY_TYPES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`map.propertyType.${each}`)}
            selected={each === type}
            onPress={() => onChange(each)}
          />
        ))}
      </ChipRow>
      {!type && (
        <View style={styles.question}>
          <Text variant="bodyStrong">{t("parcel.comparables.noSubject")}</Text>
          <Text variant="caption" color="secondary">
            {t("parcel.comparables.noSubjectAdvice")}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  types: { marginTop: SPACE.xs, marginBottom: -SPACE.sm },
  question: { gap: 2, marginTop: SPACE.sm },
});
