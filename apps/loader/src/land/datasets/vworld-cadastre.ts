import { lotShapes } from "../lot-datasets.js";
import { CADASTRE } from "../sources.js";

const TRAILING_LOT = / (산 ?)?\d[\d-]*\S?$/;

export const vworldCadastre = lotShapes({
  title: "VWorld cadastral features",
  source: CADASTRE,
  fits: (fields) =>
    "PNU" in fields &&
    "JIBUN" in fields &&
    ("JIGA" in fields || "ADDR" in fields),
  recordOf: (fields) => ({
    pnu: fields.PNU,
    label: fields.JIBUN,
    dongName: fields.ADDR?.replace(TRAILING_LOT, ""),
    year: fields.GOSI_YEAR,
    month: fields.GOSI_MONTH,
    // A price of no known year says nothing, but the outline is still good.
    price: fields.GOSI_YEAR ? fields.JIGA : undefined,
  }),
});
