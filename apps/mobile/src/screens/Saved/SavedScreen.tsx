import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import { useIsOffline, useReader } from "../../api";
import { OfflineBanner, Screen, TabStrip } from "../../components";
import { useT } from "../../i18n";
import { useBookmarks } from "../../stores/bookmarks";
import { usePresets } from "../../stores/presets";
import { useLayout } from "../../theme";
import { BookmarkList } from "./BookmarkList";
import { PresetList } from "./PresetList";

const SECTIONS = ["bookmarks", "presets"] as const;

export function SavedScreen() {
  const t = useT();
  const { gutter } = useLayout();
  const isOffline = useIsOffline();
  const [section, setSection] =
    useState<(typeof SECTIONS)[number]>("bookmarks");
  const counts = {
    bookmarks: useBookmarks((state) => state.items.length),
    presets: usePresets((state) => state.items.length),
  };
  const options = SECTIONS.map((value) => ({
    value,
    label: `${t(`saved.${value}`)} ${counts[value] || ""}`.trim(),
  }));

  // A tab stays mounted, and "No change" must not rest on an old reply.
  useFocusEffect(useReader().refresh);

  return (
    <Screen title={t("common.tabs.SavedTab")}>
      <TabStrip
        label={t("common.tabs.SavedTab")}
        options={options}
        value={section}
        onChange={setSection}
        inset={gutter}
      />
      {isOffline && <OfflineBanner />}
      {section === "bookmarks" ? <BookmarkList /> : <PresetList />}
    </Screen>
  );
}
