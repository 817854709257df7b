/** The lists name tracks, but riders know services. From the operators' route maps, 2026. */
const TRACKS_OF_LINE: Record<string, string[]> = {
  "1호선": ["경부선", "경인선", "경원선", "장항선", "고속선"],
  "3호선": ["일산선"],
  "4호선": ["과천선", "안산선", "안산과천선", "진접선"],
  "5호선": ["하남선"],
  "8호선": ["별내선"],
  경의중앙선: ["경의선", "중앙선"],
  수인분당선: ["수인선", "분당선"],
  공항철도: ["공항철도1호선", "인천국제공항선"],
  에버라인: ["에버라인선", "용인경전철"],
  의정부경전철: ["의정부선", "의정부"],
  김포골드라인: ["김포"],
  "GTX-A": ["광역급행철도", "GTXA"],
};

/** Stretches of a track that carry other services than the rest of it. */
const STRETCHES = [
  {
    track: "경원선",
    stations: "이촌 서빙고 한남 옥수 응봉 왕십리",
    lines: ["경의중앙선"],
  },
  {
    track: "경원선",
    stations: "청량리",
    lines: ["경의중앙선", "경춘선", "수인분당선"],
  },
  { track: "경부선", stations: "용산", lines: ["1호선", "경의중앙선"] },
  {
    track: "중앙선",
    stations: "회기",
    lines: ["1호선", "경의중앙선", "경춘선"],
  },
  {
    track: "중앙선",
    stations: "중랑 상봉 망우",
    lines: ["경의중앙선", "경춘선"],
  },
  {
    track: "안산선",
    stations: "한대앞 중앙 고잔 초지 안산 신길온천 능길 정왕 오이도",
    lines: ["4호선", "수인분당선"],
  },
];

const OFFICIAL_WORDING =
  /\(.*\)|서울|수도권|경량|도시철도|지하철|광역철도|[\s·-]/g;

export function ridersLines(trackName: string, station: string): string[] {
  const track =
    trackName.replace(OFFICIAL_WORDING, "").toUpperCase() || trackName;
  const stretch = STRETCHES.find(
    (known) =>
      known.track === track && known.stations.split(" ").includes(station),
  );
  const line = Object.keys(TRACKS_OF_LINE).find((name) =>
    TRACKS_OF_LINE[name]?.includes(track),
  );
  return stretch?.lines ?? [line ?? track];
}
