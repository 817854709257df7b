import { groupDigits } from "@piljido/domain";
import { createInstance } from "i18next";
import { RESOURCES } from "./resources";

export const i18n = createInstance();

void i18n.init({
  resources: RESOURCES,
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React Native draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add("grouped", (value: number) => groupDigits(value));
