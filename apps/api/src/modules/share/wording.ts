import {
  ENGLISH_ZONINGS,
  englishAmount,
  groupDigits,
  koreanAmount,
  TERMS,
} from "@piljido/domain";

const en = {
  ...TERMS.en,
  locale: "en_US",
  appName: "Piljido",
  ownName: "English",
  open: "Open in app",
  disclaimer:
    "Piljido is a private service, tied to no government body. It shows public data from the Ministry of Land, Infrastructure and Transport and from local governments.",
  sample: "Sample data",
  gone: "This item no longer exists",
  goneHint: "Check the link, or search for the address in the app.",
  latestSale: "Latest sale",
  inferred: "Lot inferred",
  average: "Average sale per pyeong",
  landArea: "Land area",
  measured: "Measured from the outline",
  assessed: "Assessed land price per m²",
  zoning: "Zoning",
  zone: "Renewal zone",
  retired: "Left the cadastre",
  currentStage: "Stage",
  medianSale: "Median sale",
  medianPerPyeong: "Median sale per pyeong",
  project: "Project type",
  zoneArea: "Zone area",
  households: "Planned households",
  notDisclosed: "Not disclosed",
  zoningName: (name: string) => ENGLISH_ZONINGS[name] ?? name,
  amount: englishAmount,
  sales: (count: number) =>
    `${groupDigits(count)} ${count === 1 ? "sale" : "sales"}`,
  area: (m2: string, pyeong: string) => `${m2} m² (${pyeong}\u00A0pyeong)`,
};

export type Wording = typeof en;

const ko: Wording = {
  ...TERMS.ko,
  locale: "ko_KR",
  appName: "필지도",
  ownName: "한국어",
  open: "앱에서 열기",
  disclaimer:
    "필지도는 정부 기관과 무관한 민간 서비스이며, 국토교통부와 지방자치단체의 공공데이터를 보여 줍니다.",
  sample: "샘플 데이터",
  gone: "더 이상 존재하지 않는 항목입니다",
  goneHint: "링크를 확인하거나 앱에서 주소를 검색해 보세요.",
  latestSale: "최근 매매",
  inferred: "지번 추정",
  average: "평당 평균 매매가",
  landArea: "토지면적",
  measured: "경계로 계산한 면적",
  assessed: "㎡당 공시지가",
  zoning: "용도지역",
  zone: "정비구역",
  retired: "지번 말소",
  currentStage: "진행 단계",
  medianSale: "매매 중위가",
  medianPerPyeong: "중위 평당가",
  project: "사업 유형",
  zoneArea: "구역 면적",
  households: "계획 세대수",
  notDisclosed: "미공개",
  zoningName: (name) => name,
  amount: koreanAmount,
  sales: (count) => `${groupDigits(count)}건`,
  area: (m2, pyeong) => `${m2}㎡ (${pyeong}평)`,
};

export const WORDING = { ko, en };
export type Language = keyof typeof WORDING;
