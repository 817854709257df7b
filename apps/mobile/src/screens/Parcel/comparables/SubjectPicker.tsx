import type { UnitSize } from "@piljido/domain";
import { StyleSheet } from "react-native";
import { useRead } from "../../../api";
import { PickerField } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { SPACE } from "../../../theme";
import { areaOf, keyOf, sizeByKey } from "../units/sizes";

interface Props {
  pnu: string;
  /** Without one, the lot's latest deal decides. */
  size: UnitSize | undefined;
  onChange: (size: UnitSize | undefined) => void;
}

export function SubjectPicker({ pnu, size, onChange }: Props) {
  const t = useT();
  const format = useFormat();
  const sizes = useRead("parcelUnits", { pnu }).data?.sizes ?? [];
  return (
    <PickerField
      label={t("parcel.comparables.unit")}
      options={[
        { value: "latest", label: t("parcel.comparables.latestUnit") },
        ...sizes.map((each) => ({
          value: keyOf(each),
          label: dotted(
            t(`terms.propertyType.${each.propertyType}`),
            areaOf(each, t, format),
          ),
        })),
      ]}
      value={size ? keyOf(size) : "latest"}
      onChange={(key) => onChange(sizeByKey(sizes, key))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { marginTop: SPACE.md } });
