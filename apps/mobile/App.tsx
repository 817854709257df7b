import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ReaderProvider } from "./src/api/ReaderProvider";
import { ErrorBoundary } from "./src/components/ErrorBoundary";
import { ToastHost } from "./src/components/ToastHost";
import { useChosenWording } from "./src/i18n";
import { WordingContext } from "./src/i18n/wording";
import { AppNavigator } from "./src/navigation/AppNavigator";
import { PartsContext, type Parts } from "./src/parts";
import { restoreStores } from "./src/stores/restore";
import { ThemeContext, useChosenTheme } from "./src/theme";
import { FONT_FILES } from "./src/theme/fontFiles";

void SplashScreen.preventAutoHideAsync();

export default function App(parts: Parts) {
  const wording = useChosenWording();
  const theme = useChosenTheme();
  const { scheme, colors } = theme;
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setRestored] = useState(false);
  // Without its fonts the app still works, in the system's.
  const isReady = isRestored && (fontsLoaded || fontError !== null);

  useEffect(() => void restoreStores().then(() => setRestored(true)), []);
  useEffect(() => void setBackgroundColorAsync(colors.surface), [colors]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <ThemeContext value={theme}>
          <WordingContext value={wording}>
            <PartsContext value={parts}>
              <ErrorBoundary>
                <ReaderProvider>
                  <AppNavigator />
                </ReaderProvider>
              </ErrorBoundary>
            </PartsContext>
            <ToastHost />
          </WordingContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
