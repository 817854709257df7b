import type { Bilingual, SourceCredit } from "@piljido/domain";

export const SEOUL = "서울특별시";
export const GYEONGGI = "경기도";

const CITY = { ko: SEOUL, en: "Seoul Metropolitan Government" };
const PROVINCE = { ko: GYEONGGI, en: "Gyeonggi Province" };
const MINISTRY = {
  ko: "국토교통부",
  en: "Ministry of Land, Infrastructure and Transport",
};
const OPERATOR = { ko: "서비스 운영자", en: "The service's operator" };
const CITY_PORTAL = "https://data.seoul.go.kr";

const credit = (
  ko: string,
  en: string,
  publisher: Bilingual,
  url: string | null,
) => ({ name: { ko, en }, publisher, url });

/** In order of trust, which settles a tie between rows of one date and picks a zone's name. */
const SOURCES = {
  "zone-facts": credit(
    "구역별 보충 자료",
    "Supplementary zone facts",
    OPERATOR,
    null,
  ),
  "seoul-progress": credit(
    "서울시 정비사업 추진현황",
    "Seoul renewal project progress",
    CITY,
    CITY_PORTAL,
  ),
  "gyeonggi-progress": credit(
    "경기도 일반 정비사업 추진현황",
    "Gyeonggi renewal project progress",
    PROVINCE,
    "https://data.gg.go.kr",
  ),
  "seoul-plans": credit(
    "서울시 정비사업·신속통합기획 현황",
    "Seoul renewal and Rapid Integrated plans",
    CITY,
    "https://urban.seoul.go.kr",
  ),
  "moa-towns": credit(
    "서울시 모아타운 추진현황",
    "Seoul Moa Town sites",
    CITY,
    "https://news.seoul.go.kr",
  ),
  uq120: credit(
    "서울시 도시계획사업 현황 (UQ120)",
    "Seoul planning projects (UQ120)",
    CITY,
    CITY_PORTAL,
  ),
  "seoul-sites": credit(
    "정비사업 정보몽땅 사업장 목록",
    "Seoul renewal site list",
    CITY,
    "https://cleanup.seoul.go.kr",
  ),
  "seoul-site-details": credit(
    "서울시 재개발·재건축 정비사업 현황",
    "Seoul renewal site details",
    CITY,
    CITY_PORTAL,
  ),
  "national-projects": credit(
    "전국 도시정비사업 통합 데이터",
    "National renewal project list",
    MINISTRY,
    "https://www.data.go.kr",
  ),
  "seoul-notices": credit(
    "서울시 정비구역 고시 현황",
    "Seoul renewal zone notices",
    CITY,
    CITY_PORTAL,
  ),
  "upis-records": credit(
    "서울시 정비사업 결정 조서",
    "Seoul renewal designation records",
    CITY,
    CITY_PORTAL,
  ),
  uq181: credit(
    "서울시 의제처리구역 (UQ181)",
    "Seoul legal zone outlines (UQ181)",
    CITY,
    CITY_PORTAL,
  ),
  ud602: credit(
    "정비구역 도형 (UD602)",
    "Renewal zone outlines (UD602)",
    MINISTRY,
    "https://www.vworld.kr",
  ),
  "land-permits": credit(
    "서울시 토지거래허가 내역",
    "Seoul land transaction permits",
    CITY,
    "https://land.seoul.go.kr",
  ),
};

export type SourceId = keyof typeof SOURCES;

const BY_TRUST = Object.keys(SOURCES);

export function creditOf(id: SourceId): SourceCredit {
  return { id, ...SOURCES[id] };
}

export function byTrust(
  a: { source: SourceId },
  b: { source: SourceId },
): number {
  return BY_TRUST.indexOf(a.source) - BY_TRUST.indexOf(b.source);
}

/** The others only add to a project: they are stale, or too bare to tell a new project from a known one. */
export function listsProjects(id: SourceId): boolean {
  return (
    id !== "zone-facts" && id !== "seoul-notices" && id !== "national-projects"
  );
}

/** The site details are a discontinued export of the site list, so a newer list replaces them. */
export function seriesOf(id: SourceId): SourceId {
  return id === "seoul-site-details" ? "seoul-sites" : id;
}
