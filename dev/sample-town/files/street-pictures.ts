import { createRequire } from "node:module";
import type { IsoDate } from "@piljido/domain";
import { geotaggedJpeg } from "@piljido/file-writers";
import { Resvg } from "@resvg/resvg-js";
import { cycle, least, times } from "../lists.js";
import { lngLatOf } from "../plan/ground.js";
import { between, sidesOf } from "../plan/shapes.js";
import { streetAddressOf, type Parcel } from "../town/parcels.js";
import type { Site } from "../town/sites.js";
import { siteOn, type Town } from "../town/town.js";
import { editionOf, type Files } from "./files.js";

const [WIDTH, HEIGHT, GROUND, FLOOR] = [800, 520, 420, 48];
const WALLS = ["#c9795b", "#e4d9c5", "#9fb2c4", "#d6b98c", "#b8c4b0"];
const FONT = createRequire(import.meta.url).resolve(
  "pretendard/dist/public/static/Pretendard-Bold.otf",
);

const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

const label = (x: number, y: number, text: string) =>
  `<text x="${x}" y="${y}" font-family="Pretendard" font-size="20" text-anchor="middle" fill="#fff">${text}</text>`;

const tree = (x: number) =>
  `${box(x - 4, GROUND - 50, 8, 66, "#7a5c43")}<circle cx="${x}" cy="${GROUND - 76}" r="38" fill="#6fa66b"/>`;

function facade(x: number, bays: number, floors: number, wall: string): string {
  const top = GROUND - floors * FLOOR - 24;
  const windows = times(bays * (floors - 1), (index) =>
    box(
      x + 16 + (index % bays) * 56,
      top + 14 + Math.floor(index / bays) * FLOOR,
      40,
      28,
      "#eaf4fb",
    ),
  );
  return [
    box(x, top, bays * 56 + 16, GROUND - top, wall),
    box(x - 4, top - 8, bays * 56 + 24, 8, "#5b6b82"),
    box(x + 16, GROUND - 38, bays * 56 - 16, 38, "#51677f"),
    ...windows,
  ].join("");
}

function streetScene(site: Site, serial: number): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">`,
    box(0, 0, WIDTH, GROUND, "#d9ecfa"),
    facade(-10, 4, 3 + (serial % 3), cycle(WALLS, serial + 1)),
    facade(570, 4, 5 - (serial % 4), cycle(WALLS, serial + 2)),
    facade(252, 5, cycle(site.buildings, 0).floors, cycle(WALLS, serial)),
    box(268, GROUND - 70, 264, 30, "#1e3a8a"),
    label(400, GROUND - 48, streetAddressOf(site.parcel) ?? ""),
    box(0, GROUND, WIDTH, 24, "#d5d2cb"),
    box(0, GROUND + 24, WIDTH, HEIGHT, "#5d6673"),
    ...[130, 680].map(tree),
    label(400, HEIGHT - 30, "예시 그림 · Sample illustration"),
    "</svg>",
  ].join("");
}

function kerbOf({ shape, road }: Parcel) {
  const front = least(sidesOf(shape), (side) => (side.road === road ? 0 : 1));
  return lngLatOf(between(front.through, front.end, 0.5));
}

export function streetPictureFiles(town: Town, today: IsoDate): Files {
  const { shopBuilding, newDeal, ageTrio } = town.roles;
  return Object.fromEntries(
    [shopBuilding, newDeal, ...ageTrio].map((parcel, serial) => {
      const drawing = new Resvg(streetScene(siteOn(town, parcel), serial), {
        font: { loadSystemFonts: false, fontFiles: [FONT] },
      });
      const image = {
        data: drawing.render().pixels,
        width: WIDTH,
        height: HEIGHT,
      };
      return [
        `street_${parcel.pnu}.jpg`,
        geotaggedJpeg(image, kerbOf(parcel), editionOf(today)),
      ];
    }),
  );
}
