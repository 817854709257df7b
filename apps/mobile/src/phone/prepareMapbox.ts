import AsyncStorage from "@react-native-async-storage/async-storage";
import { clearData, setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";

const CLEARED_AT_KEY = "piljido.tilesClearedAt";
const TILE_LIFE_MS = 7 * 86_400_000;

/** Android's SDK throws on a blank token, even for a style that needs none. */
const PLACEHOLDER_TOKEN = "pk.none";

/** Mapbox's tile cache has no age limit, so it is emptied when its oldest tile may have passed ours. */
async function expireTiles(): Promise<void> {
  const clearedAt = Number(await AsyncStorage.getItem(CLEARED_AT_KEY));
  if (Date.now() - clearedAt < TILE_LIFE_MS) return;
  await clearData();
  await AsyncStorage.setItem(CLEARED_AT_KEY, String(Date.now()));
}

/** Must finish before a map is mounted. */
export async function prepareMapbox(token: string | null): Promise<void> {
  await setAccessToken(token ?? PLACEHOLDER_TOKEN);
  // On Android this builds a map view, which needs the token.
  setTelemetryEnabled(false);
  await expireTiles().catch((error: unknown) =>
    console.warn("Old map tiles were not cleared.", error),
  );
}
