import { PRICE_BASES, PROPERTY_TYPES, RANKING_TABS } from "@piljido/domain";
import type {
  PriceBasis,
  PropertyType,
  RankingQuery,
  RankingTab,
} from "@piljido/domain";
import { EnumParam, ListParam } from "../../../common/index.js";
import { ZonePageQueryDto } from "../../zones/dto/zone-queries.dto.js";

export class RankingPathDto {
  @EnumParam(RANKING_TABS, { required: true })
  readonly tab: RankingTab;
}

export class RankingQueryDto extends ZonePageQueryDto implements RankingQuery {
  @ListParam(PROPERTY_TYPES, {
    description:
      "Popularity counts only these; price and investment keep the zones whose figure is for one.",
  })
  readonly types?: PropertyType[];

  @EnumParam(PROPERTY_TYPES, {
    description:
      "With `basis`, the group that the price tab ranks. The largest by default.",
  })
  readonly propertyType?: PropertyType;

  @EnumParam(PRICE_BASES)
  readonly basis?: PriceBasis;
}
