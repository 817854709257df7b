import { Controller, Get, Param } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { ParcelDto } from "@piljido/domain";
import { PnuPathDto } from "../../common/index.js";
import { ParcelsService } from "./parcels.service.js";

@Controller("parcels")
export class ParcelsController {
  constructor(private readonly parcels: ParcelsService) {}

  @Get(":pnu")
  @ApiOperation({
    summary:
      "A parcel with its land, buildings, zones, stations and deal history",
    description: "A PNU under an earlier district code answers with today's.",
  })
  get(@Param() { pnu }: PnuPathDto): Promise<ParcelDto> {
    return this.parcels.get(pnu);
  }
}
