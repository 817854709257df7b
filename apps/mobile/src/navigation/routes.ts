import type { DealsQuery } from "@piljido/domain";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  MapTab: undefined;
  ZonesTab:
    { section?: "rankings" | "all" | "newDeals" | "compare" } | undefined;
  ThemesTab: undefined;
  SavedTab: undefined;
  SettingsTab: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Filters: undefined;
  ZoneDetail: { id: string };
  ZoneEstimates: { id: string };
  Calculator: { zoneId: string; pnu?: string };
  Deals: { query: DealsQuery; title: string };
  /** Where a received link waits for its target. */
  Link: { path: string };
};

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;
