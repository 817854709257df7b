import Constants from "expo-constants";

function setting(name: "apiUrl" | "mapboxToken"): string | null {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === "string" && value.trim() !== "" ? value.trim() : null;
}

export function mapboxToken(): string | null {
  return setting("mapboxToken");
}

export function apiUrl(): string {
  const url = setting("apiUrl");
  if (!url)
    throw new Error(
      "Set API_URL to the server's address, then start or build the app again.",
    );
  return url;
}
