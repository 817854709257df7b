import { DEAL_TYPES, PROPERTY_TYPES, type DealsQuery } from "@piljido/domain";
import {
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";
import * as Linking from "expo-linking";
import { z } from "zod";
import { APP_PREFIX } from "./links";
import type { RootParamList } from "./routes";

type Options = LinkingOptions<RootParamList>;

const year = z.int().min(1000).max(2100);
/** Checks what the screen itself reads. The server judges the rest. */
const dealsQuerySchema = z
  .looseObject({
    types: z.array(z.enum(PROPERTY_TYPES)),
    dealTypes: z.array(z.enum(DEAL_TYPES)),
    from: year,
    to: year,
  })
  .partial();

const config: Options["config"] = {
  initialRouteName: "Tabs",
  screens: {
    Tabs: {
      screens: {
        MapTab: "",
        ZonesTab: "zones",
        ThemesTab: "themes",
        SavedTab: "saved",
        SettingsTab: "settings",
      },
    },
    Search: "search",
    Filters: "filters",
    ZoneDetail: "zone/:id",
    ZoneEstimates: "zone/:id/estimates",
    Calculator: "zone/:zoneId/calculator",
    Deals: {
      path: "deals/:title/:query",
      parse: {
        query: (text: string) => dealsQuerySchema.parse(JSON.parse(text)),
      },
      stringify: { query: (query: DealsQuery) => JSON.stringify(query) },
    },
  },
};

function screenStateOf(path: string) {
  try {
    const state = getStateFromPath(path, config);
    return state?.routes.some((route) => route.name === "ZoneDetail")
      ? undefined
      : state;
  } catch {
    // Broken percent-encoding or JSON: a malformed link like any other.
    return undefined;
  }
}

export const linking: Options = {
  prefixes: [APP_PREFIX],
  config,
  // A development build is launched through the app's own scheme.
  filter: (url) => !url.includes("expo-development-client"),
  // React Navigation's default gives up after 150 ms, which loses the link on a slow start.
  getInitialURL() {
    const url = Linking.getLinkingURL();
    Linking.clearInitialURL();
    return url;
  },
  getStateFromPath: (path) =>
    screenStateOf(path) ?? {
      index: 1,
      routes: [{ name: "Tabs" }, { name: "Link", params: { path }, path }],
    },
};
