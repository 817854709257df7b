import type { ParcelDto } from "@piljido/domain";

export const TABS = [
  "history",
  "units",
  "comparables",
  "assessed",
  "landUse",
  "building",
  "subway",
  "streetView",
] as const;
export type Tab = (typeof TABS)[number];

export interface TabProps {
  parcel: ParcelDto;
  openTab: (tab: Tab) => void;
}
