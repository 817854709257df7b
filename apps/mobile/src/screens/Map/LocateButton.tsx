import type { LngLat } from "@piljido/domain";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import { Button, Dialog, IconButton } from "../../components";
import { useT } from "../../i18n";
import { CAPITAL } from "../../map/camera";
import { requestCamera } from "../../stores/mapSelection";
import { showToast } from "../../stores/toast";
import { useMapState } from "./mapState";
import { RAISED } from "./raised";

const RECENT_FIX = { maxAge: 30_000, requiredAccuracy: 50 };

/** Null where the user or the device does not allow it. */
async function findOwnPlace(): Promise<LngLat | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted || !(await Location.hasServicesEnabledAsync())) return null;
  // Indoors a fresh fix can take long, so a recent one will do.
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    }));
  return [coords.longitude, coords.latitude];
}

export function LocateButton() {
  const t = useT();
  const [state, setState] = useState<"idle" | "locating" | "denied">("idle");
  const dismiss = () => setState("idle");

  async function locate() {
    setState("locating");
    try {
      const ownPlace = await findOwnPlace();
      if (!ownPlace) return setState("denied");
      useMapState.setState({ ownPlace });
      requestCamera({
        center: ownPlace,
        zoom: Math.max(
          CAPITAL.zoom,
          useMapState.getState().viewport?.zoom ?? 0,
        ),
      });
    } catch {
      showToast(t("map.locate.failed"));
    }
    dismiss();
  }

  function goToSettings() {
    dismiss();
    openSettings().catch(() => showToast(t("map.locate.openByHand")));
  }

  return (
    <>
      <IconButton
        floating
        style={RAISED}
        icon={LocateFixed}
        label={t("map.locate.button")}
        active={state === "locating"}
        onPress={() => void locate()}
      />
      {state === "denied" && (
        <Dialog
          title={t("map.locate.denied")}
          message={t("map.locate.howToEnable")}
          onClose={dismiss}
          actions={
            <>
              <Button
                variant="secondary"
                label={t("common.close")}
                onPress={dismiss}
              />
              <Button
                label={t("map.locate.openSettings")}
                onPress={goToSettings}
              />
            </>
          }
        />
      )}
    </>
  );
}
