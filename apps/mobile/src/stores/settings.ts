import { settingsSchema } from "../storage/schemas";
import { persistedValue } from "./persisted";

export type { Settings } from "../storage/schemas";

export const {
  useStore: useSettings,
  update: updateSettings,
  restore: restoreSettings,
} = persistedValue("settings", settingsSchema, () => settingsSchema.parse({}));
