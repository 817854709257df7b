import { LAND_CATEGORIES } from "@piljido/domain";

/** Maps mark these by their second letter, and the rest by their first. */
const BY_SECOND_LETTER = ["공장용지", "주차장", "하천", "유원지"];

const BY_LETTER = new Map(
  LAND_CATEGORIES.map((name) => [
    name.charAt(BY_SECOND_LETTER.includes(name) ? 1 : 0),
    name,
  ]),
);

/** The full 지목 from a lot's label, such as `190-7대` or `산37-13 임`. */
export function categoryInLabel(label: string | undefined): string | null {
  const ending = /\d\s*([가-힣]+)$/.exec(label ?? "")?.[1] ?? "";
  return (
    BY_LETTER.get(ending) ?? (LAND_CATEGORIES.includes(ending) ? ending : null)
  );
}
