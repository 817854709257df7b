import type { ParcelDto } from "@piljido/domain";
import { useState, type ComponentType } from "react";
import { TabStrip } from "../../components";
import { useT } from "../../i18n";
import { HistoryTab } from "./history/HistoryTab";
import { PANEL_INSET } from "./panelContext";
import { TABS, type Tab, type TabProps } from "./tabs";

const PAGES: Record<Tab, ComponentType<TabProps>> = { history: HistoryTab };

export function PanelTabs({ parcel }: { parcel: ParcelDto }) {
  const t = useT();
  const [tab, setTab] = useState<Tab>("history");
  const Page = PAGES[tab];
  return (
    <>
      <TabStrip
        label={t("parcel.title")}
        options={TABS.map((value) => ({
          value,
          label: t(`parcel.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
        inset={PANEL_INSET}
      />
      <Page parcel={parcel} openTab={setTab} />
    </>
  );
}
