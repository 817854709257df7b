import { Injectable } from "@nestjs/common";
import {
  AGE_BANDS,
  ageBandOf,
  closePolygon,
  koreanDate,
  polygonAreaM2,
} from "@piljido/domain";
import type {
  AgeBand,
  AreaAgesDto,
  Deterioration,
  LngLat,
} from "@piljido/domain";
import { AgesRepository, type AgeCount } from "./ages.repository.js";

function sum(
  counts: AgeCount[],
  field: "count" | "old" | "assumed" = "count",
): number {
  return counts.reduce((total, row) => total + row[field], 0);
}

function bandOf({ underConstruction, years }: AgeCount): AgeBand | null {
  if (underConstruction) return "underConstruction";
  return years === null ? null : ageBandOf(years);
}

function deteriorationOf(counts: AgeCount[]): Deterioration | null {
  const dated = counts.filter(
    ({ years, underConstruction }) => years !== null && !underConstruction,
  );
  const [total, old] = [sum(dated), sum(dated, "old")];
  return total === 0
    ? null
    : { pct: (100 * old) / total, old, total, assumed: sum(dated, "assumed") };
}

@Injectable()
export class AgesService {
  constructor(private readonly ages: AgesRepository) {}

  async inArea(vertices: LngLat[]): Promise<AreaAgesDto> {
    const counts = await this.ages.countByAge(
      closePolygon(vertices),
      koreanDate(new Date()),
    );
    const countIn = (band: AgeBand | null) =>
      sum(counts.filter((row) => bandOf(row) === band));
    const unknown = countIn(null);
    const total = sum(counts) - unknown;
    return {
      areaM2: polygonAreaM2(vertices),
      total,
      unknown,
      bands: AGE_BANDS.map((band) => {
        const count = countIn(band);
        return { band, count, pct: total === 0 ? 0 : (100 * count) / total };
      }),
      deterioration: deteriorationOf(counts),
    };
  }
}
