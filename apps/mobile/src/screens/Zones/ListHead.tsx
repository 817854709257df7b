import { StyleSheet, View } from "react-native";
import { Text } from "../../components";
import { ActiveFilters } from "../../components/zones/ActiveFilters";
import { DistrictChip } from "../../components/zones/DistrictChip";
import { setFilters, useFilters } from "../../stores/filters";
import { SPACE } from "../../theme";

/** A list's title, with the filters that narrow it. */
export function ListHead({ title }: { title: string | undefined }) {
  const { districts, ...others } = useFilters((state) => state.filters);
  return (
    <>
      <ActiveFilters filters={others} others={districts && { districts }} />
      <View style={styles.row}>
        {title ? (
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        ) : null}
        <View style={styles.chip}>
          <DistrictChip
            chosen={districts}
            onChange={(chosen) =>
              setFilters(chosen ? { districts: chosen, ...others } : others)
            }
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
  },
  chip: { marginLeft: "auto", maxWidth: "100%" },
});
