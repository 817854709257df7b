import { lotShapes } from "../lot-datasets.js";
import { CADASTRE } from "../sources.js";

export const lsmdCadastre = lotShapes({
  title: "LSMD cadastral map",
  source: CADASTRE,
  fits: (fields) => "PNU" in fields && "JIBUN" in fields,
  recordOf: ({ PNU, JIBUN }) => ({ pnu: PNU, label: JIBUN }),
});
