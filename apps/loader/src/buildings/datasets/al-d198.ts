import type { ShapeDataset } from "../../reading/dataset.js";
import { BUILDING_USES } from "../sources.js";
import {
  isBuildingLayout,
  shapeRecordReader,
} from "../titles/vworld-record.js";

const FIELDS = {
  pnu: "A2",
  record_key: "A8",
  is_strata: "A9",
  name: "A13",
  block: "A14",
  is_annex: "A15",
  site_area_m2: "A17",
  footprint_m2: "A18",
  floor_area_m2: "A19",
  floor_area_ratio_pct: "A20",
  coverage_pct: "A21",
  structure_code: "A22",
  structure: "A23",
  use_code: "A24",
  use_name: "A25",
  height_m: "A30",
  floors_above: "A31",
  floors_below: "A32",
  approval_date: "A34",
  edition: "A35",
};

export const useShapes: ShapeDataset = {
  format: "shapes",
  title: "AL_D198 buildings by use",
  source: BUILDING_USES,
  open: (head, file) =>
    isBuildingLayout(head, 35) ? shapeRecordReader("uses", file, FIELDS) : null,
};
