import {
  FULL_NAME,
  GIVEN,
  LIKELY_NAME,
  MASKED_NAME,
  NOT_LOOK_ALIKE,
  SURNAME,
} from "./person-names.js";

/** The register's column holds 100. Anything much longer is no name. */
const MAX_NAME_LENGTH = 200;

const USE =
  "(?:(?:단독|다가구|다세대|다중|공동|연립|상가|농가|전원)용?\\s?(?:주택)?|주택|제?\\s?[12]종\\s?근[가-힣]*|근린생활(?:시설)?|근생(?:시설)?|(?:업무|숙박|판매)?시설|건축물|건물|가옥|자택|창고|공장|축사|점포|신축(?:공사)?|소유|댁)";
/** The 차 of `2차` and the 동 of `11동` begin no word. */
const WORD_START = "(?<![가-힣]|\\d(?=[차동]))";
const WORD_END = "(?![가-힣])";
const NOT_ADDRESS = "(?![가-힣]+[동리로길가]\\s?산?\\s?\\d+(?![\\d종인명]))";
/** `서초동 햇살아파트`. Hardly any dong begins with one of these surnames. */
const NOT_DONG = `(?![^김박최홍][가-힣]동 (?!${USE}|빌[딩라]|하우스|집|외)[가-힣A-Za-z])`;

const OWNER = new RegExp(
  [
    "(?:건축주|소유자|소유주|대표자)\\s?[:：]?\\s?[^\\s()]+",
    `(?:${MASKED_NAME}|[가-힣A-Za-z]+)\\s?(?:[외外]\\s?\\d+(?:\\s?[인명人]|(?![\\d가-힣]))|등\\s?\\d+\\s?[인명])`,
    `(?:${MASKED_NAME}|${SURNAME}${GIVEN}{0,3})\\s?(?:씨|氏|님)(?:의|네)?(?=${WORD_END}|${USE}|집|빌딩)`,
    `${WORD_START}${MASKED_NAME}`,
    `${WORD_START}${NOT_ADDRESS}${FULL_NAME}[의네]?(?=\\s?${USE})`,
    `${WORD_START}${NOT_ADDRESS}${NOT_DONG}${LIKELY_NAME}(?:의|네|\\s?외)?(?=${WORD_END}|집|빌딩|빌라|하우스)`,
    `${WORD_START}[김박최]${GIVEN}{2}(?=빌|맨션|아파트|타운|타워)`,
    `(?:(?<=[가-힣]{2}[동리])${FULL_NAME}(?=${USE})|(?<=주택|시설)${LIKELY_NAME}${WORD_END})`,
    `${WORD_START}(?:[김박최]${GIVEN}|[김이박최정강조윤장임홍] ${GIVEN} ?${GIVEN})(?=${WORD_END}|${USE})`,
    "[金李朴崔鄭姜趙尹張林韓吳徐申權黃安宋洪]\\p{Script=Han}{2}",
  ].join("|"),
  "gu",
);

/** Downloads cut names short, so the closing bracket may be missing. */
const BRACKETED = /\s?[([{<（【]([^()[\]{}<>（）【】]*)(?:[)\]}>）】]|$)/g;
const LABEL =
  /^(?:[\d\s,.~-]|[A-Za-z가나다라마바사](?![A-Za-z가-힣])|[A-Za-z가나다라마바사비씨디]동|에이동|(?<=\d)(?:동|차|호|단지|번지|블록)|제(?=\d)|산(?=\d)|[본별신]관)+$/;
/** The register's default name is `lot, use (owner)`. */
const ENDS_IN_LOT_OR_USE =
  /(?:[동리가]\s?산?[\d-]+(?:번지)?|시설|(?:^|\s|단독|공동|다가구|다세대|다중)주택)\s?$/;
const ONLY_GENERIC = new RegExp(
  `${USE}|빌[딩라]?|하우스|맨션|아파트|타[운워]|집|\\d+차|\\([\\d-]+\\)|[^\\p{L}\\p{N}]`,
  "gu",
);

const DOUBTFUL = new RegExp(
  [
    `${WORD_START}${NOT_ADDRESS}${NOT_LOOK_ALIKE}(?!${USE})${SURNAME}[가-힣]{1,3}(?<![빌힐홈]|빌딩|빌라|타워|타운|센터|교회|성당|학교|호텔|맨션|하우스|상가|[동호관])(?=$|\\s?(?:${USE}|[(,]))`,
    `${WORD_START}[김박최]${GIVEN}{2}`,
    "\\b(?:kim|lee|choi|jung|kang|yoon|jang|hong)\\b",
  ].join("|"),
  "i",
);

function withoutBrackets(
  text: string,
  isOwner: (inside: string, before: string) => boolean,
): string {
  return text.replace(BRACKETED, (whole, inside: string, at: number) =>
    !LABEL.test(inside) && isOwner(inside, text.slice(0, at)) ? "" : whole,
  );
}

/** A building's or block's name without the people named in it, or null if nothing else names it. */
export function withoutOwnerNames(name: string | null): string | null {
  if (!name || name.length > MAX_NAME_LENGTH) return null;
  const text = name.normalize("NFC").replace(/\s+/g, " ").trim();
  const cleaned = withoutBrackets(
    text,
    (inside, before) =>
      ENDS_IN_LOT_OR_USE.test(before) ||
      inside.search(OWNER) >= 0 ||
      (inside.length > 2 && DOUBTFUL.test(inside)),
  ).replace(OWNER, " ");
  if (cleaned === text) return text || null;
  if (cleaned.replace(ONLY_GENERIC, "") === "") return null;
  // Taking one name out can leave another standing alone.
  return withoutOwnerNames(cleaned.replace(/^[\s,·/-]+|[\s,·/-]+$/g, ""));
}

/** Stricter, for a building with one owner: these are often named after that person, so a doubtful name goes. */
export function soleOwnerBuildingName(name: string | null): string | null {
  const cleaned = withoutOwnerNames(name);
  const plain = cleaned && withoutBrackets(cleaned, () => true).trim();
  if (plain !== cleaned) return soleOwnerBuildingName(plain);
  return plain && !DOUBTFUL.test(plain) ? plain : null;
}
