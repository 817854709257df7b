const GENERIC_WORDS =
  /조합설립|추진위원회|추진위|준비위원회|주민대표회의|사업시행자|소규모주택정비|관리지역|모아타운|도심공공주택|복합(지구|사업)|재정비촉진|(주택|도시)정비형|도시환경|(공공)?(주택)?재(개발|건축)|가로주택|특별계획|뉴타운|아파트|정비|사업|조합|번지|일대|(?<=.)일원/g;
/** Outline names are cut off at a fixed length, often inside a generic word. */
const CUT_OFF_WORD =
  /(주택재[개건]?|도시환?|재[개건]|정비사|(?<=도시환경|재개발|재건축)정)$/;

/** What is left of a name once spelling and generic words are gone; empty if nothing is. */
export function nameKey(name: string, district = ""): string {
  return name
    .normalize("NFKC")
    .toUpperCase()
    .replace(/\((제?[\d,]+(지구|주구))\)/, "$1")
    .replace(/(\d)~(\d)/, (_, first: string, last: string) =>
      [..."123456789"]
        .filter((digit) => digit >= first && digit <= last)
        .join(),
    )
    .replace(/^\d+\.\s|^가칭\)|\(.*?(\)|$)|^서울(특별시|시)?\s|舊/g, "")
    .replace(/\s/g, "")
    .replace(district, "")
    .replace(/(?<=[가-힣])[\d·.,]+(?=동\d)/, (part) =>
      namesALot(name) ? "" : part,
    )
    .replace(/(?<!\d)(\d+)재정비촉진(지구)?(?=\1-\d)/, "")
    .replace(CUT_OFF_WORD, "")
    .replace(GENERIC_WORDS, "")
    .replace(/(?<!홍)제(?=\d)/g, "")
    .replace(/(?<=\d)(구역|지구|의)(?=\d)/g, "-")
    .replace(/구역|지구|지역/g, "")
    .replace(/[·.ㆍ]/g, ",")
    .replace(/(?<!\d)(-0*|0+)(?=\d)/g, "");
}

function numbersIn(key: string): string {
  return key.match(/\d+/g)?.join() ?? "";
}

function wordsIn(key: string): string {
  return key.replace(/(?<=\d)(차|단지)|[^가-힣A-Z]/g, "");
}

/** 가람19차,25차 is made of 가람19차 and 가람25차, and 가람5-10,11 of 가람5-10 and 가람5-11. */
export function isListedIn(part: string, whole: string): boolean {
  const [, place, list] =
    /^(.*?)(\d+(?:[차,]+\d+)+)(차|단지)?$/.exec(whole) ?? [];
  const bare = part.replace(/(?<=\d)(차|단지)$/, "");
  return !!list?.match(/\d+/g)?.some((number) => `${place}${number}` === bare);
}

/** 장위8 and 장위9: neighbours, whatever else they share. */
export function areSiblings(a: string, b: string): boolean {
  return (
    wordsIn(a) === wordsIn(b) &&
    numbersIn(a.replaceAll(",", "")) !== numbersIn(b.replaceAll(",", "")) &&
    /\d/.test(a) &&
    /\d/.test(b)
  );
}

/** 양동 and 양동4 are the districts around 양동4-2. */
export function isUmbrellaOf(whole: string, part: string): boolean {
  return (
    whole !== "" &&
    part.startsWith(whole) &&
    (/\d$/.test(whole) ? /^-\d/ : /^\d/).test(part.slice(whole.length))
  );
}

/** 한양2차 and 송파한양2차: one name holds the other, and their numbers agree. */
export function areAlike(a: string, b: string): boolean {
  const [shorter = "", longer = ""] = [a, b]
    .map((key) => wordsIn(key).replaceAll("동", ""))
    .sort((x, y) => x.length - y.length);
  return (
    shorter.length >= 2 &&
    numbersIn(a) === numbersIn(b) &&
    longer.includes(shorter)
  );
}

/** 목동3 is a zone's number, and 목동 3 or 목동3번지 a lot. */
export function namesALot(name: string): boolean {
  return /\d\s?(번지|일대|일원)|[동가] \d+(-\d+)?$/.test(name);
}

/** A site list names the association. Users know the zone. */
export function displayName(name: string): string {
  const shortened = name
    .replace(/^\d+\.\s|^\(?(가칭|임시)\)\s?|^서울\s/g, "")
    .replace(
      /\s?((주택|도시)\s?정비형|도시환경\s?정비|(공공)?(주택)?\s?재(개발|건축)|조합설립|추진위|조합$).*/,
      "",
    )
    .replace(/아파트지구\s?특별계획구역\s?(\d+)/, "$1구역")
    .replace(/가로주택\s?정비.*/, "가로주택")
    .replace(/\s?\([^)]*$/, "")
    .replace(/\s+/g, " ")
    .trim();
  return nameKey(shortened) ? shortened : name;
}
