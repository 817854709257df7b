import { stationList } from "../station-list.js";

export const nationalStations = stationList({
  title: "national station list",
  source: {
    id: "national-stations",
    name: {
      ko: "전국도시철도역사정보표준데이터",
      en: "National urban railway stations",
    },
    publisher: { ko: "국가철도공단", en: "Korea National Railway" },
    url: "https://www.data.go.kr/data/15013205/standard.do",
  },
  required: { name: "역사명", track: "노선명", lat: "역위도", lng: "역경도" },
});
