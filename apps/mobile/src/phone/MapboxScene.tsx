import { Images, Style } from "@rnmapbox/maps";
import { useMemo, type ComponentProps } from "react";
import { Platform } from "react-native";
import { FIXED_SPRITES, STRETCHED_SPRITES } from "../../assets/map";
import { withFont } from "../map/mapText";
import type { Scene } from "../map/mapView";
import { bubbleFrame, SPRITE_SCALE } from "../map/spriteFrames";

interface Props {
  scene: Scene;
  font: string[];
}

function spriteImages() {
  // iOS takes stretch areas in points, Android in image pixels.
  const frame = bubbleFrame(Platform.OS === "ios" ? 1 : SPRITE_SCALE);
  return Object.fromEntries(
    Object.entries({ ...STRETCHED_SPRITES, ...FIXED_SPRITES }).map(
      ([name, image]) => [
        name,
        { image, scale: SPRITE_SCALE, ...(name in STRETCHED_SPRITES && frame) },
      ],
    ),
  );
}

export function MapboxScene({ scene, font }: Props) {
  const images = useMemo(() => spriteImages(), []);
  const layers = useMemo(
    () => scene.layers.map((layer) => withFont(layer, font)),
    [scene.layers, font],
  );
  const sources = Object.fromEntries(
    Object.entries(scene.sources).map(([id, data]) => [
      id,
      { type: "geojson", data },
    ]),
  );
  // The library's type requires keys that only vector sources have.
  const json = { sources, layers } as unknown as ComponentProps<
    typeof Style
  >["json"];
  return (
    <>
      <Images images={images} />
      <Style json={json} />
    </>
  );
}
