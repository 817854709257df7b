import { calculator } from "./strings/calculator";
import { common } from "./strings/common";
import { filters } from "./strings/filters";
import { layers } from "./strings/layers";
import { map } from "./strings/map";
import { parcel } from "./strings/parcel";
import { saved } from "./strings/saved";
import { search } from "./strings/search";
import { settings } from "./strings/settings";
import { terms } from "./strings/terms";
import { themes } from "./strings/themes";
import { zones } from "./strings/zones";

export type Language = "ko" | "en";

const FEATURES = {
  calculator,
  common,
  filters,
  layers,
  map,
  parcel,
  saved,
  search,
  settings,
  terms,
  themes,
  zones,
};

type Features = typeof FEATURES;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: {
      translation: { [Name in keyof Features]: Features[Name]["en"] };
    };
  }
}

function resourcesIn(language: Language) {
  const features = Object.entries(FEATURES).map(
    ([name, strings]) => [name, strings[language]] as const,
  );
  return { translation: Object.fromEntries(features) };
}

export const RESOURCES = { ko: resourcesIn("ko"), en: resourcesIn("en") };
