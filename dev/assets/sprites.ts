import { PROJECT_TYPES, THEMES, type Theme } from "@piljido/domain";
import {
  PALETTES,
  SCHEMES,
  THEME_COLORS,
  type Palette,
} from "@piljido/mobile/src/map/palette";
import {
  BUBBLE,
  BUBBLE_TONES,
  SPRITE_SCALE,
  type BubbleTone,
} from "@piljido/mobile/src/map/spriteFrames";
import { ZONE_COLORS } from "@piljido/mobile/src/theme/zoneColors";
import {
  BedDouble,
  Cross,
  GraduationCap,
  HardHat,
  MicVocal,
  Scale,
  Store,
  TrainFront,
  Utensils,
} from "lucide-static";
import { svg, writeAsset, writePng } from "./svg";

type Sprite = [name: string, drawing: string];

const THEME_ICONS: Record<Theme, string> = {
  medical: Cross,
  academy: GraduationCap,
  professional: Scale,
  food: Utensils,
  lodging: BedDouble,
  smallUnderConstruction: HardHat,
  entertainment: MicVocal,
  rent: Store,
};

const { margin, width, height, radius, tailWidth, tailHeight } = BUBBLE;

function floating(
  shapeWidth: number,
  shapeHeight: number,
  shape: string,
  detail = "",
): string {
  return svg(
    shapeWidth + 2 * margin,
    shapeHeight + 2 * margin,
    `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
       <feDropShadow dx="0" dy="0.7" stdDeviation="0.9" flood-color="#0b1220" flood-opacity="0.3"/>
     </filter>
     <g transform="translate(${margin} ${margin})"><g filter="url(#shadow)">${shape}</g>${detail}</g>`,
  );
}

function balloon(
  fill: string,
  edge: string,
  edgeWidth: number,
  detail = "",
): string {
  const corner = (x: number, y: number) =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  const outline = `M${radius} 0H${width - radius}${corner(1, 1)}V${height - radius}${corner(-1, 1)}
    H${(width + tailWidth) / 2}l${-tailWidth / 2} ${tailHeight}l${-tailWidth / 2} ${-tailHeight}
    H${radius}${corner(-1, -1)}V${radius}${corner(1, -1)}Z`;
  return floating(
    width,
    height + tailHeight,
    `<path d="${outline}" fill="${fill}" stroke="${edge}" stroke-width="${edgeWidth}" stroke-linejoin="round"/>`,
    detail,
  );
}

function bubble(tone: BubbleTone, palette: Palette): string {
  if (tone !== "struck") return balloon(palette[tone], palette.halo, 1);
  return balloon(
    palette.muted,
    palette.halo,
    1,
    `<path d="M${radius} ${height / 2}H${width - radius}" stroke="${palette.onBubble}"/>`,
  );
}

function badge(color: string, palette: Palette): string {
  return balloon(palette.card, color, 1.5);
}

function whiteIcon(icon: string, size: number, offset: number): string {
  return `<g color="#fff" transform="translate(${offset} ${offset}) scale(${size / 24})">${icon}</g>`;
}

function themePin(theme: Theme): string {
  return floating(
    24,
    24,
    `<circle cx="12" cy="12" r="11.5" fill="${THEME_COLORS[theme]}" stroke="#fff" stroke-width="1.5"/>`,
    whiteIcon(THEME_ICONS[theme], 14, 5),
  );
}

const STRETCHED = SCHEMES.flatMap((scheme) => [
  ...BUBBLE_TONES.map((tone): Sprite => [
    `bubble-${scheme}-${tone}`,
    bubble(tone, PALETTES[scheme]),
  ]),
  ...PROJECT_TYPES.map((type): Sprite => [
    `bubble-${scheme}-${type}`,
    badge(ZONE_COLORS[scheme][type], PALETTES[scheme]),
  ]),
]);

const FIXED: Sprite[] = [
  ...THEMES.map((theme): Sprite => [`theme-${theme}`, themePin(theme)]),
  ["station", svg(20, 20, whiteIcon(TrainFront, 13, 3.5))],
  [
    "hatch",
    svg(
      8,
      8,
      `<path d="M-1 1l2-2M0 8l8-8M7 9l2-2" stroke="#7c8aa0" stroke-opacity="0.45" stroke-width="0.8"/>`,
    ),
  ],
];

/** Bundlers find an image only through an import that spells out its name. */
function indexSource(): string {
  const variable = (name: string) =>
    name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const entries = (sprites: Sprite[]) =>
    sprites.map(([name]) => `"${name}": ${variable(name)},`).join("\n");
  return [
    "// Written by `npm run assets -w dev`.",
    ...[...STRETCHED, ...FIXED].map(
      ([name]) => `import ${variable(name)} from "./${name}.png";`,
    ),
    `\nexport const STRETCHED_SPRITES = {\n${entries(STRETCHED)}\n};`,
    `\nexport const FIXED_SPRITES = {\n${entries(FIXED)}\n};`,
  ].join("\n");
}

export function writeSprites(): void {
  for (const [name, drawing] of [...STRETCHED, ...FIXED])
    writePng(`map/${name}`, drawing, SPRITE_SCALE);
  writeAsset("map/index.ts", indexSource());
}
