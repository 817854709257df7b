/** Companies by today's name, with their other spellings and former names (company filings, to 2026). */
const SPELLINGS = Object.entries({
  삼성물산: "삼성물산",
  현대건설: "현대건설",
  현대엔지니어링: "현대엔지니어링",
  HDC현대산업개발: "(HDC|에이치디씨)?현대산업개발",
  GS건설: "(GS|지에스|LG|엘지)건[설석]",
  대우건설: "대우건설",
  롯데건설: "롯데건설",
  DL이앤씨: "(DL|디엘)(이앤씨|E&C)|대림산업",
  DL건설: "(DL|디엘|대림)건설|고려개발",
  포스코이앤씨: "포스코(이앤씨|E&C|건설)",
  SK에코플랜트: "(SK|에스케이)(에코플랜트|건설)",
  한화: "한화(건설|(?![가-힣]))",
  KCC건설: "(KCC|케이씨씨)건설",
  코오롱글로벌: "코오롱(글로벌|건설(회사)?)",
  효성중공업: "효성(중공업|(?![가-힣]))",
  BS한양: "(BS|비에스)?한양(?![가-힣])",
  HS화성: "(HS|에이치에스)화성|화성산업",
  금호건설: "금호(건설|산업)",
  두산건설: "두산건설",
  동부건설: "동부건설",
}).map(([company, spelling]) => ({
  company,
  pattern: new RegExp(`^(${spelling})`),
}));

const SEPARATORS = /\(.*?\)|주식회사|건설부문|컨소시엄|[,/·+;]|\s및\s/;
const REMARK = /\d.*(선정|총회|공사|의결)|^선정$/;

/** Names in a consortium are often run together, with a remark after the last. */
function companiesIn(part: string): string[] {
  if (part === "") return [];
  for (const { company, pattern } of SPELLINGS) {
    const spelled = pattern.exec(part)?.[0];
    if (spelled) return [company, ...companiesIn(part.slice(spelled.length))];
  }
  if (!REMARK.test(part)) return [part];
  return /^\D+(건설|산업|개발|토건|공영|기업)/.exec(part)?.slice(0, 1) ?? [];
}

export function foldContractors(text: string): string[] {
  const parts = text.normalize("NFKC").toUpperCase().split(SEPARATORS);
  return [
    ...new Set(parts.flatMap((part) => companiesIn(part.replace(/\s/g, "")))),
  ];
}
