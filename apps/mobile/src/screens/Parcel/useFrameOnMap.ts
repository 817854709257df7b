import { requestCamera } from "../../stores/mapSelection";
import { useSheet } from "./panelContext";

/** About 50 m, so that a single place still has a frame. */
const MARGIN_DEG = 0.0005;

/** Lowers the sheet and fits places into what it leaves of the map. */
export function useFrameOnMap() {
  const sheet = useSheet();
  return (places: { lng: number; lat: number }[]) => {
    const lngs = places.map(({ lng }) => lng);
    const lats = places.map(({ lat }) => lat);
    sheet?.rest();
    requestCamera({
      bbox: [
        Math.min(...lngs) - MARGIN_DEG,
        Math.min(...lats) - MARGIN_DEG,
        Math.max(...lngs) + MARGIN_DEG,
        Math.max(...lats) + MARGIN_DEG,
      ],
    });
  };
}
