import { lotNumberOf, type IsoDate } from "@piljido/domain";
import { shapefile } from "@piljido/file-writers";
import { undashed } from "../figures.js";
import { assessor, landValueOf } from "../market/prices.js";
import { heightOf, ringsOf } from "../plan/ground.js";
import type { LotUse } from "../plan/lots.js";
import { DISTRICT } from "../plan/places.js";
import type { Coded } from "../town/building-kinds.js";
import type { Parcel } from "../town/parcels.js";
import type { Town } from "../town/town.js";
import { categoryOf, zoningOf } from "../town/zoning.js";
import { assessedYearOf, editionOf, type Files } from "./files.js";

const NOT_SET: Coded = ["00", "지정되지않음"];
const UNBUILT_USES: Partial<Record<LotUse, Coded>> = {
  strip: ["230", "상업나지"],
  downtown: ["230", "상업나지"],
  factories: ["420", "공업나지"],
  forest: ["720", "자연림"],
  road: ["910", "도로등"],
  stream: ["920", "하천등"],
  park: ["930", "공원등"],
};

export const registerOf = ({ use }: Parcel): Coded =>
  use === "forest" ? ["2", "산"] : ["1", "일반"];

function frontageOf({ road }: Parcel): Coded {
  if (!road) return ["12", "맹지"];
  if (road.width >= 25) return ["01", "광대로한면"];
  if (road.width >= 12) return ["04", "중로한면"];
  if (road.width >= 8) return ["06", "소로한면"];
  return road.width >= 4 ? ["08", "세로한면(가)"] : ["10", "세로한면(불)"];
}

function terrainOf({ middle }: Parcel): Coded {
  const height = heightOf(middle);
  if (height > 60) return ["04", "급경사"];
  return height > 38 ? ["03", "완경사"] : ["02", "평지"];
}

function surveyOf(parcel: Parcel): Coded[] {
  if (parcel.use === "road" || parcel.use === "stream")
    return [NOT_SET, NOT_SET, NOT_SET];
  return [
    terrainOf(parcel),
    parcel.shape.length === 4 ? ["04", "사다리형"] : ["05", "부정형"],
    frontageOf(parcel),
  ];
}

/** AL_D194: outlines with the land's characteristics, in columns A0 to A26. */
export function cadastreFiles(town: Town, today: IsoDate): Files {
  const [year, edition] = [assessedYearOf(today), editionOf(today)];
  const assess = assessor(year);
  const builtUses = new Map(
    town.standing.flatMap(({ parcel, attached, kind }) =>
      [parcel, attached].map((lot) => [lot, kind.landUse]),
    ),
  );
  const records = town.parcels.map((parcel, index) => {
    const lot = lotNumberOf(parcel.pnu);
    const [categoryCode, category, letter] = categoryOf(parcel);
    const zoning = zoningOf(parcel);
    const cells = [
      [index + 1, parcel.pnu, parcel.dong.code, parcel.dong.fullName],
      [...registerOf(parcel), lot, `${lot} ${letter}`, year, "01"],
      [categoryCode, category, parcel.areaM2],
      [zoning.code, zoning.name, ...NOT_SET],
      builtUses.get(parcel) ?? UNBUILT_USES[parcel.use] ?? ["150", "주거나지"],
      ...surveyOf(parcel),
      [assess(landValueOf(parcel)), edition],
    ].flat();
    return {
      fields: Object.fromEntries(
        cells.map((cell, column) => [`A${column}`, cell]),
      ),
      rings: ringsOf(parcel.shape),
    };
  });
  return shapefile(`AL_D194_${DISTRICT.code}_${undashed(edition)}`, records);
}
