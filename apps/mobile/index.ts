import NetInfo from "@react-native-community/netinfo";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "./App";
import { createHttpBackend } from "./src/api/httpBackend";
import { createBackendStreetImages } from "./src/api/streetImages";
import type { Parts } from "./src/parts";
import { apiUrl } from "./src/phone/config";
import { MapboxMap } from "./src/phone/MapboxMap";
import { saveFile, share } from "./src/phone/sharing";

// On iOS NetInfo would poll Google. The app asks its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

const backend = createHttpBackend(apiUrl());

const parts: Parts = {
  backend,
  MapView: MapboxMap,
  streetImages: createBackendStreetImages(backend),
  share,
  saveFile,
  // Well inside the storage that app.config.ts asks Android for.
  cacheBytes: 40_000_000,
};

registerRootComponent(() => createElement(App, parts));
