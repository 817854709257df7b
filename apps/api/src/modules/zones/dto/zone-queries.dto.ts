import { IntersectionType } from "@nestjs/swagger";
import type { Bbox, ZoneLayerQuery, ZonesQuery } from "@piljido/domain";
import {
  BboxParam,
  PageQueryDto,
  PnuParam,
  TextParam,
  ZoomParam,
} from "../../../common/index.js";
import { ZoneFilterDto } from "./zone-filter.dto.js";

export class ZonePageQueryDto extends IntersectionType(
  ZoneFilterDto,
  PageQueryDto,
) {}

export class ZonesQueryDto extends ZonePageQueryDto implements ZonesQuery {
  @TextParam({
    description: "Words that must each occur in the zone's place or names.",
  })
  readonly q?: string;
}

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
