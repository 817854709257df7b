import { Injectable } from "@nestjs/common";
import {
  lotLabelOf,
  pricePerPyeong,
  type ComparablesDto,
  type ComparablesQuery,
} from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import { toDealDto } from "../deals/deal-row.js";
import { parcelNotFound } from "../parcels/parcel-not-found.js";
import { ComparablesRepository } from "./comparables.repository.js";
import { periodEnding, quartiles, RULE, WIDER_RADIUS_M } from "./rule.js";
import { subjectOf } from "./subject.js";

@Injectable()
export class ComparablesService {
  constructor(
    private readonly database: Database,
    private readonly comparables: ComparablesRepository,
  ) {}

  find(pnu: string, query: ComparablesQuery): Promise<ComparablesDto> {
    return this.database.snapshot(async (reader) => {
      const lot = await this.comparables.lot(reader, pnu, query.type);
      if (!lot) throw parcelNotFound(pnu);
      const subject = subjectOf(lot, query);
      if (!subject || !lot.newestContractDate)
        return {
          subject,
          rule: { ...RULE, period: null },
          sales: [],
          range: null,
        };

      const period = periodEnding(lot.newestContractDate, subject);
      const salesWithin = (radiusM: number) =>
        this.comparables.sales(reader, lot.pnu, subject, period, radiusM);
      const near = await salesWithin(RULE.radiusM);
      const widens =
        subject.basis === "landArea" && near.length < RULE.minimumSales;
      const radiusM = widens ? WIDER_RADIUS_M : RULE.radiusM;
      const rows = widens ? await salesWithin(radiusM) : near;
      const sales = rows.map(({ deal, pnu, areaM2, ...place }) => ({
        ...place,
        deal: toDealDto(deal),
        lotLabel: lotLabelOf(deal.dongName, pnu),
        sizeDifferencePct: Math.round((areaM2 / subject.areaM2 - 1) * 100),
        wonPerPyeong: pricePerPyeong(deal.priceWon, areaM2),
      }));
      return {
        subject,
        rule: { ...RULE, radiusM, period },
        sales,
        range: quartiles(sales.map((sale) => sale.wonPerPyeong)),
      };
    });
  }
}
