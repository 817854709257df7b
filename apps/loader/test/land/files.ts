import { dongCodeTable, shapefile } from "@piljido/file-writers";
import { DONG, lot, numberedFields, square } from "../buildings/files.js";

export const DONG_NAME = "서울특별시 가람구 나루동";

/** Each region is `[code, name]`, with 폐지 as a third item if it is abolished. */
export const codeList = (...regions) =>
  dongCodeTable(
    regions.map(([법정동코드, 법정동명, 폐지여부 = "존재"]) => ({
      법정동코드,
      법정동명,
      폐지여부,
    })),
  );

/** Takes outlines by PNU. */
export const lsmd = (month, outlines, options?) =>
  shapefile(
    `LSMD_CONT_LDREG_11990_${month}`,
    Object.entries(outlines).map(([PNU, rings]) => ({
      fields: { PNU, JIBUN: "1 대" },
      rings,
    })),
    options,
  );

export const numberedShapes = (name, last, values) =>
  shapefile(name, [
    { fields: numberedFields(last, values), rings: square(127, 37.5) },
  ]);

/** An AL_D194 file of lot 1. */
export const traitShapes = (year, values) =>
  numberedShapes(`traits${year}`, 26, {
    1: lot(1),
    2: DONG,
    3: DONG_NAME,
    8: year,
    9: "01",
    26: `${year}-05-31`,
    ...values,
  });
