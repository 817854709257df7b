import { Controller, Get, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import { BboxQueryDto, SendsJsonText } from "../../common/index.js";
import { ParcelLayerService } from "./parcel-layer.service.js";

@Controller("layers/parcels")
export class ParcelLayerController {
  constructor(private readonly layer: ParcelLayerService) {}

  @Get()
  @SendsJsonText()
  @ApiOperation({
    summary: "The outlines of the parcels that touch a box, as GeoJSON",
    description:
      "Each carries its land category, assessed price, building age and use, and slope, where known.",
  })
  get(@Query() { bbox }: BboxQueryDto): Promise<Buffer> {
    return this.layer.geoJson(bbox);
  }
}
