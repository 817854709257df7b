import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { View } from "react-native";
import { IconButton, Screen, SegmentedControl } from "../../components";
import { useT } from "../../i18n";
import { useRootNavigation, type TabParamList } from "../../navigation";
import { useCompare } from "../../stores/compare";
import { SPACE, useLayout } from "../../theme";
import { AllZones } from "./AllZones";
import { Compare } from "./compare/Compare";
import { NewDeals } from "./NewDeals";
import { Rankings } from "./Rankings";
import { ZoneSplit } from "./ZoneSplit";

const SECTIONS = ["rankings", "all", "newDeals", "compare"] as const;
const LISTS = { rankings: Rankings, all: AllZones, newDeals: NewDeals };
const CONTROL_MAX_WIDTH = 520;

type Props = BottomTabScreenProps<TabParamList, "ZonesTab">;

export function ZonesScreen({ route, navigation }: Props) {
  const t = useT();
  const { gutter, isWide } = useLayout();
  const root = useRootNavigation();
  const compared = useCompare(({ zoneIds }) => zoneIds.length);
  // A link may name a section that does not exist.
  const section =
    SECTIONS.find((each) => each === route.params?.section) ?? "rankings";
  const List = section === "compare" ? null : LISTS[section];
  const options = SECTIONS.map((value) => ({
    value,
    label:
      t(`zones.view.${value}`) +
      (value === "compare" && compared > 0 ? ` ${compared}` : ""),
  }));

  return (
    <Screen
      title={t("common.tabs.ZonesTab")}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t("filters.title")}
          onPress={() => root.navigate("Filters")}
        />
      }
    >
      <View
        style={{
          maxWidth: CONTROL_MAX_WIDTH,
          paddingHorizontal: gutter,
          paddingBottom: isWide ? SPACE.md : SPACE.xs,
        }}
      >
        <SegmentedControl
          label={t("common.tabs.ZonesTab")}
          options={options}
          value={section}
          onChange={(chosen) => navigation.setParams({ section: chosen })}
        />
      </View>
      {List ? (
        <ZoneSplit>{(choice) => <List choice={choice} />}</ZoneSplit>
      ) : (
        <Compare onAdd={() => navigation.setParams({ section: "all" })} />
      )}
    </Screen>
  );
}
