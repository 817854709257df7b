/** The 28 지목 of 공간정보관리법 제67조. */
const CATEGORIES =
  "전 답 과수원 목장용지 임야 광천지 염전 대 공장용지 학교용지 주차장 주유소용지 창고용지 도로 철도용지 제방 하천 구거 유지 양어장 수도용지 공원 체육용지 유원지 종교용지 사적지 묘지 잡종지".split(
    " ",
  );

/** Maps mark these by their second letter, and the rest by their first. */
const BY_SECOND_LETTER = ["공장용지", "주차장", "하천", "유원지"];

const BY_LETTER = new Map(
  CATEGORIES.map((name) => [
    name.charAt(BY_SECOND_LETTER.includes(name) ? 1 : 0),
    name,
  ]),
);

/** The full 지목 from a lot's label, such as `190-7대` or `산37-13 임`. */
export function categoryInLabel(label: string | undefined): string | null {
  const ending = /\d\s*([가-힣]+)$/.exec(label ?? "")?.[1] ?? "";
  return BY_LETTER.get(ending) ?? (CATEGORIES.includes(ending) ? ending : null);
}
