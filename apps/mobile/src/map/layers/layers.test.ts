import {
  createExpression,
  validateStyleMin,
} from "@maplibre/maplibre-gl-style-spec";
import { AGE_BANDS, PROJECT_TYPES, THEMES, USE_CLASSES } from "@piljido/domain";
import fc from "fast-check";
import { sceneLayers, TAP_LAYERS } from ".";
import { FIXED_SPRITES, STRETCHED_SPRITES } from "../../../assets/map";
import { PALETTES, SCHEMES } from "../palette";
import { BUBBLE_TONES } from "../spriteFrames";

const PLAIN = {
  palette: PALETTES.light,
  hasTiles: false,
  colorLayer: null,
  cadastral: false,
  drawing: false,
};

const VARIANTS = Object.values(PALETTES).flatMap((palette) =>
  [null, "landPrice", "age", "use", "slope"].flatMap((colorLayer) =>
    [false, true].map((on) => ({
      palette,
      colorLayer,
      hasTiles: on,
      cadastral: on,
      drawing: on,
    })),
  ),
);

function painter(colorLayer, layer, property, type) {
  const { paint } = sceneLayers({ ...PLAIN, colorLayer }).find(
    ({ id }) => id === `parcels-0-${layer}`,
  );
  const { value } = createExpression(paint[property], { type });
  return (properties) =>
    value.evaluateWithoutErrorHandling({ zoom: 16 }, { properties });
}
const fillOf = (colorLayer) =>
  painter(colorLayer, "fill", "fill-color", "color");
const lightness = ({ r, g, b }) => 0.2126 * r + 0.7152 * g + 0.0722 * b;

test("every variant is a valid style", () => {
  for (const options of VARIANTS) {
    const layers = sceneLayers(options);
    const data = { type: "FeatureCollection", features: [] };
    const sources = Object.fromEntries(
      layers.map(({ source }) => [source, { type: "geojson", data }]),
    );
    expect(validateStyleMin({ version: 8, sources, layers })).toEqual([]);
  }
});

test("variants differ only in property values, which is all that the adapters update", () => {
  const outline = (options) =>
    sceneLayers(options).map(({ layout, paint, ...rest }) => ({
      ...rest,
      keys: Object.keys({ ...layout, ...paint }),
    }));
  for (const options of VARIANTS)
    expect(outline(options)).toEqual(outline(PLAIN));
});

test("text shares no source with shapes", () => {
  const layers = sceneLayers(PLAIN);
  const textSources = layers
    .filter(({ type }) => type === "symbol")
    .map(({ source }) => source);
  expect(
    layers.filter(
      ({ type, source }) => type !== "symbol" && textSources.includes(source),
    ),
  ).toEqual([]);
});

test("the layers that taps ask and the images that layers name exist", () => {
  expect(sceneLayers(PLAIN).map(({ id }) => id)).toEqual(
    expect.arrayContaining(TAP_LAYERS),
  );
  for (const theme of THEMES)
    expect(FIXED_SPRITES).toHaveProperty(`theme-${theme}`);
  for (const scheme of SCHEMES) {
    for (const tone of BUBBLE_TONES)
      expect(STRETCHED_SPRITES).toHaveProperty(`bubble-${scheme}-${tone}`);
    for (const type of PROJECT_TYPES)
      expect(STRETCHED_SPRITES).toHaveProperty(`bubble-${scheme}-${type}`);
  }
});

test("a price has one colour whatever the lot, and a dearer lot is darker", () => {
  const fill = fillOf("landPrice");
  const price = fc.integer({ min: 1, max: 100_000_000 });
  fc.assert(
    fc.property(price, price, (wonPerM2, more) => {
      expect(fill({ wonPerM2, landCategory: "대" })).toEqual(
        fill({ wonPerM2, landCategory: "임야" }),
      );
      expect(lightness(fill({ wonPerM2: wonPerM2 + more }))).toBeLessThan(
        lightness(fill({ wonPerM2 })),
      );
    }),
    { seed: 1 },
  );
});

test("slopes fall in eight bands of 5°, clamped at 40°", () => {
  const fill = fillOf("slope");
  const color = (slopeDeg) => String(fill({ slopeDeg }));
  expect(new Set([0, 5, 10, 15, 20, 25, 30, 35].map(color)).size).toBe(8);
  expect([4.9, 40, 70].map(color)).toEqual([0, 35, 35].map(color));
});

test.each([
  ["age", "ageBand", AGE_BANDS],
  ["use", "use", USE_CLASSES],
])(
  "each class of the %s layer has its own colour",
  (layer, property, classes) => {
    const fill = fillOf(layer);
    expect(
      new Set(classes.map((value) => String(fill({ [property]: value })))).size,
    ).toBe(classes.length);
  },
);

test.each(["landPrice", "age", "use", "slope"])(
  "the %s layer hatches a lot without data, but no street",
  (layer) => {
    const hatch = painter(layer, "no-data", "fill-opacity", "number");
    expect(hatch({ landCategory: "대" })).toBe(1);
    expect(hatch({})).toBe(1);
    expect(hatch({ landCategory: "도로" })).toBe(0);
    expect(
      hatch({ wonPerM2: 1, ageBand: "under10", use: "house", slopeDeg: 0 }),
    ).toBe(0);
    expect(fillOf(layer)({ landCategory: "대" })).toEqual(
      fillOf(null)({ landCategory: "대" }),
    );
  },
);
