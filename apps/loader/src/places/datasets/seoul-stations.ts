import { seoulSource } from "../../land/sources.js";
import { stationList } from "../station-list.js";

export const seoulStations = stationList({
  title: "Seoul station master",
  source: seoulSource(
    "seoul-stations",
    { ko: "서울시 역사마스터 정보", en: "Seoul's station master list" },
    "OA-21232/S",
  ),
  required: { name: "역사명", track: "호선", lat: "위도", lng: "경도" },
});
