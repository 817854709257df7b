import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useT } from "../../i18n";
import { FLOATING, SPACE, themedStyles, useLayout } from "../../theme";
import { PanelContent } from "./PanelContent";
import { PanelSheet } from "./PanelSheet";

interface Props {
  /** Null while no parcel is open. */
  pnu: string | null;
  onClose: () => void;
}

/** A sheet over the map, or a panel beside it when the window is wide. */
export function ParcelPanel({ pnu, onClose }: Props) {
  const t = useT();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isWide, sidePanelWidth } = useLayout();

  if (!isWide) {
    return (
      <PanelSheet pnu={pnu} onClose={onClose}>
        {(open, close) => (
          <PanelContent key={open} pnu={open} onClose={close} />
        )}
      </PanelSheet>
    );
  }
  if (!pnu) return null;
  return (
    <View
      role="region"
      aria-label={t("parcel.title")}
      style={[
        styles.side,
        {
          width: sidePanelWidth,
          paddingTop: top + SPACE.sm,
          paddingBottom: bottom,
        },
      ]}
    >
      <PanelContent key={pnu} pnu={pnu} onClose={onClose} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  side: {
    ...FLOATING,
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.surface,
  },
}));
