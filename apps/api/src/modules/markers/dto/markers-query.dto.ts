import { IntersectionType } from "@nestjs/swagger";
import type { MarkersQuery } from "@piljido/domain";
import {
  BboxQueryDto,
  BooleanParam,
  DealFilterDto,
  ZoomParam,
} from "../../../common/index.js";

export class MarkersQueryDto
  extends IntersectionType(BboxQueryDto, DealFilterDto)
  implements MarkersQuery
{
  @ZoomParam({ required: true })
  readonly zoom: number;

  @BooleanParam({ description: "Only parcels inside a live renewal zone." })
  readonly zoneOnly?: boolean;
}
