import { MAX_COMPARED_ZONES } from "@piljido/domain";
import { useT } from "../../i18n";
import { useOpen } from "../../navigation";
import {
  addToCompare,
  removeFromCompare,
  useCompare,
} from "../../stores/compare";
import { showToast } from "../../stores/toast";

export function useCompareToggle(zoneId: string) {
  const t = useT();
  const { openTab } = useOpen();
  const isCompared = useCompare(({ zoneIds }) => zoneIds.includes(zoneId));

  function toggle() {
    if (isCompared) return removeFromCompare(zoneId);
    if (!addToCompare(zoneId)) return;
    const zones = useCompare.getState().zoneIds.length;
    showToast(t("zones.compare.added", { zones, max: MAX_COMPARED_ZONES }), {
      label: t("zones.compare.open"),
      onPress: () =>
        openTab({ screen: "ZonesTab", params: { section: "compare" } }),
    });
  }

  return { isCompared, toggle };
}
