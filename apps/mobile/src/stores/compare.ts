import { MAX_COMPARED_ZONES } from "@piljido/domain";
import { i18n } from "../i18n/i18n";
import { compareSchema } from "../storage/schemas";
import { persistedValue } from "./persisted";
import { showToast } from "./toast";

const store = persistedValue("compare", compareSchema, () => ({ zoneIds: [] }));

export const { useStore: useCompare, restore: restoreCompare } = store;

/** A full list stays as it is, tells the user so, and gives false. */
export function addToCompare(zoneId: string): boolean {
  const { zoneIds } = useCompare.getState();
  if (zoneIds.includes(zoneId)) return true;
  if (zoneIds.length >= MAX_COMPARED_ZONES) {
    showToast(i18n.t("common.compareFull", { max: MAX_COMPARED_ZONES }));
    return false;
  }
  store.update({ zoneIds: [...zoneIds, zoneId] });
  return true;
}

export function removeFromCompare(zoneId: string): void {
  store.update({
    zoneIds: useCompare.getState().zoneIds.filter((id) => id !== zoneId),
  });
}
