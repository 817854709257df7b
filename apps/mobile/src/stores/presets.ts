import { i18n } from "../i18n/i18n";
import {
  presetSchema,
  type FilterPreset,
  type Filters,
} from "../storage/schemas";
import { newStamp, persistedList } from "./persisted";

const list = persistedList("preset", presetSchema);

export const {
  useStore: usePresets,
  update: updatePreset,
  restore: restorePresets,
} = list;

export function addPreset(name: string, criteria: Filters): void {
  list.put({ ...newStamp(), name, criteria });
}

export function deletePreset(preset: FilterPreset): void {
  list.remove(preset, i18n.t("saved.presetDeleted"));
}
