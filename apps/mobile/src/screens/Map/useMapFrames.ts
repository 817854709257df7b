import { useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MapFrame } from "../../map/camera";
import { SPACE, TOUCH_TARGET, useLayout } from "../../theme";

const CONTROL_ROW = TOUCH_TARGET + SPACE.sm;

export interface MapFrames {
  isMeasured: boolean;
  now: MapFrame;
  /** As it will be once the parcel panel is open. */
  withPanel: MapFrame;
}

export function useMapFrames(hasPanel: boolean) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { top } = useSafeAreaInsets();
  const { isWide, sidePanelWidth, sheetRestingHeight } = useLayout();

  const frames = useMemo((): MapFrames => {
    const open = {
      width,
      height,
      top: top + 2 * CONTROL_ROW,
      right: 0,
      bottom: 0,
      left: 0,
    };
    const withPanel = isWide
      ? { ...open, left: sidePanelWidth }
      : {
          ...open,
          top: top + CONTROL_ROW + SPACE.xxl,
          bottom: sheetRestingHeight,
        };
    return {
      isMeasured: width > 0,
      now: hasPanel ? withPanel : open,
      withPanel,
    };
  }, [
    width,
    height,
    top,
    isWide,
    sidePanelWidth,
    sheetRestingHeight,
    hasPanel,
  ]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen can measure as empty.
    if (layout.width > 0) setSize(layout);
  }

  return { frames, onLayout };
}
