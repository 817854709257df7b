import BottomSheet, { type BottomSheetProps } from "@gorhom/bottom-sheet";
import type { RefObject } from "react";
import { View } from "react-native";
import { RADIUS, themedStyles } from "../theme";

/** Rises within `MOTION_MS.sheetRise`. The library's own spring creeps on for a second. */
const SPRING = {
  mass: 1,
  stiffness: 1100,
  damping: 66,
  overshootClamping: true,
  energyThreshold: 1e-5,
};
/** Further than a drag can lift a sheet past its top. */
const SKIRT = 100;

/** A sheet over the map, which a drag down closes. */
export function Sheet({
  style,
  ...rest
}: BottomSheetProps & { ref: RefObject<BottomSheet | null> }) {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <BottomSheet
        animationConfigs={SPRING}
        enablePanDownToClose
        // Without it, a sheet dragged all the way down stops on its closed position and never reports closing.
        enableOverDrag
        // An attached sheet resizes its own skirt, and so lays out its content, on every frame of a move.
        detached
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={null}
        style={[styles.surface, style]}
        {...rest}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  clip: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  surface: {
    paddingBottom: SKIRT,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
