import { createHash } from "node:crypto";
import { FileError } from "../../errors.js";
import { WGS84 } from "../../files/projection.js";
import { readWhole } from "../../files/source-file.js";
import type { DocumentDataset } from "../../reading/dataset.js";
import { parseDate } from "../../values/dates.js";
import { pointValue } from "../../values/geometry.js";
import { textOrNull } from "../../values/text.js";
import { withoutMetadata } from "../jpeg.js";
import { OPERATOR } from "../operator.js";
import { STREET_IMAGES } from "../stages.js";

const textOf = (tag: unknown) =>
  typeof tag === "string" ? textOrNull(tag) : null;

export const streetPhoto: DocumentDataset = {
  format: "jpeg",
  title: "street photo",
  source: {
    id: "street-photos",
    name: { ko: "거리 사진", en: "Street photos" },
    publisher: OPERATOR,
    url: null,
  },
  open: (_head, file) => async (out) => {
    const { default: exifr } = await import("exifr");
    const bytes = await readWhole(file, "photo");
    const tags = ((await exifr.parse(bytes, {
      reviveValues: false,
      translateValues: false,
    })) ?? {}) as Record<string, unknown>;
    const { longitude, latitude } = tags;
    if (typeof longitude !== "number" || typeof latitude !== "number")
      throw new FileError("the photo has no GPS position");
    const takenOn = parseDate(
      textOf(tags.DateTimeOriginal)?.replaceAll(":", "-"),
    );
    const jpeg = withoutMetadata(bytes, Number(tags.Orientation));
    out.row(1, () => {
      out.put(STREET_IMAGES, {
        id: createHash("sha256").update(bytes).digest("hex").slice(0, 32),
        point: pointValue(longitude, latitude, WGS84),
        taken_on: takenOn,
        credit: textOf(tags.Copyright) ?? textOf(tags.Artist),
        jpeg,
      });
      out.dated(takenOn);
    });
  },
};
