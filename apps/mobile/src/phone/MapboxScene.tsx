import { Images, Style } from "@rnmapbox/maps";
import { useMemo, type ComponentProps } from "react";
import { withFont } from "../map/mapText";
import type { Scene } from "../map/mapView";
import { spriteImages } from "./spriteImages";

interface Props {
  scene: Scene;
  font: string[];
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
