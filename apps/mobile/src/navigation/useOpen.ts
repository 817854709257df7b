import type { ZoneBadge, ZoneDto } from "@piljido/domain";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useReader } from "../api";
import {
  highlightZone,
  requestCamera,
  selectParcel,
  useMapSelection,
  type CameraRequest,
} from "../stores/mapSelection";
import type { RootParamList } from "./routes";

const PARCEL_ZOOM = 17;
const ZONE_ZOOM = 15.5;

type PlacedZone = Pick<ZoneBadge, "id" | "lat" | "lng"> &
  Partial<Pick<ZoneDto, "bbox">>;

function cameraOf({ bbox, lat, lng }: PlacedZone): CameraRequest | undefined {
  if (bbox) return { bbox };
  return lat === null || lng === null
    ? undefined
    : { center: [lng, lat], zoom: ZONE_ZOOM };
}

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}

/** The ways to a parcel, a zone and the map, from any screen. */
export function useOpen() {
  const navigation = useRootNavigation();
  const reader = useReader();

  return useMemo(() => {
    function openTab(tab: NonNullable<RootParamList["Tabs"]>): void {
      navigation.dispatch(StackActions.popTo("Tabs", tab));
    }

    function showOnMap(camera?: CameraRequest): void {
      if (camera) requestCamera(camera);
      openTab({ screen: "MapTab" });
    }

    return {
      openTab,
      showOnMap,
      openZone: (id: string) => navigation.navigate("ZoneDetail", { id }),
      showZoneOnMap(zone: PlacedZone): void {
        selectParcel(null);
        highlightZone(zone.id);
        showOnMap(cameraOf(zone));
      },
      /** Opens the panel at once. Without `place`, the map follows when the parcel has loaded. */
      openParcel(pnu: string, place?: { lat: number; lng: number }): void {
        const centerOn = ({ lng, lat }: { lat: number; lng: number }) => {
          if (useMapSelection.getState().pnu === pnu)
            requestCamera({ center: [lng, lat], zoom: PARCEL_ZOOM });
        };
        selectParcel(pnu);
        showOnMap();
        if (place) return centerOn(place);
        // The panel shares this read, and shows its failure.
        reader.read("parcel", { pnu }).then(
          ({ data }) => centerOn(data),
          () => undefined,
        );
      },
    };
  }, [navigation, reader]);
}
