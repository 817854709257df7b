import {
  PROPERTY_TYPES,
  type DealsQuery,
  type DealType,
  type PropertyType,
} from "@piljido/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePagedRead } from "../../api";
import { OfflineBanner, PickerField, Screen } from "../../components";
import { DealList, ExportDealsButton } from "../../components/deals";
import { DealTypeChips } from "../../components/deals/DealTypeChips";
import { useToday } from "../../hooks/useToday";
import { useT } from "../../i18n";
import type { RootScreenProps } from "../../navigation";
import { SPACE } from "../../theme";

const FIRST_REPORTED_YEAR = 2006;

/** Any list of deals. Its own choices only narrow the query that it was given. */
export function DealsScreen({ route }: RootScreenProps<"Deals">) {
  const { query: given, title } = route.params;
  const t = useT();
  const thisYear = Number(useToday().slice(0, 4));
  const [dealType, setDealType] = useState<DealType | null>(null);
  const [type, setType] = useState<PropertyType | "all">("all");
  const [year, setYear] = useState<number | "all">("all");

  const query: DealsQuery = {
    ...given,
    ...(dealType && { dealTypes: [dealType] }),
    ...(type !== "all" && { types: [type] }),
    ...(year !== "all" && { from: year, to: year }),
  };
  const read = usePagedRead("deals", query);

  const { from = FIRST_REPORTED_YEAR, to = thisYear } = given;
  const years = Array.from({ length: to - from + 1 }, (_, index) => to - index);
  const types = given.types?.length ? given.types : PROPERTY_TYPES;
  const all = { value: "all", label: t("common.all") } as const;

  return (
    <Screen
      back
      title={title}
      subtitle={read.data && t("common.deals", { count: read.data.total })}
      actions={
        read.items.length > 0 && (
          <ExportDealsButton query={query} title={title} />
        )
      }
    >
      <OfflineBanner cachedAt={read.cachedAt} />
      <DealList
        read={read}
        place={!given.pnu}
        header={
          <View style={styles.filters}>
            <View style={styles.pickers}>
              <PickerField
                label={t("parcel.field.propertyType")}
                options={[
                  all,
                  ...types.map((value) => ({
                    value,
                    label: t(`terms.propertyType.${value}`),
                  })),
                ]}
                value={type}
                onChange={setType}
                style={styles.picker}
              />
              <PickerField<number | "all">
                label={t("parcel.field.contractYear")}
                options={[
                  all,
                  ...years.map((value) => ({ value, label: String(value) })),
                ]}
                value={year}
                onChange={setYear}
                style={styles.picker}
              />
            </View>
            <DealTypeChips
              value={dealType}
              onChange={setDealType}
              among={given.dealTypes?.length ? given.dealTypes : undefined}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.xs, maxWidth: 480 },
  pickers: { flexDirection: "row", gap: SPACE.sm },
  picker: { flex: 1 },
});
