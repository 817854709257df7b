import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "../../theme";
import { PANEL_INSET, useSheet } from "./panelContext";

/** A tab's scrolling body. In the sheet, a drag first raises the sheet and then scrolls. */
export function TabPage({ children }: { children: ReactNode }) {
  const Scroller = useSheet() ? BottomSheetScrollView : ScrollView;
  return (
    <Scroller tabIndex={0} contentContainerStyle={styles.page}>
      {children}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: PANEL_INSET, paddingBottom: SPACE.xxl },
});
