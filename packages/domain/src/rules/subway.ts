export interface SubwayLine {
  english: string;
  color: string;
}

/** Lines by the names riders use, in the colours of the operators' maps (2026). */
const LINES = new Map<string, SubwayLine>(
  Object.entries({
    "1호선": { english: "Line 1", color: "#0052a4" },
    "2호선": { english: "Line 2", color: "#00a84d" },
    "3호선": { english: "Line 3", color: "#ef7c1c" },
    "4호선": { english: "Line 4", color: "#00a5de" },
    "5호선": { english: "Line 5", color: "#996cac" },
    "6호선": { english: "Line 6", color: "#cd7c2f" },
    "7호선": { english: "Line 7", color: "#747f00" },
    "8호선": { english: "Line 8", color: "#e6186c" },
    "9호선": { english: "Line 9", color: "#bdb092" },
    신분당선: { english: "Shinbundang", color: "#d4003b" },
    수인분당선: { english: "Suin–Bundang", color: "#f5a200" },
    경의중앙선: { english: "Gyeongui–Jungang", color: "#77c4a3" },
    경춘선: { english: "Gyeongchun", color: "#0c8e72" },
    경강선: { english: "Gyeonggang", color: "#003da5" },
    서해선: { english: "Seohae", color: "#81a914" },
    공항철도: { english: "AREX", color: "#0090d2" },
    우이신설선: { english: "Ui–Sinseol", color: "#b0ce18" },
    신림선: { english: "Sillim", color: "#6789ca" },
    김포골드라인: { english: "Gimpo Goldline", color: "#a17800" },
    에버라인: { english: "EverLine", color: "#56ad2d" },
    의정부경전철: { english: "U Line", color: "#fda600" },
    인천1호선: { english: "Incheon 1", color: "#7ca8d5" },
    인천2호선: { english: "Incheon 2", color: "#ed8b00" },
    "GTX-A": { english: "GTX-A", color: "#9a6292" },
    부산1호선: { english: "Busan 1", color: "#f06a00" },
    부산2호선: { english: "Busan 2", color: "#81bf48" },
    부산3호선: { english: "Busan 3", color: "#bb8c00" },
    부산4호선: { english: "Busan 4", color: "#217dcb" },
    부산김해경전철: { english: "Busan–Gimhae", color: "#8652a1" },
    동해선: { english: "Donghae", color: "#003da5" },
    대구1호선: { english: "Daegu 1", color: "#d93f5c" },
    대구2호선: { english: "Daegu 2", color: "#00aa80" },
    대구3호선: { english: "Daegu 3", color: "#ffb100" },
    대전1호선: { english: "Daejeon 1", color: "#007448" },
    광주1호선: { english: "Gwangju 1", color: "#009088" },
  }),
);

const OTHER_LINE_COLOR = "#64748b";

export function subwayLine(name: string): SubwayLine {
  return LINES.get(name) ?? { english: name, color: OTHER_LINE_COLOR };
}

/** 4 km/h, along streets a quarter longer than the straight line. */
export function walkingMinutes(straightMeters: number): number {
  return Math.max(1, Math.round((straightMeters * 1.25) / (4000 / 60)));
}
