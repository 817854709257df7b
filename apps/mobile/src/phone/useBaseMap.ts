import NetInfo from "@react-native-community/netinfo";
import { Paths } from "expo-file-system";
import { useEffect, useMemo, useState } from "react";
import { AppState, Platform } from "react-native";
import type { BaseStyle, Scene } from "../map/mapView";

const STYLE_TIMEOUT_MS = 5000;

const STYLE_URLS: Record<BaseStyle, string> = {
  light: "mapbox://styles/mapbox/light-v11",
  dark: "mapbox://styles/mapbox/dark-v11",
  satellite: "mapbox://styles/mapbox/satellite-streets-v12",
};

const HOSTED_FONT = ["DIN Pro Bold", "Arial Unicode MS Bold"];
const BUNDLED_FONT = ["Pretendard-Bold"];

function blankStyle(background: string): string {
  // plugins/withMapGlyphs.js puts the files there.
  const bundle = Platform.OS === "android" ? "asset://" : Paths.bundle.uri;
  return JSON.stringify({
    version: 8,
    glyphs: `${bundle}{fontstack}-{range}.pbf`,
    sources: {},
    layers: [
      {
        id: "blank",
        type: "background",
        paint: { "background-color": background },
      },
    ],
  });
}

/** Mapbox's style where it loads, from the network or its cache; otherwise a blank one. */
export function useBaseMap(
  { baseStyle, background }: Scene,
  hasToken: boolean,
) {
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">(
    "loading",
  );
  // An effect would first send the blank style anew, and its loading would pass for the chosen one's.
  const [triedStyle, setTriedStyle] = useState(baseStyle);
  if (triedStyle !== baseStyle) {
    setTriedStyle(baseStyle);
    setStatus("loading");
  }
  const hasTiles = hasToken && status !== "failed";

  // Android never reports a style that fails to load.
  useEffect(() => {
    if (!hasToken || status !== "loading") return;
    const timer = setTimeout(() => setStatus("failed"), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasToken, status, baseStyle]);

  useEffect(() => {
    if (status !== "failed") return;
    let wasOffline = false;
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected && wasOffline) setStatus("loading");
      wasOffline = isConnected === false;
    });
    // A connection that was only slow never drops, so it never returns either.
    const resume = AppState.addEventListener("change", (state) => {
      if (state === "active" && !wasOffline) setStatus("loading");
    });
    return () => {
      stopNetInfo();
      resume.remove();
    };
  }, [status]);

  const styleProps = useMemo(() => {
    const settle = (outcome: "loaded" | "failed") => () =>
      setStatus((current) => (current === "loading" ? outcome : current));
    return {
      ...(hasTiles
        ? { styleURL: STYLE_URLS[baseStyle] }
        : { styleJSON: blankStyle(background) }),
      onDidFinishLoadingStyle: settle("loaded"),
      // A cached style can load before the native side has been told to report it.
      onDidFinishLoadingMap: settle("loaded"),
      // iOS reports single tiles and glyphs too, which are no reason to drop a loaded style.
      onMapLoadingError: settle("failed"),
    };
  }, [hasTiles, baseStyle, background]);

  return { hasTiles, font: hasTiles ? HOSTED_FONT : BUNDLED_FONT, styleProps };
}
