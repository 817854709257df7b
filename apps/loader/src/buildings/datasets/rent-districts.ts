import { editionInName } from "../../files/edition.js";
import type { ShapeDataset } from "../../reading/dataset.js";
import { outlineValue } from "../../values/geometry.js";
import { required, textOrNull } from "../../values/text.js";
import { RENT_SURVEY } from "../sources.js";
import { districtId } from "../themes/district-id.js";
import { RENT_DISTRICTS } from "../themes/stages.js";

export const rentDistricts: ShapeDataset = {
  format: "shapes",
  title: "Commercial rent districts",
  source: RENT_SURVEY,
  open([first = {}], file) {
    if (!("상권명" in first && "시도코드" in first)) return null;
    const edition = editionInName(file.name);
    return ({ fields, geometry, srid }, out) => {
      const name = required(textOrNull(fields.상권명), "the district's name");
      out.put(RENT_DISTRICTS, {
        id: districtId(name),
        name,
        geom: outlineValue(geometry, srid),
        edition,
      });
    };
  },
};
