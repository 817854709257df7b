import "@expo/metro-runtime";
import "./preview/page.css";
import App from "@piljido/mobile/App";
import { createHttpBackend } from "@piljido/mobile/src/api/httpBackend";
import { createBackendStreetImages } from "@piljido/mobile/src/api/streetImages";
import type { Parts } from "@piljido/mobile/src/parts";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { MapLibreMap } from "./preview/MapLibreMap";
import { copyLink, download } from "./preview/sharing";

const backend = createHttpBackend(process.env.EXPO_PUBLIC_API_URL ?? "/api");

const parts: Parts = {
  backend,
  MapView: MapLibreMap,
  streetImages: createBackendStreetImages(backend),
  share: copyLink,
  saveFile: download,
};

registerRootComponent(() => createElement(App, parts));
