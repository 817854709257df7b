import { useState } from "react";
import { useAnimatedReaction, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const NEAR_A_STOP = 0.1;

/** Follows the sheet's place, since it reports no change for a drag that ends exactly on a stop. */
export function useIsExpanded(sheetIndex: SharedValue<number>): boolean {
  const [isExpanded, setExpanded] = useState(false);
  useAnimatedReaction(
    () => {
      const stop = Math.round(sheetIndex.get());
      return Math.abs(sheetIndex.get() - stop) < NEAR_A_STOP ? stop : null;
    },
    (stop, before) => {
      if (stop !== null && stop !== before) scheduleOnRN(setExpanded, stop > 0);
    },
  );
  return isExpanded;
}
