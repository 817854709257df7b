import { quoted, RowError } from "../../errors.js";
import type { ShapeFields } from "../../files/shapes.js";
import { editionInName } from "../../files/edition.js";
import { vworldSource } from "../../land/sources.js";
import type { ShapeDataset } from "../../reading/dataset.js";
import { parseDate } from "../../values/dates.js";
import { outlineValue } from "../../values/geometry.js";
import { required, textOrNull } from "../../values/text.js";
import { BOUNDARIES } from "../stages.js";

/** A district's, a dong's or a 리's. */
const BOUNDARY_CODE = /^(\d{5}|\d{8}|\d{10})$/;

/** Smaller units first, since their files can also name the larger ones. The last is AL_D001. */
const LAYOUTS = [
  { code: "LI_CD", name: "LI_KOR_NM" },
  { code: "RI_CD", name: "RI_NM" },
  { code: "EMD_CD", name: "EMD_KOR_NM" },
  { code: "EMD_CD", name: "EMD_NM" },
  { code: "SIG_CD", name: "SIG_KOR_NM" },
  { code: "A1", name: "A2" },
];

/** Files about other things also say which dong they lie in, but have more columns. */
const MOST_COLUMNS = 8;

function fits(
  fields: ShapeFields,
  { code, name }: (typeof LAYOUTS)[number],
): boolean {
  return (
    Object.keys(fields).length <= MOST_COLUMNS &&
    BOUNDARY_CODE.test(fields[code] ?? "") &&
    /[가-힣]/.test(fields[name] ?? "")
  );
}

export const boundaries: ShapeDataset = {
  format: "shapes",
  title: "dong and district boundaries",
  source: vworldSource(
    "boundaries",
    { ko: "법정구역 경계", en: "Dong and district boundaries" },
    21,
  ),
  open(head, file) {
    const layout = LAYOUTS.find((known) =>
      head.some((fields) => fits(fields, known)),
    );
    if (!layout) return null;
    return ({ fields, geometry, srid }, out) => {
      const code = fields[layout.code] ?? "";
      if (!BOUNDARY_CODE.test(code))
        throw new RowError(`${quoted(code)} is no dong or district code`);
      const edition = parseDate(fields.A3) ?? editionInName(file.name);
      out.put(BOUNDARIES, {
        dong_code: code.padEnd(10, "0"),
        name: required(textOrNull(fields[layout.name]), "the name"),
        edition,
        geom: outlineValue(geometry, srid),
      });
      out.dated(edition);
    };
  },
};
