import { defineStrings } from "../../defineStrings";

export const placement = defineStrings({
  en: {
    matched: "by {{facts}}",
    andMore: "{{facts}} and {{rest}} more",
    offMap: "its parcel is not on the map",
    reported: "The ministry published this deal with its full lot number.",
    masked: "The ministry masks this lot number as “{{lot}}”.",
    inferred:
      "Of the lots it could be, this is the only one that matches on {{facts}}.",
    rebuilt:
      "The lot was rebuilt: the register shows the building before or after the one that was sold.",
    unplaced:
      "We do not guess, so the deal is listed under its neighborhood and has no marker.",
    fact: {
      floorArea: "floor area",
      siteArea: "site area",
      parcelArea: "registered lot area",
      attachedLots: "area with attached lots",
      buildYear: "year built",
      landCategory: "land category",
      zoning: "zoning",
      buildingUse: "building use",
      roadName: "road name",
      roadWidth: "road width",
      unitArea: "unit area",
      otherSale: "another sale of this lot",
    },
    reason: {
      noLot: "no lot number was published",
      unreadableLot: "the lot number is provisional or unreadable",
      unknownDong: "its neighborhood is not in the official list",
      parcelsNotLoaded: "we lack the parcels or buildings of this area",
      tooFewFacts: "the report says too little to find the lot",
      noMatch: "no lot in the registers fits",
      ambiguous: "more than one lot fits",
    },
  },
  ko: {
    matched: "{{facts}} 일치",
    andMore: "{{facts}} 외 {{rest}}개",
    offMap: "지도에 없는 필지",
    reported: "국토교통부가 전체 지번을 공개한 거래예요.",
    masked: "국토교통부는 이 거래의 지번을 ‘{{lot}}’처럼 가려서 공개해요.",
    inferred: "후보 필지 가운데 {{facts}} 정보가 맞는 곳은 이 필지뿐이에요.",
    rebuilt:
      "신축이 있었던 필지로, 건축물대장에는 거래된 건물의 이전 또는 이후 건물이 올라 있어요.",
    unplaced:
      "위치를 짐작하지 않으므로, 지도에는 표시하지 않고 동 단위 목록에만 보여 드려요.",
    fact: {
      floorArea: "연면적",
      siteArea: "대지면적",
      parcelArea: "토지대장 면적",
      attachedLots: "부속 필지 합산 면적",
      buildYear: "건축년도",
      landCategory: "지목",
      zoning: "용도지역",
      buildingUse: "건물 용도",
      roadName: "도로명",
      roadWidth: "도로 폭",
      unitArea: "전유면적",
      otherSale: "같은 필지의 다른 거래",
    },
    reason: {
      noLot: "지번이 공개되지 않았어요",
      unreadableLot: "임시 지번이거나 읽을 수 없는 지번이에요",
      unknownDong: "법정동을 확인할 수 없어요",
      parcelsNotLoaded: "이 지역의 필지·건물 자료가 아직 부족해요",
      tooFewFacts: "필지를 찾기에는 신고 내용이 부족해요",
      noMatch: "대장에서 맞는 필지를 찾지 못했어요",
      ambiguous: "조건에 맞는 필지가 둘 이상이에요",
    },
  },
});
