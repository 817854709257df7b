import {
  BadRequestException,
  Injectable,
  NotFoundException,
} from "@nestjs/common";
import type {
  JeonseRatioDto,
  JeonseRatioQuery,
  ParcelUnitsDto,
  UnitDto,
} from "@piljido/domain";
import { toDealDto } from "../deals/deal-row.js";
import { jeonseRatioOf, RATIO_RULE } from "./jeonse-ratio.js";
import { unitSizes } from "./unit-sizes.js";
import { UnitsRepository } from "./units.repository.js";

function found<Row>(row: Row | undefined, kind: "parcel" | "unit"): Row {
  if (!row) throw new NotFoundException(`There is no such ${kind}`);
  return row;
}

@Injectable()
export class UnitsService {
  constructor(private readonly units: UnitsRepository) {}

  async sizes(pnu: string): Promise<ParcelUnitsDto> {
    const { traded, registered, typeByBuilding, ...lot } = found(
      await this.units.areas(pnu),
      "parcel",
    );
    return { ...lot, sizes: unitSizes(traded, registered, typeByBuilding) };
  }

  async jeonseRatio(
    pnu: string,
    query: JeonseRatioQuery,
  ): Promise<JeonseRatioDto> {
    if (query.areaMin > query.areaMax)
      throw new BadRequestException("areaMin must not exceed areaMax");
    const { sales, leases } = found(
      await this.units.ratioDeals(pnu, query),
      "parcel",
    );
    const { minimumDeals, months } = RATIO_RULE;
    return {
      ratio: jeonseRatioOf(sales.map(toDealDto), leases.map(toDealDto)),
      minimumDeals,
      months,
    };
  }

  async unit(id: string): Promise<UnitDto> {
    return found(await this.units.unit(id), "unit");
  }
}
