import { dongCodeTable, shapefile } from "@piljido/file-writers";
import { ringsOf } from "../plan/ground.js";
import { DISTRICT, DONGS, PROVINCE } from "../plan/places.js";
import type { Files } from "./files.js";

export function regionFiles(): Files {
  const regions = [
    { code: PROVINCE.code, fullName: PROVINCE.name },
    { code: DISTRICT.code, fullName: `${PROVINCE.name} ${DISTRICT.name}` },
    ...DONGS,
  ];
  const dongs = DONGS.map(({ code, name, english, shape }) => ({
    fields: { EMD_CD: code.slice(0, 8), EMD_KOR_NM: name, EMD_ENG_NM: english },
    rings: ringsOf(shape),
  }));
  return {
    "법정동코드 전체자료.txt": dongCodeTable(
      regions.map(({ code, fullName }) => ({
        법정동코드: code.padEnd(10, "0"),
        법정동명: fullName,
        폐지여부: "존재",
      })),
    ),
    ...shapefile("TL_SCCO_EMD", dongs, { srid: 5179 }),
  };
}
