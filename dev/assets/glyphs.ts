import { GLYPH_RANGES } from "@piljido/mobile/src/map/mapText";
import fontnik from "fontnik";
import { readFileSync } from "node:fs";
import { promisify } from "node:util";
import { writeAsset } from "./svg";

export async function writeGlyphs(): Promise<void> {
  const font = readFileSync(
    new URL(
      import.meta.resolve("pretendard/dist/public/static/Pretendard-Bold.otf"),
    ),
  );
  for (const [start, end] of GLYPH_RANGES) {
    writeAsset(
      `glyphs/Pretendard-Bold-${start}-${end}.pbf`,
      await promisify(fontnik.range)({ font, start, end }),
    );
  }
}
