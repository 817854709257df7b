import { useFocusEffect } from "@react-navigation/native";
import { BackHandler, Platform } from "react-native";
import { selectParcel, useMapSelection } from "../../stores/mapSelection";
import { closeTool, showLayers, useMapState } from "./mapState";

function closeTopmost(): boolean {
  const { layersOpen, drawing } = useMapState.getState();
  if (layersOpen) showLayers(false);
  else if (useMapSelection.getState().pnu) selectParcel(null);
  else if (drawing) closeTool();
  else return false;
  return true;
}

function listen() {
  if (Platform.OS !== "android") return;
  const subscription = BackHandler.addEventListener(
    "hardwareBackPress",
    closeTopmost,
  );
  return () => subscription.remove();
}

/** Android's Back button closes what is open over the map before it leaves the app. */
export function useBackButton(): void {
  useFocusEffect(listen);
}
