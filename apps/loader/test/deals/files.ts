import { csv, dealDownload } from "@piljido/file-writers";

export const DONG = "1199010100";
export const pnuOf = (main, dong = DONG) =>
  `${dong}1${String(main).padStart(4, "0")}0000`;

export const codeList = (...rows) =>
  csv([
    ["법정동코드", "법정동명", "폐지여부"],
    ...rows.map(([code, name, state = "존재"]) => [code, name, state]),
  ]);

export const CODES = codeList(
  [DONG, "서울특별시 가람구 새내동"],
  ["1199010200", "서울특별시 가람구 솔재동"],
  ["1198010100", "서울특별시 누리구 새내동"],
);

/** A row of square lots, each at its own number's place. */
export function cadastre(pnus, north = 0) {
  const features = pnus.map((pnu) => {
    const [x, y] = [127 + Number(pnu.slice(11, 15)) * 0.0002, 37.5 + north];
    const ring = [
      [x, y],
      [x + 0.0002, y],
      [x + 0.0002, y + 0.0002],
      [x, y + 0.0002],
      [x, y],
    ];
    return {
      type: "Feature",
      properties: { pnu, jibun: `${Number(pnu.slice(11, 15))}대`, jiga: "" },
      geometry: { type: "Polygon", coordinates: [ring] },
    };
  });
  return JSON.stringify({ type: "FeatureCollection", features });
}

/** Amounts are in the ministry's units of 10,000 won. */
const DEAL = {
  dong: "새내동",
  lot: "12",
  date: "2025-06-10",
  price: 85_000,
  rent: 0,
  area: 59.7,
  floor: 3,
};

const amount = (units) => units.toLocaleString("en");

function itemOf(kind, district, fields) {
  const deal = { ...DEAL, ...fields };
  const [dealYear, dealMonth, dealDay] = deal.date.split("-").map(Number);
  const unit = { jibun: deal.lot, excluUseAr: deal.area, floor: deal.floor };
  const business = {
    jibun: deal.lot,
    buildingAr: deal.area,
    floor: deal.floor,
    buildingType: deal.type ?? "집합",
    buildingUse: deal.use ?? "업무",
  };
  return {
    sggCd: district,
    umdNm: deal.dong,
    dealYear,
    dealMonth,
    dealDay,
    buildYear: deal.year,
    ...{
      Apt: { ...unit, aptNm: deal.name, aptDong: deal.block },
      RH: { ...unit, mhouseNm: deal.name, landAr: deal.landShare },
      Offi: { ...unit, offiNm: deal.name },
      SH: {
        ...(kind === "SHTrade" && { jibun: deal.lot }),
        totalFloorAr: deal.area,
        houseType: deal.house,
      },
      Land: { jibun: deal.lot, dealArea: deal.area, jimok: "대" },
      Nrg: business,
      Indu: business,
    }[kind.replace(/Trade|Rent/, "")],
    ...(kind.endsWith("Rent")
      ? { deposit: amount(deal.price), monthlyRent: deal.rent }
      : {
          dealAmount: amount(deal.price),
          shareDealingType: deal.share && "지분",
          cdealType: deal.canceled && "O",
          cdealDay: deal.canceled && "25.06.24",
        }),
    ...deal.tags,
  };
}

const tags = (fields) =>
  Object.entries(fields)
    .map(([tag, value]) => `<${tag}>${value === 0 ? 0 : value || " "}</${tag}>`)
    .join("");

export function reply(
  deals,
  {
    kind = "AptTrade",
    district = "11990",
    page = 1,
    pageSize = 9999,
    total = deals.length,
    code = "000",
  } = {},
) {
  const items = deals
    .map((deal) => tags({ item: tags(itemOf(kind, district, deal)) }))
    .join("");
  const body = tags({
    items,
    numOfRows: pageSize,
    pageNo: page,
    totalCount: total,
  });
  return `<?xml version="1.0" encoding="utf-8"?>${tags({ response: tags({ header: tags({ resultCode: code }), body }) })}`;
}

export const gatewayError = (code) =>
  tags({
    OpenAPI_ServiceResponse: tags({
      cmmMsgHeader: tags({ errMsg: "SERVICE ERROR", returnReasonCode: code }),
    }),
  });

const LABELS = {
  Apt: "아파트",
  RH: "연립다세대",
  SH: "단독다가구",
  Offi: "오피스텔",
  Land: "토지",
  Nrg: "상업업무용",
  Indu: "공장창고등",
};

export function download(
  deals,
  {
    kind = "AptTrade",
    province = "서울특별시",
    district = "가람구",
    from = "2025-06-01",
    to = "2025-06-30",
  } = {},
) {
  const rows = deals.map((fields) => {
    const deal = { ...DEAL, ...fields };
    const area = deal.area.toFixed(4);
    return {
      시군구: `${province} ${district} ${deal.dong}`,
      번지: deal.lot,
      지번: deal.lot,
      단지명: deal.name,
      건물명: deal.name,
      동: deal.block ?? "-",
      층: deal.floor,
      건축년도: deal.year,
      "전용면적(㎡)": area,
      "전용/연면적(㎡)": area,
      "연면적(㎡)": area,
      "계약면적(㎡)": area,
      계약면적: area,
      "대지권면적(㎡)": deal.landShare,
      계약년월: deal.date.slice(0, 7).replace("-", ""),
      계약일: deal.date.slice(8),
      "거래금액(만원)": amount(deal.price),
      "보증금(만원)": amount(deal.price),
      "월세금(만원)": deal.rent,
      유형: deal.type ?? "집합",
      건축물주용도: deal.use ?? "업무",
      주택유형: deal.house ?? (kind === "AptRent" ? "아파트" : ""),
      지목: "대",
      지분구분: deal.share ? "지분" : "",
      해제사유발생일: deal.canceled ? "20250624" : "-",
      ...deal.cells,
    };
  });
  const label = `${LABELS[kind.replace(/Trade|Rent/, "")]}(${kind.endsWith("Rent") ? "전월세" : "매매"})`;
  return dealDownload({ kind: label, from, to, province, district }, rows);
}

/** The download as text, for tests that edit it. */
export const downloadText = (deals, search?) =>
  new TextDecoder("euc-kr").decode(download(deals, search));

export const withoutPreamble = (text) => text.split("\n").slice(15).join("\n");

/** One of each kind and property type. */
export const EVERY_TYPE = [
  ["AptTrade", {}, "apartment", "sale"],
  ["AptRent", {}, "apartment", "jeonse"],
  ["AptRent", { rent: 65 }, "apartment", "monthly"],
  ["RHTrade", { landShare: 21.5 }, "villa", "sale"],
  ["RHRent", {}, "villa", "jeonse"],
  ["RHRent", { rent: 40 }, "villa", "monthly"],
  ["OffiTrade", {}, "officetel", "sale"],
  ["OffiRent", {}, "officetel", "jeonse"],
  ["OffiRent", { rent: 70 }, "officetel", "monthly"],
  ["SHTrade", { house: "단독" }, "detached", "sale"],
  ["SHTrade", { house: "다가구" }, "multiFamily", "sale"],
  ["LandTrade", {}, "land", "sale"],
  ["NrgTrade", { type: "일반" }, "commercial", "sale"],
  ["NrgTrade", {}, "commercialUnit", "sale"],
  ["InduTrade", { type: "일반", use: "창고시설" }, "factory", "sale"],
  ["InduTrade", { use: "공장" }, "knowledgeCenter", "sale"],
];
