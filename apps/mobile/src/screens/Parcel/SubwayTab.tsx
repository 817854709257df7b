import {
  subwayLine,
  walkingMinutes,
  type NearbyStation,
} from "@piljido/domain";
import TrainFront from "lucide-react-native/icons/train-front";
import { View } from "react-native";
import {
  EmptyState,
  Footnote,
  ListRow,
  Tag,
  TagRow,
  Text,
} from "../../components";
import { useFormat, useLanguage, useT } from "../../i18n";
import { highlightPlaces } from "../../stores/mapSelection";
import { TabPage } from "./TabPage";
import type { TabProps } from "./tabs";
import { useFrameOnMap } from "./useFrameOnMap";

export function SubwayTab({ parcel }: TabProps) {
  const t = useT();
  const format = useFormat();
  const isKorean = useLanguage() === "ko";
  const frameOnMap = useFrameOnMap();
  const stations = parcel.nearestStations;

  function show({ name, lng, lat }: NearbyStation) {
    highlightPlaces([{ id: name, label: name, lng, lat }]);
    frameOnMap([parcel, { lng, lat }]);
  }

  return (
    <TabPage>
      {stations.map((station) => (
        <ListRow
          key={station.name + station.line}
          title={station.name}
          onPress={() => show(station)}
          trailing={
            <View>
              <Text variant="bodyStrong" align="right">
                {t("parcel.subway.walk", {
                  minutes: walkingMinutes(station.meters),
                })}
              </Text>
              <Text variant="caption" color="muted" align="right">
                {format.distance(station.meters)}
              </Text>
            </View>
          }
        >
          <TagRow>
            {station.lines.map((line) => (
              <Tag
                key={line}
                label={isKorean ? line : subwayLine(line).english}
                dotColor={subwayLine(line).color}
              />
            ))}
          </TagRow>
        </ListRow>
      ))}
      {stations.length > 0 ? (
        <Footnote>{t("parcel.subway.rule")}</Footnote>
      ) : (
        <EmptyState
          icon={TrainFront}
          title={t("parcel.subway.none")}
          message={t("parcel.subway.noneAdvice")}
        />
      )}
    </TabPage>
  );
}
