import { DEAL_TYPES, LIMITS, PROPERTY_TYPES } from "@piljido/domain";
import type {
  Bbox,
  DealFilter,
  DealType,
  PageQuery,
  PropertyType,
} from "@piljido/domain";
import { DEFAULT_PAGE_SIZE } from "../paging.js";
import { ParsedParam } from "./param.js";
import {
  BboxParam,
  IntParam,
  ListParam,
  PnuParam,
  TextParam,
  YearParam,
} from "./params.js";

export class PnuPathDto {
  @PnuParam({ required: true })
  readonly pnu: string;
}

export class IdPathDto {
  @TextParam({ required: true })
  readonly id: string;
}

export class BboxQueryDto {
  @BboxParam({ required: true })
  readonly bbox: Bbox;
}

export class PageQueryDto implements PageQuery {
  @IntParam({
    min: 1,
    max: LIMITS.pageSize,
    description: `Items on a page; ${DEFAULT_PAGE_SIZE} by default.`,
  })
  readonly limit?: number;

  @ParsedParam(String, {
    type: String,
    description: "The `nextCursor` of the page before.",
  })
  readonly cursor?: string;
}

export class DealFilterDto implements DealFilter {
  @ListParam(PROPERTY_TYPES)
  readonly types?: PropertyType[];

  @ListParam(DEAL_TYPES)
  readonly dealTypes?: DealType[];

  @YearParam({ description: "The first contract year." })
  readonly from?: number;

  @YearParam({ description: "The last contract year." })
  readonly to?: number;
}
