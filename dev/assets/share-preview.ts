import { Resvg } from "@resvg/resvg-js";
import { writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { mark, NAVY } from "./brand";
import { svg } from "./svg";

const FONT = createRequire(import.meta.url).resolve(
  "pretendard/dist/public/static/Pretendard-Bold.otf",
);

/** Messengers crop it to between 1:1 and 2:1, so everything stays in the middle square. */
export function writeSharePreview(): void {
  const drawing = svg(
    1200,
    630,
    `<rect width="1200" height="630" fill="${NAVY}"/>
    <g transform="translate(485 100) scale(0.225)">${mark(0.98)}</g>
    <g font-family="Pretendard" text-anchor="middle">
      <text x="600" y="460" font-size="96" fill="#fff">필지도</text>
      <text x="600" y="530" font-size="38" fill="#bfdbfe">필지별 실거래가 · 정비구역 지도</text>
    </g>`,
  );
  const image = new Resvg(drawing, {
    font: { loadSystemFonts: false, fontFiles: [FONT] },
  });
  writeFileSync(
    new URL("../../apps/api/assets/preview.png", import.meta.url),
    image.render().asPng(),
  );
}
