export interface DistrictChange {
  month: string;
  /** Code prefixes. Every dong under `from` lost its code. */
  from: string[];
  to: string[];
  /** Each district moved whole and kept its name. */
  keepsDistricts?: true;
}

/**
 * Changes that gave places new codes but kept their names and lot numbers, and that the history file
 * does not link in every edition. Source: the change notices of 행정표준코드관리시스템 (code.go.kr), to 2026-07.
 */
export const DISTRICT_CHANGES: DistrictChange[] = [
  { month: "2008-06", from: ["44130"], to: ["44131", "44133"] }, // 천안
  { month: "2010-07", from: ["48110"], to: ["48121", "48123"] }, // 창원
  { month: "2010-07", from: ["48160"], to: ["48125", "48127"] }, // 마산
  { month: "2010-07", from: ["48190"], to: ["48129"] }, // 진해
  { month: "2012-07", from: ["44730"], to: ["36110"] }, // 연기 to 세종
  {
    month: "2014-07",
    from: ["43710"],
    to: ["43111", "43112", "43113", "43114"],
  }, // 청원 to 청주
  {
    month: "2021-07",
    from: [
      "48121109",
      "48121110",
      "48121111",
      "48121115",
      "48121123",
      "48121126",
      "48121128",
    ],
    to: ["48123"],
  }, // 창원 의창구 to 성산구
  { month: "2023-06", from: ["42"], to: ["51"], keepsDistricts: true }, // 강원
  { month: "2023-07", from: ["47720"], to: ["27720"], keepsDistricts: true }, // 군위
  { month: "2024-01", from: ["45"], to: ["52"], keepsDistricts: true }, // 전북
  {
    month: "2024-01",
    from: ["41190", "41195", "41197", "41199"],
    to: ["41192", "41194", "41196"],
  }, // 부천
  {
    month: "2026-02",
    from: ["41590"],
    to: ["41591", "41593", "41595", "41597"],
  }, // 화성
  { month: "2026-07", from: ["29", "46"], to: ["12"], keepsDistricts: true }, // 광주, 전남
  // 인천's districts stay apart here, because 동구 and 서구 each had a 금곡동.
  { month: "2026-07", from: ["28110"], to: ["28125", "28155"] },
  { month: "2026-07", from: ["28140"], to: ["28125"] },
  { month: "2026-07", from: ["28260"], to: ["28275", "28290"] },
];

/** Dongs that changed nothing but their name and code. Same source. */
export const RENAMED_DONGS = [
  { month: "2026-03", from: "4159710400", to: "4159711500" }, // 화성 오산동 to 여울동
];
