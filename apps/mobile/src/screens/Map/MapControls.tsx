import Layers from "lucide-react-native/icons/layers";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Ruler from "lucide-react-native/icons/ruler";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components";
import { useT } from "../../i18n";
import type { MapFrame } from "../../map/camera";
import { useSettings } from "../../stores/settings";
import { RADIUS, SPACE, themedStyles } from "../../theme";
import { Legend } from "./legend/Legend";
import { LocateButton } from "./LocateButton";
import { MapNotices } from "./MapNotices";
import {
  closeTool,
  showLayers,
  startTool,
  useMapState,
  zoomBy,
} from "./mapState";
import { QuickFilters } from "./QuickFilters";
import { SearchRow } from "./SearchRow";
import { ToolCard } from "./tools/ToolCard";
import { RAISED } from "./raised";

/** The strip along the bottom where the tile provider's logo and credit stand. */
const CREDIT_HEIGHT = 34;

interface Props {
  frame: MapFrame;
  hasPanel: boolean;
}

/** Everything that floats over the map. Above a sheet there is room only for the search row. */
export function MapControls({ frame, hasPanel }: Props) {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drawing = useMapState((state) => state.drawing);
  const hasLayers = useSettings(
    ({ activeLayer, cadastral, themeOverlays }) =>
      activeLayer !== "none" || cadastral || themeOverlays.length > 0,
  );
  const hasRoom = frame.bottom === 0;

  return (
    <View
      style={[
        styles.overlay,
        { top: insets.top, right: insets.right, left: frame.left },
      ]}
    >
      <SearchRow />
      {hasRoom && !drawing && <QuickFilters />}
      <View style={styles.row}>
        <MapNotices hasPanel={hasPanel} />
        {hasRoom && (
          <View style={styles.buttons}>
            <IconButton
              floating
              style={RAISED}
              icon={Layers}
              label={t("map.layers")}
              active={hasLayers}
              onPress={() => showLayers(true)}
            />
            <IconButton
              floating
              style={RAISED}
              icon={Ruler}
              label={t("map.measure")}
              active={drawing !== null}
              onPress={drawing ? closeTool : () => startTool("distance")}
            />
          </View>
        )}
      </View>
      {hasRoom && (
        <View style={[styles.row, styles.foot]}>
          {drawing ? (
            <ToolCard drawing={drawing} />
          ) : (
            <>
              <Legend hasPanel={hasPanel} />
              <View style={styles.buttons}>
                <View style={styles.zoom}>
                  <IconButton
                    icon={Plus}
                    label={t("map.zoomIn")}
                    onPress={() => zoomBy(1)}
                  />
                  <View style={styles.divider} />
                  <IconButton
                    icon={Minus}
                    label={t("map.zoomOut")}
                    onPress={() => zoomBy(-1)}
                  />
                </View>
                <LocateButton />
              </View>
            </>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: {
    position: "absolute",
    bottom: CREDIT_HEIGHT,
    paddingTop: SPACE.md,
    pointerEvents: "box-none",
  },
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    pointerEvents: "box-none",
  },
  foot: { flex: 1, alignItems: "flex-end" },
  buttons: { gap: SPACE.sm, pointerEvents: "box-none" },
  zoom: {
    ...RAISED,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  divider: {
    height: 1,
    marginHorizontal: SPACE.sm,
    backgroundColor: colors.hairline,
  },
}));
