import { useWindowDimensions } from "react-native";
import { SPACE } from "./metrics";

const WIDE_DP = 600;
const ROOMY_DP = 1024;
const TWO_COLUMNS_DP = 320;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_DP;
  const isRoomy = width >= ROOMY_DP;
  return {
    /** Tabs are a sidebar, and details open beside the map or list. */
    isWide,
    isRoomy,
    /** The text is so large that pairs must stand one above the other. */
    isCramped: width / fontScale < TWO_COLUMNS_DP,
    /** A screen's side padding. */
    gutter: isWide ? SPACE.xxl : SPACE.lg,
    sidePanelWidth: isRoomy ? 420 : 340,
    sheetRestingHeight: Math.round(height * 0.48),
  };
}
