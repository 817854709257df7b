import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { EmptyState, ListRow, Tag } from "../../components";
import { useT } from "../../i18n";
import { useOpen, useRootNavigation } from "../../navigation";
import type { FilterPreset } from "../../storage/schemas";
import { setFilters, useFilters } from "../../stores/filters";
import { deletePreset, updatePreset, usePresets } from "../../stores/presets";
import { showToast } from "../../stores/toast";
import { describeFilters } from "../../i18n/describeFilters";
import { SavedList } from "./SavedList";

export function PresetList() {
  const t = useT();
  const navigation = useRootNavigation();
  const { showOnMap } = useOpen();
  const presets = usePresets((state) => state.items);
  const inUse = useFilters((state) => describeFilters(state.filters, t));

  function apply({ name, criteria }: FilterPreset) {
    setFilters(criteria);
    showToast(t("saved.presetApplied", { name }), {
      label: t("common.showOnMap"),
      onPress: () => showOnMap(),
    });
  }

  return (
    <SavedList
      items={presets}
      nameOf={(preset) => preset.name}
      renderRow={(preset, actions) => {
        const criteria = describeFilters(preset.criteria, t);
        return (
          <ListRow
            title={preset.name}
            subtitle={criteria}
            trailing={
              criteria === inUse ? (
                <Tag tone="primary" label={t("saved.inUse")} />
              ) : (
                <Tag tone="info" label={t("common.apply")} />
              )
            }
            actions={actions}
            onPress={() => apply(preset)}
          />
        );
      }}
      onRename={({ id }, name) => updatePreset(id, { name })}
      onDelete={deletePreset}
      empty={
        <EmptyState
          icon={SlidersHorizontal}
          title={t("saved.noPresets")}
          message={t("saved.noPresetsAdvice")}
          action={{
            label: t("saved.openFilters"),
            onPress: () => navigation.navigate("Filters"),
          }}
        />
      }
    />
  );
}
