import { IntersectionType } from "@nestjs/swagger";
import type { Bbox, ZoneLayerQuery, ZonesQuery } from "@piljido/domain";
import {
  BboxParam,
  PageQueryDto,
  PnuParam,
  ZoomParam,
} from "../../../common/index.js";
import { ZoneFilterDto } from "./zone-filter.dto.js";

export class ZonesQueryDto
  extends IntersectionType(ZoneFilterDto, PageQueryDto)
  implements ZonesQuery {}

export class ZoneLayerQueryDto extends ZoneFilterDto implements ZoneLayerQuery {
  @BboxParam({ unlimited: true })
  readonly bbox?: Bbox;

  @ZoomParam()
  readonly zoom?: number;
}

export class EstimatesQueryDto extends PageQueryDto {
  @PnuParam()
  readonly pnu?: string;
}
