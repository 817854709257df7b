import {
  DEAL_TYPES,
  PROJECT_TYPES,
  PROPERTY_TYPES,
  type DealType,
} from "@piljido/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import LandPlot from "lucide-react-native/icons/land-plot";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow } from "../../components";
import { useT } from "../../i18n";
import { ZONE_COLORS } from "../../theme/zoneColors";
import { dealTypesOf, setFilters, useFilters } from "../../stores/filters";
import { updateSettings, useSettings } from "../../stores/settings";
import { SPACE, useTheme } from "../../theme";
import { toggled } from "../../utils/toggled";

type Menu = "dealType" | "propertyType";

export function QuickFilters() {
  const t = useT();
  const { scheme } = useTheme();
  const filters = useFilters((state) => state.filters);
  const redevMode = useSettings((settings) => settings.redevMode);
  const [openMenu, setOpenMenu] = useState<Menu | null>(null);
  const { projectTypes = [], types = [] } = filters;
  const [firstType, ...otherTypes] = types;
  const dealTypes = dealTypesOf(filters);

  function chooseDealType(type: DealType) {
    // Sales are what the map shows without a filter.
    setFilters({ ...filters, dealTypes: type === "sale" ? undefined : [type] });
    setOpenMenu(null);
  }

  const menuChip = (menu: Menu, label: string) => (
    <Chip
      floating
      icon={openMenu === menu ? ChevronUp : ChevronDown}
      label={label}
      onPress={() => setOpenMenu(openMenu === menu ? null : menu)}
    />
  );

  return (
    <View style={styles.rows}>
      <ChipRow inset={SPACE.md} label={t("map.quickFilters")}>
        {menuChip(
          "dealType",
          dealTypes.map((type) => t(`terms.dealType.${type}`)).join(" · "),
        )}
        {menuChip(
          "propertyType",
          firstType
            ? t(`map.propertyType.${firstType}`) +
                (otherTypes.length > 0 ? ` +${otherTypes.length}` : "")
            : t("map.anyType"),
        )}
        <Chip
          floating
          role="switch"
          icon={LandPlot}
          label={t("map.redevMode")}
          selected={redevMode}
          onPress={() => updateSettings({ redevMode: !redevMode })}
        />
        {PROJECT_TYPES.map((type) => (
          <Chip
            key={type}
            floating
            dotColor={ZONE_COLORS[scheme][type]}
            label={t(`terms.projectType.${type}`)}
            selected={projectTypes.includes(type)}
            onPress={() =>
              setFilters({
                ...filters,
                projectTypes: toggled(PROJECT_TYPES, projectTypes, type),
              })
            }
          />
        ))}
      </ChipRow>
      {openMenu === "propertyType" && (
        <ChipRow wrap inset={SPACE.md} label={t("parcel.field.propertyType")}>
          {PROPERTY_TYPES.map((type) => (
            <Chip
              key={type}
              floating
              label={t(`map.propertyType.${type}`)}
              selected={types.includes(type)}
              onPress={() =>
                setFilters({
                  ...filters,
                  types: toggled(PROPERTY_TYPES, types, type),
                })
              }
            />
          ))}
        </ChipRow>
      )}
      {openMenu === "dealType" && (
        <ChipRow inset={SPACE.md} role="radiogroup" label={t("map.dealType")}>
          {DEAL_TYPES.map((type) => (
            <Chip
              key={type}
              floating
              role="radio"
              label={t(`terms.dealType.${type}`)}
              selected={dealTypes.includes(type)}
              onPress={() => chooseDealType(type)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { alignSelf: "flex-start", maxWidth: "100%" },
});
