import { Controller, Get, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import { SendsJsonText } from "../../common/index.js";
import { BaseLayerService, DETAIL } from "./base-layer.service.js";
import { BaseLayerQueryDto } from "./dto/base-layer-query.dto.js";

@Controller("layers/base")
export class BaseLayerController {
  constructor(private readonly baseLayer: BaseLayerService) {}

  @Get()
  @SendsJsonText()
  @ApiOperation({
    summary: "Boundaries, their labels and stations, as GeoJSON",
    description: `Districts come at every zoom. From zoom ${DETAIL.minZoom} dongs and stations do too, and the box may cover ${DETAIL.maxKm2} km².`,
  })
  find(@Query() query: BaseLayerQueryDto): Promise<Buffer> {
    return this.baseLayer.find(query);
  }
}
