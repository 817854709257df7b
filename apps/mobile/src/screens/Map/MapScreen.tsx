import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Deferred } from "../../components";
import { selectParcel, useMapSelection } from "../../stores/mapSelection";
import { useLayout } from "../../theme";
import { LayersSheet } from "./layers/LayersSheet";
import { ParcelPanel } from "../Parcel/ParcelPanel";
import { MapCanvas } from "./MapCanvas";
import { MapControls } from "./MapControls";
import { closeTool, resetMapState, showLayers, useMapState } from "./mapState";
import { TopFade } from "./TopFade";
import { useBackButton } from "./useBackButton";
import { useMapFrames } from "./useMapFrames";

const closePanel = () => selectParcel(null);
const closeLayers = () => showLayers(false);

export function MapScreen() {
  const pnu = useMapSelection((state) => state.pnu);
  const layersOpen = useMapState((state) => state.layersOpen);
  const { isWide } = useLayout();
  const { top } = useSafeAreaInsets();
  const { frames, onLayout } = useMapFrames(pnu !== null);

  useBackButton();
  useEffect(() => resetMapState, []);
  // A parcel can also be opened from a link or another screen.
  useEffect(() => {
    if (!pnu) return;
    closeTool();
    closeLayers();
  }, [pnu]);

  return (
    <View testID="map-screen" style={styles.screen} onLayout={onLayout}>
      <MapCanvas frames={frames} />
      <TopFade height={isWide ? top : frames.now.top} />
      <MapControls frame={frames.now} hasPanel={pnu !== null} />
      <Deferred>
        <ParcelPanel pnu={pnu} onClose={closePanel} />
      </Deferred>
      {layersOpen && <LayersSheet onClose={closeLayers} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });
