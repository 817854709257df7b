import type { SearchItem } from "@piljido/domain";
import { useCallback } from "react";
import { Keyboard } from "react-native";
import { useOpen } from "../../navigation";
import {
  highlightPlaces,
  highlightZone,
  selectParcel,
} from "../../stores/mapSelection";
import { rememberSearch } from "../../stores/recentSearches";

/** Centres the map on a result and opens its panel. */
export function useChooseResult() {
  const open = useOpen();
  return useCallback(
    (item: SearchItem) => {
      const { id, title, lat, lng, zoom, pnu } = item;
      const zoneId = item.kind === "zone" ? item.zoneId : null;
      const isPlaced = lat !== null && lng !== null;
      Keyboard.dismiss();
      rememberSearch(item);
      selectParcel(zoneId ? null : pnu);
      highlightZone(zoneId);
      highlightPlaces(
        isPlaced && !pnu && !zoneId ? [{ id, lat, lng, label: title }] : [],
      );
      open.showOnMap(isPlaced ? { center: [lng, lat], zoom } : undefined);
      if (zoneId) open.openZone(zoneId);
    },
    [open],
  );
}
