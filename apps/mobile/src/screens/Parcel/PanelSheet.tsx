import BottomSheet from "@gorhom/bottom-sheet";
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useT } from "../../i18n";
import {
  FLOATING,
  MOTION_MS,
  RADIUS,
  SPACE,
  themedStyles,
  useLayout,
} from "../../theme";
import { SheetContext } from "./panelContext";

interface Props {
  /** The sheet comes back to rest when this changes. */
  pnu: string;
  onClose: () => void;
  children: (close: () => void) => ReactNode;
}

export function PanelSheet({ pnu, onClose, children }: Props) {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { sheetRestingHeight } = useLayout();
  const sheet = useRef<BottomSheet>(null);
  const [isExpanded, setExpanded] = useState(false);

  const snapPoints = useMemo(
    () => [sheetRestingHeight, "100%"],
    [sheetRestingHeight],
  );
  const moves = useMemo(
    () => ({
      expand: () => sheet.current?.expand(),
      rest: () => sheet.current?.collapse(),
      close: () => sheet.current?.close({ duration: MOTION_MS.sheetLeave }),
    }),
    [],
  );
  useEffect(() => moves.rest(), [moves, pnu]);

  const Handle = useCallback(
    () => (
      <Pressable
        role="button"
        aria-label={t(isExpanded ? "parcel.collapse" : "parcel.expand")}
        hitSlop={SPACE.md}
        onPress={isExpanded ? moves.rest : moves.expand}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    ),
    [isExpanded, moves, styles, t],
  );

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      // Sideways drags belong to the tabs and chips.
      activeOffsetY={DRAG_THRESHOLD}
      topInset={top + SPACE.xs}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={null}
      style={styles.surface}
      onChange={(index) => setExpanded(index > 0)}
      onClose={onClose}
    >
      {/* Bounded from the first frame, or a list would mount all its rows. */}
      <View
        role="region"
        aria-label={t("parcel.title")}
        style={{ flex: 1, maxHeight: height }}
      >
        <SheetContext value={moves}>{children(moves.close)}</SheetContext>
      </View>
    </BottomSheet>
  );
}

const DRAG_THRESHOLD: [number, number] = [-SPACE.sm, SPACE.sm];

const useStyles = themedStyles((colors) => ({
  surface: {
    ...FLOATING,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    paddingHorizontal: SPACE.xxl,
    paddingTop: SPACE.sm,
    paddingBottom: 2,
  },
  grip: {
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
}));
