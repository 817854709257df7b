import type { ShapeFields } from "../../files/shapes.js";
import { textOrNull } from "../../values/text.js";
import type { OutlineFields, ProjectKind } from "../source-rows.js";
import { SEOUL } from "../sources.js";
import { readArea, readNoticeId } from "./cells.js";
import { zoneLayer } from "./zone-dataset.js";

/** The columns that Seoul's two layers share. Most rows give the city's code where a district's belongs. */
export function readSeoulOutline(fields: ShapeFields): OutlineFields {
  const codes = [fields.SIGNGU_SE, fields.NTFC_SN?.slice(0, 5)];
  return {
    ref: textOrNull(fields.PRESENT_SN),
    sido: SEOUL,
    names: fields.DGM_NM ? [fields.DGM_NM] : [],
    districtCode:
      codes.find((code) => /^11(?!000)\d{3}$/.test(code ?? "")) ?? null,
    areaM2: readArea(fields.DGM_AR),
    ...readNoticeId(fields.NTFC_SN),
  };
}

function classOf(fields: ShapeFields): string {
  return (
    [fields.ATRB_SE, fields.SCLAS_CL, fields.MLSFC_CL, fields.LCLAS_CL]
      .find(Boolean)
      ?.toUpperCase() ?? ""
  );
}

/** 모아타운 and 도심복합 have no class of their own, and a 촉진구역 shares one with its umbrella district. */
function kindOf(code: string, name: string): ProjectKind {
  if (/모아타운$|소규모주택정비\s?관리지역/.test(name))
    return { programme: "moaTown" };
  if (code === "UQ5500" && /도심.*복합/.test(name))
    return { method: "urbanPublic" };
  if (/^UQ12[23]/.test(code)) return { method: "redevelopment" };
  if (code === "UQ1240" || code === "UQ1206")
    return { method: "reconstruction" };
  if (code === "UQ1812" || name.includes("가로주택"))
    return { method: "streetHousing" };
  const isProject = code.startsWith("UQ51")
    ? name.includes("구역") && !name.includes("존치")
    : /^UQ12[05]0/.test(code);
  return isProject ? {} : { isOutOfScope: true };
}

export const uq181 = zoneLayer("uq181", {
  matches: (fields) =>
    "DGM_NM" in fields &&
    (/UQ\d{3}/.test(fields.PRESENT_SN ?? "")
      ? (fields.PRESENT_SN ?? "").includes("UQ181")
      : /^UQ(12|18|51|55)\d\d$/.test(classOf(fields))),
  read(fields) {
    const name = fields.DGM_NM ?? "";
    const kind = kindOf(classOf(fields), name);
    const outline = { ...readSeoulOutline(fields), ...kind };
    return {
      dated: outline.noticedOn,
      outline,
      // No table lists 도심복합 projects. The scheme dates from 2021, so a legal outline is a live designation.
      ...(kind.method === "urbanPublic" && {
        project: { sido: SEOUL, name, ...kind, stage: "designated" },
      }),
    };
  },
});
