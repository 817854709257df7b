import type { ShapeDataset } from "../../reading/dataset.js";
import { BUILDING_OUTLINES } from "../sources.js";
import {
  isBuildingLayout,
  shapeRecordReader,
} from "../titles/vworld-record.js";

const FIELDS = {
  pnu: "A2",
  use_code: "A8",
  use_name: "A9",
  structure_code: "A10",
  structure: "A11",
  footprint_m2: "A12",
  approval_date: "A13",
  floor_area_m2: "A14",
  site_area_m2: "A15",
  height_m: "A16",
  coverage_pct: "A17",
  floor_area_ratio_pct: "A18",
  record_key: "A19",
  has_violation: "A20",
  edition: "A22",
  name: "A24",
  block: "A25",
  floors_above: "A26",
  floors_below: "A27",
};

export const outlineShapes: ShapeDataset = {
  format: "shapes",
  title: "AL_D010 building outlines",
  source: BUILDING_OUTLINES,
  open: (head, file) =>
    isBuildingLayout(head, 28)
      ? shapeRecordReader("outlines", file, FIELDS)
      : null,
};
