import {
  DEAL_TYPES,
  type DealType,
  type PropertyType,
  type UnitSize,
} from "@piljido/domain";
import { StyleSheet, View } from "react-native";
import { PickerField } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { SPACE, useLayout } from "../../../theme";
import { areaOf, keyOf } from "./sizes";

export interface UnitChoice {
  type: PropertyType;
  /** A size's key, or `all`. */
  sizeKey: string;
  dealType: DealType | "all";
}

interface Props {
  sizes: UnitSize[];
  choice: UnitChoice;
  onChange: (choice: UnitChoice) => void;
}

export function UnitFilters({ sizes, choice, onChange }: Props) {
  const t = useT();
  const format = useFormat();
  const { isCramped } = useLayout();
  const types = [...new Set(sizes.map((size) => size.propertyType))];
  const counted = choice.dealType === "all" ? "total" : choice.dealType;
  const areas = sizes
    .filter((size) => size.propertyType === choice.type)
    .map((size) => ({
      value: keyOf(size),
      label: dotted(
        areaOf(size, t, format),
        t("common.deals", { count: size.counts[counted] }),
      ),
    }));

  return (
    <View style={styles.filters}>
      <View style={[styles.pair, !isCramped && styles.sideBySide]}>
        <PickerField
          label={t("parcel.units.type")}
          options={types.map((value) => ({
            value,
            label: t(`terms.propertyType.${value}`),
          }))}
          value={choice.type}
          onChange={(type) => onChange({ ...choice, type, sizeKey: "all" })}
          style={!isCramped && styles.half}
        />
        <PickerField
          label={t("parcel.field.dealType")}
          options={[
            { value: "all", label: t("common.all") } as const,
            ...DEAL_TYPES.map((value) => ({
              value,
              label: t(`terms.dealType.${value}`),
            })),
          ]}
          value={choice.dealType}
          onChange={(dealType) => onChange({ ...choice, dealType })}
          style={!isCramped && styles.half}
        />
      </View>
      <PickerField
        label={t("parcel.units.area")}
        options={[
          { value: "all", label: t("parcel.units.allSizes") },
          ...areas,
        ]}
        value={choice.sizeKey}
        onChange={(sizeKey) => onChange({ ...choice, sizeKey })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  pair: { gap: SPACE.sm },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1 },
});
