import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useT } from "../i18n";
import { CalculatorScreen } from "../screens/Calculator/CalculatorScreen";
import { DealsScreen } from "../screens/Deals/DealsScreen";
import { FiltersScreen } from "../screens/Filters/FiltersScreen";
import { MapScreen } from "../screens/Map/MapScreen";
import { SavedScreen } from "../screens/Saved/SavedScreen";
import { SearchScreen } from "../screens/Search/SearchScreen";
import { SettingsScreen } from "../screens/Settings/SettingsScreen";
import { ThemesScreen } from "../screens/Themes/ThemesScreen";
import { ZoneDetailScreen } from "../screens/ZoneDetail/ZoneDetailScreen";
import { ZoneEstimatesScreen } from "../screens/ZoneDetail/ZoneEstimatesScreen";
import { ZonesScreen } from "../screens/Zones/ZonesScreen";
import { useLayout, useTheme } from "../theme";
import { linking } from "./linking";
import { LinkScreen } from "./LinkScreen";
import type { RootParamList, TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Stack = createNativeStackNavigator<RootParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function Tabs() {
  const { isWide } = useLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? "left" : "bottom",
      }}
    >
      <Tab.Screen name="MapTab" component={MapScreen} />
      <Tab.Screen name="ZonesTab" component={ZonesScreen} />
      <Tab.Screen name="ThemesTab" component={ThemesScreen} />
      <Tab.Screen name="SavedTab" component={SavedScreen} />
      <Tab.Screen name="SettingsTab" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function AppNavigator() {
  const t = useT();
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {
        primary: colors.primary,
        background: colors.surface,
        card: colors.surface,
        text: colors.text,
        border: colors.hairline,
        notification: colors.rise,
      },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ animation: "fade" }}
        />
        <Stack.Screen name="Filters" component={FiltersScreen} />
        <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
        <Stack.Screen name="ZoneEstimates" component={ZoneEstimatesScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="Deals" component={DealsScreen} />
        <Stack.Screen
          name="Link"
          component={LinkScreen}
          options={{ animation: "none" }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
