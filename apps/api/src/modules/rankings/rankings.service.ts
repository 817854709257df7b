import { Injectable } from "@nestjs/common";
import { popularityPeriod, pricePeriod, ZONE_FIGURES } from "@piljido/domain";
import type {
  IsoDate,
  Period,
  RankingDto,
  RankingQuery,
  RankingTab,
} from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import { RankingsRepository } from "./rankings.repository.js";

const SAMPLES: Record<
  RankingTab,
  { minimumSales: number; period: (end: IsoDate) => Period } | null
> = {
  popularity: { minimumSales: 1, period: popularityPeriod },
  price: { minimumSales: ZONE_FIGURES.minPriceSales, period: pricePeriod },
  investment: {
    minimumSales: ZONE_FIGURES.minInvestmentSales,
    period: pricePeriod,
  },
  reconstruction: null,
};

@Injectable()
export class RankingsService {
  constructor(
    private readonly database: Database,
    private readonly rankings: RankingsRepository,
  ) {}

  rank(tab: RankingTab, query: RankingQuery): Promise<RankingDto> {
    return this.database.snapshot(async (reader) => {
      const groups =
        tab === "price" ? await this.rankings.priceGroups(reader, query) : [];
      const chosen = groups.find(
        ({ propertyType, basis }) =>
          propertyType === (query.propertyType ?? propertyType) &&
          basis === (query.basis ?? basis),
      );
      const withinGroup = {
        propertyType: chosen?.propertyType,
        basis: chosen?.basis,
      };
      const sample = SAMPLES[tab];
      const end = sample && (await this.rankings.windowEnd(reader));
      return {
        ...(await this.rankings.page(reader, tab, {
          ...query,
          ...(tab === "price" && withinGroup),
        })),
        period: end ? sample.period(end) : null,
        minimumSales: sample?.minimumSales ?? null,
        group: chosen
          ? { propertyType: chosen.propertyType, basis: chosen.basis }
          : null,
        groups,
      };
    });
  }
}
