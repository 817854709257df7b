import type BottomSheet from "@gorhom/bottom-sheet";
import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Sheet, SwitchRow, Text } from "../../../components";
import { useT } from "../../../i18n";
import { updateSettings, useSettings } from "../../../stores/settings";
import {
  MOTION_MS,
  RADIUS,
  SPACE,
  themedStyles,
  TOUCH_TARGET,
  useLayout,
} from "../../../theme";
import { ColorLayerChoice } from "./ColorLayerChoice";
import { ThemeChoice } from "./ThemeChoice";
import { RAISED } from "../raised";

interface Props {
  onClose: () => void;
}

function LayerChoices({ onClose }: Props) {
  const t = useT();
  const styles = useStyles();
  const cadastral = useSettings((settings) => settings.cadastral);
  return (
    <View role="region" aria-label={t("map.layers")} style={styles.content}>
      <View style={styles.head}>
        <Text variant="heading" role="heading">
          {t("map.layers")}
        </Text>
        <IconButton icon={X} label={t("common.close")} onPress={onClose} />
      </View>
      <ColorLayerChoice />
      <SwitchRow
        label={t("layers.cadastral")}
        note={t("layers.cadastralNote")}
        value={cadastral}
        onChange={(value) => updateSettings({ cadastral: value })}
      />
      <Text variant="bodyStrong" style={styles.subtitle}>
        {t("layers.themes")}
      </Text>
      <ThemeChoice />
    </View>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** Leaves the map in sight, so that each choice shows at once. */
export function LayersSheet({ onClose }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);

  if (useLayout().isWide) {
    return (
      <View style={[styles.corner, { top }]}>
        <View style={styles.card}>
          <ScrollView style={styles.scroller}>
            <LayerChoices onClose={onClose} />
          </ScrollView>
        </View>
      </View>
    );
  }
  return (
    <Sheet
      ref={sheet}
      topInset={top + 2 * TOUCH_TARGET}
      handleComponent={Handle}
      style={RAISED}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <LayerChoices
          onClose={() =>
            sheet.current?.close({ duration: MOTION_MS.sheetLeave })
          }
        />
      </BottomSheetScrollView>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    position: "absolute",
    right: 0,
    bottom: 0,
    width: 400,
    padding: SPACE.md,
    pointerEvents: "box-none",
  },
  card: {
    ...RAISED,
    flexShrink: 1,
    paddingTop: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  // On a phone it would stretch the card over the map.
  scroller: { flexGrow: 0 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xl,
    paddingBottom: SPACE.xl,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -SPACE.md,
  },
  subtitle: { marginTop: SPACE.sm, marginBottom: SPACE.xs },
}));
