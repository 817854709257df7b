import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { useSettings } from "../stores/settings";
import { COLORS, SERIES_COLORS, type Colors } from "./colors";

export interface AppTheme {
  scheme: "light" | "dark";
  colors: Colors;
  seriesColors: string[];
}

function themeOf(scheme: AppTheme["scheme"]): AppTheme {
  return {
    scheme,
    colors: COLORS[scheme],
    seriesColors: SERIES_COLORS[scheme],
  };
}

const THEMES = { light: themeOf("light"), dark: themeOf("dark") };

/** Every text reads the theme, and a context costs each far less than a subscription. */
export const ThemeContext = createContext(THEMES.light);

export function useTheme(): AppTheme {
  return use(ThemeContext);
}

/** Dark when the map style is. */
export function useChosenTheme(): AppTheme {
  return useSettings(({ mapStyle }) =>
    mapStyle === "dark" ? THEMES.dark : THEMES.light,
  );
}

/** Makes a hook that gives a style sheet for the current theme, built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<AppTheme["scheme"], Styles>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create<Styles>(build(colors)));
  };
}
