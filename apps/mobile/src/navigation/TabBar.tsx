import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Bookmark from "lucide-react-native/icons/bookmark";
import LandPlot from "lucide-react-native/icons/land-plot";
import MapIcon from "lucide-react-native/icons/map";
import Settings from "lucide-react-native/icons/settings";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { View } from "react-native";
import { Icon, Text, Touchable, type Glyph } from "../components";
import { useT } from "../i18n";
import { RADIUS, SPACE, themedStyles, useLayout } from "../theme";
import type { TabParamList } from "./routes";

const TABS: [keyof TabParamList, Glyph][] = [
  ["MapTab", MapIcon],
  ["ZonesTab", LandPlot],
  ["ThemesTab", TrendingUp],
  ["SavedTab", Bookmark],
  ["SettingsTab", Settings],
];

/** A bar along the bottom, or a navy sidebar when wide. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useT();
  const styles = useStyles();
  const { isWide, isRoomy } = useLayout();
  const [activeInk, restingInk] = isWide
    ? (["onNavy", "onNavyMuted"] as const)
    : (["primary", "muted"] as const);

  const tabs = TABS.map(([name, icon]) => {
    const isActive = state.routes[state.index]?.name === name;
    const ink = isActive ? activeInk : restingInk;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(name)}
        style={[
          styles.tab,
          isWide ? styles.sideTab : styles.barTab,
          isRoomy && styles.roomyTab,
          isWide && isActive && styles.activeSideTab,
        ]}
      >
        <View style={!isWide && [styles.pill, isActive && styles.activePill]}>
          <Icon icon={icon} size={21} color={ink} />
        </View>
        <Text
          variant={isRoomy ? "bodyStrong" : "tag"}
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {t(`common.tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });

  if (!isWide) {
    return (
      <View
        role="navigation"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        <View role="tablist" style={styles.barTabs}>
          {tabs}
        </View>
      </View>
    );
  }
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { paddingTop: insets.top, paddingLeft: insets.left },
      ]}
    >
      {isRoomy && (
        <Text variant="title" color="onNavy" style={styles.brand}>
          {t("common.appName")}
        </Text>
      )}
      <View
        role="tablist"
        style={[styles.sideTabs, { width: isRoomy ? 200 : 84 }]}
      >
        {tabs}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tab: { alignItems: "center", gap: 2 },
  bar: {
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  barTabs: { flexDirection: "row" },
  barTab: { flex: 1, paddingVertical: 6 },
  pill: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  activePill: { backgroundColor: colors.strongTint },
  sidebar: { backgroundColor: colors.navy },
  brand: {
    paddingHorizontal: SPACE.xl,
    paddingTop: 14,
    paddingBottom: SPACE.sm,
  },
  sideTabs: { gap: SPACE.xs, padding: SPACE.sm },
  sideTab: { paddingVertical: SPACE.sm, borderRadius: RADIUS.button },
  roomyTab: {
    flexDirection: "row",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
  activeSideTab: { backgroundColor: colors.navyRaised },
}));
