import { Resvg } from "@resvg/resvg-js";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

const ASSETS = path.join(import.meta.dirname, "../../apps/mobile/assets");

export function svg(width: number, height: number, body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
}

export function writeAsset(name: string, content: Uint8Array | string): void {
  const file = path.join(ASSETS, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

export function writePng(name: string, drawing: string, scale: number): void {
  const image = new Resvg(drawing, {
    fitTo: { mode: "zoom", value: scale },
    font: { loadSystemFonts: false },
  });
  writeAsset(`${name}.png`, image.render().asPng());
}
