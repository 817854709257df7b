import { FIXED_SPRITES, STRETCHED_SPRITES } from "@piljido/mobile/assets/map";
import type { Scene, SceneLayer } from "@piljido/mobile/src/map/mapView";
import { withFont } from "@piljido/mobile/src/map/mapText";
import {
  bubbleFrame,
  SPRITE_SCALE,
} from "@piljido/mobile/src/map/spriteFrames";
import { Asset } from "expo-asset";
import type {
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibre,
  StyleSpecification,
} from "maplibre-gl";
import { sendFeatures } from "./sendFeatures";

/** With no `glyphs` in the style, MapLibre draws text from the font that the app has loaded. */
const FONT = ["Pretendard-Bold"];
const SOURCES_OF_A_TAP = ["selection", "selectedPrice"];

export function emptyStyle({ background }: Scene): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {},
    layers: [
      {
        id: "background",
        type: "background",
        paint: { "background-color": background },
      },
    ],
  };
}

/** Fetched at launch, as a phone has them bundled: the map may first open while offline. */
const sprites = Promise.all(
  Object.entries({ ...STRETCHED_SPRITES, ...FIXED_SPRITES }).map(
    async ([name, asset]) => {
      const reply = await fetch(Asset.fromModule(asset).uri);
      return { name, image: await createImageBitmap(await reply.blob()) };
    },
  ),
);

export async function addSprites(map: MapLibre): Promise<void> {
  await map.once("style.load");
  for (const { name, image } of await sprites) {
    map.addImage(name, image, {
      pixelRatio: SPRITE_SCALE,
      ...(name in STRETCHED_SPRITES && bubbleFrame(SPRITE_SCALE)),
    });
  }
}

function restyle(
  map: MapLibre,
  { id, layout = {}, paint = {} }: SceneLayer,
): void {
  for (const [name, value] of Object.entries(layout))
    map.setLayoutProperty(id, name, value);
  for (const [name, value] of Object.entries(paint))
    map.setPaintProperty(id, name, value);
}

/** Even an empty layer costs a pass over the screen. Waking one costs a frame, which a tap cannot spare. */
function isAsleep(scene: Scene, { source }: SceneLayer): boolean {
  return (
    scene.sources[source]?.features.length === 0 &&
    !SOURCES_OF_A_TAP.includes(source)
  );
}

/** Sends the map what differs from the scene that it has. */
export function drawScene(
  map: MapLibre,
  scene: Scene,
  drawn: Scene | null,
): void {
  for (const [id, data] of Object.entries(scene.sources)) {
    const sent = drawn?.sources[id];
    if (!sent)
      map.addSource(id, { type: "geojson", data: { ...data, features: [] } });
    const source = map.getSource<GeoJSONSource>(id);
    if (source && data !== sent)
      sendFeatures(source, data.features, sent?.features ?? []);
  }
  if (scene.background !== drawn?.background)
    map.setPaintProperty("background", "background-color", scene.background);
  for (const layer of scene.layers) {
    const isIdle = isAsleep(scene, layer);
    const visibility = isIdle
      ? "none"
      : (layer.layout?.visibility ?? "visible");
    const shown = { ...layer, layout: { ...layer.layout, visibility } };
    if (!drawn) map.addLayer(withFont(shown, FONT) as LayerSpecification);
    else if (scene.layers !== drawn.layers || isIdle !== isAsleep(drawn, layer))
      restyle(map, shown);
  }
}
