import { cycle } from "../lists.js";
import { cut, type Point, type Road, type Shape } from "./shapes.js";

export const PROVINCE = { code: "11", name: "서울특별시" };
export const DISTRICT = { code: "11990", name: "가온구" };

const LIMITS: Point[] = [
  [-1290, -620],
  [-930, -900],
  [620, -950],
  [1220, -800],
  [1310, 250],
  [1130, 860],
  [-300, 960],
  [-1200, 880],
];
export const TOWN_SHAPE: Shape = LIMITS.map((at) => ({ at }));

const BOULEVARD: Road = {
  name: "가온대로",
  width: 34,
  through: [0, -30],
  radians: 0.13,
};
const WEST_AVENUE: Road = {
  name: "별뜰로",
  width: 28,
  through: [-170, 0],
  radians: 1.36,
};
const EAST_AVENUE: Road = {
  name: "새결로",
  width: 26,
  through: [580, 0],
  radians: 1.74,
};
export const AVENUES = [BOULEVARD, WEST_AVENUE, EAST_AVENUE];

export const isAvenue = (road?: Road) =>
  road !== undefined && AVENUES.includes(road);

export interface Dong {
  code: string;
  /** The name without 동, as zones and buildings use it. */
  stem: string;
  name: string;
  fullName: string;
  english: string;
  shape: Shape;
}

function dongShapes(): Shape[] {
  const halves = (shape: Shape, { through, radians }: Road) =>
    cut(shape, { through, radians });
  const { left: north, right: south } = halves(TOWN_SHAPE, BOULEVARD);
  return [north, south].flatMap((side) => {
    const { left: west, right: rest } = halves(side, WEST_AVENUE);
    const { left: middle, right: east } = halves(rest, EAST_AVENUE);
    return [west, middle, east];
  });
}

const DONG_NAMES = Object.entries({
  솔재: "Soljae",
  별뜰: "Byeoltteul",
  해솔: "Haesol",
  달내: "Dallae",
  여울: "Yeoul",
  새결: "Saegyeol",
});

export const DONGS = dongShapes().map((shape, index): Dong => {
  const [stem, english] = cycle(DONG_NAMES, index);
  return {
    code: `${DISTRICT.code}${101 + index}00`,
    stem,
    name: `${stem}동`,
    fullName: `${PROVINCE.name} ${DISTRICT.name} ${stem}동`,
    english: `${english}-dong`,
    shape,
  };
});

/** `pull` is how far a station lifts the land prices around it. */
export const STATIONS: {
  name: string;
  lines: string[];
  at: Point;
  pull: number;
}[] = [
  { name: "가온구청", lines: ["2호선", "5호선"], at: [-181, -54], pull: 1 },
  { name: "새결", lines: ["2호선"], at: [572, 45], pull: 0.65 },
  { name: "달내", lines: ["2호선"], at: [-960, -155], pull: 0.4 },
  { name: "별뜰", lines: ["5호선"], at: [-35, 630], pull: 0.35 },
  { name: "여울나루", lines: ["5호선"], at: [-318, -690], pull: 0.45 },
];

/** Invented stems for the names of streets, buildings and shops. */
export const NAME_STEMS =
  "늘솔 물빛 달빛샘 꽃가람 별숲 새늘 온새미 들메 한들 솔바람 이든 라온 미리내 도담 나린 다온 해밀 윤슬 아람 슬기 구름재 샛별 모람 누리봄 하늬 보늬 잎새 산다라 시내봄 너울".split(
    " ",
  );
