import type BottomSheet from "@gorhom/bottom-sheet";
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Sheet } from "../../components";
import { useT } from "../../i18n";
import {
  FLOATING,
  MOTION_MS,
  SPACE,
  themedStyles,
  useLayout,
} from "../../theme";
import { SheetContext } from "./panelContext";
import { useIsExpanded } from "./useIsExpanded";

interface Props {
  /** The sheet comes back to rest when this changes, and is gone while it is null. */
  pnu: string | null;
  onClose: () => void;
  children: (pnu: string, close: () => void) => ReactNode;
}

/** Stays mounted while closed, so that a tap need not wait for it to be built and measured. */
export function PanelSheet({ pnu, onClose, children }: Props) {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { sheetRestingHeight } = useLayout();
  const sheet = useRef<BottomSheet>(null);
  const index = useSharedValue(-1);
  const isExpanded = useIsExpanded(index);
  const [isMeasured, setMeasured] = useState(false);
  const movedFor = useRef<string>(null);
  const risenAt = useRef(0);
  const isOpen = pnu !== null;

  const snapPoints = useMemo(
    () => [sheetRestingHeight, "100%"],
    [sheetRestingHeight],
  );
  const moves = useMemo(
    () => ({
      expand: () => sheet.current?.expand(),
      rest: () => sheet.current?.collapse(),
      close: () => sheet.current?.close({ duration: MOTION_MS.sheetLeave }),
      msUntilRisen: () => Math.max(0, risenAt.current - performance.now()),
    }),
    [],
  );
  useEffect(() => {
    // The sheet ignores what it is told before it has been measured.
    if (!isMeasured || pnu === movedFor.current) return;
    movedFor.current = pnu;
    risenAt.current = performance.now() + MOTION_MS.sheetRise;
    if (pnu) moves.rest();
    else sheet.current?.close({ duration: 0 });
  }, [isMeasured, moves, pnu]);

  const Handle = useCallback(
    () =>
      isOpen ? (
        <Pressable
          role="button"
          aria-label={t(isExpanded ? "parcel.collapse" : "parcel.expand")}
          hitSlop={SPACE.md}
          onPress={isExpanded ? moves.rest : moves.expand}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Pressable>
      ) : (
        <View style={styles.handle} />
      ),
    [isOpen, isExpanded, moves, styles, t],
  );

  return (
    <Sheet
      ref={sheet}
      index={-1}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      // Sideways drags belong to the tabs and chips.
      activeOffsetY={DRAG_THRESHOLD}
      topInset={top + SPACE.xs}
      handleComponent={Handle}
      style={isOpen ? FLOATING : styles.closed}
      animatedIndex={index}
      onClose={onClose}
    >
      {/* With no height of its own, it gets one only once the sheet is measured. */}
      <View
        onLayout={({ nativeEvent }) =>
          setMeasured(nativeEvent.layout.height > 0)
        }
        style={StyleSheet.absoluteFill}
      >
        {isOpen && (
          <View
            role="region"
            aria-label={t("parcel.title")}
            style={styles.region}
          >
            <SheetContext value={moves}>
              {children(pnu, moves.close)}
            </SheetContext>
          </View>
        )}
      </View>
    </Sheet>
  );
}

const DRAG_THRESHOLD: [number, number] = [-SPACE.sm, SPACE.sm];

const useStyles = themedStyles((colors) => ({
  region: { flex: 1 },
  closed: { pointerEvents: "none" },
  handle: {
    height: 14,
    alignSelf: "center",
    paddingHorizontal: SPACE.xxl,
    paddingTop: SPACE.sm,
  },
  grip: {
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
}));
