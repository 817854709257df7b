import type { ParcelDto, UnitSize } from "@piljido/domain";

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

/** The size of unit that the user chose, which goes with them from tab to tab. */
export interface SizedTabProps extends TabProps {
  size: UnitSize | undefined;
  onSizeChange: (size: UnitSize | undefined) => void;
}
