import type { ParcelDto, UnitSize } from "@piljido/domain";
import { useState, type ComponentType } from "react";
import { TabStrip } from "../../components";
import { useT } from "../../i18n";
import { AssessedTab } from "./AssessedTab";
import { BuildingTab } from "./building/BuildingTab";
import { ComparablesTab } from "./comparables/ComparablesTab";
import { HistoryTab } from "./history/HistoryTab";
import { LandUseTab } from "./LandUseTab";
import { PANEL_INSET, useSheet } from "./panelContext";
import { StreetViewTab } from "./StreetViewTab";
import { SubwayTab } from "./SubwayTab";
import { TABS, type Tab, type SizedTabProps } from "./tabs";
import { UnitsTab } from "./units/UnitsTab";

const PAGES: Record<Tab, ComponentType<SizedTabProps>> = {
  history: HistoryTab,
  units: UnitsTab,
  comparables: ComparablesTab,
  assessed: AssessedTab,
  landUse: LandUseTab,
  building: BuildingTab,
  subway: SubwayTab,
  streetView: StreetViewTab,
};

/** The others lead with a figure that fits the resting sheet, and leave the map in sight. */
const TALL_TABS: Tab[] = ["units", "landUse", "building", "streetView"];

/** Only the open tab is mounted. */
export function PanelTabs({ parcel }: { parcel: ParcelDto }) {
  const t = useT();
  const sheet = useSheet();
  const [tab, setTab] = useState<Tab>("history");
  const [size, setSize] = useState<UnitSize>();
  const tabs = TABS.filter((each) => each !== "units" || parcel.hasUnits);
  const Page = PAGES[tab];

  function openTab(next: Tab) {
    setTab(next);
    if (TALL_TABS.includes(next)) sheet?.expand();
  }

  return (
    <>
      <TabStrip
        label={t("parcel.title")}
        options={tabs.map((value) => ({
          value,
          label: t(`parcel.tabs.${value}`),
        }))}
        value={tab}
        onChange={openTab}
        inset={PANEL_INSET}
      />
      <Page
        parcel={parcel}
        openTab={openTab}
        size={size}
        onSizeChange={setSize}
      />
    </>
  );
}
