import { Controller, Get, Param, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type {
  ContractorDto,
  EntitlementEstimateDto,
  Page,
  ZoneDistrictDto,
  ZoneDto,
  ZoneSummaryDto,
} from "@piljido/domain";
import { IdPathDto, PageQueryDto, SendsJsonText } from "../../common/index.js";
import {
  EstimatesQueryDto,
  ZoneLayerQueryDto,
  ZonesQueryDto,
} from "./dto/zone-queries.dto.js";
import { ZonesService } from "./zones.service.js";

@Controller()
export class ZonesController {
  constructor(private readonly zones: ZonesService) {}

  @Get("zones")
  @ApiOperation({
    summary: "The zones that match a filter, by district and name",
  })
  list(@Query() query: ZonesQueryDto): Promise<Page<ZoneSummaryDto>> {
    return this.zones.list(query);
  }

  @Get("zones/contractors")
  @ApiOperation({
    summary: "Construction companies, by their number of live zones",
  })
  contractors(@Query() query: PageQueryDto): Promise<Page<ContractorDto>> {
    return this.zones.contractors(query);
  }

  @Get("zones/districts")
  @ApiOperation({
    summary: "The districts that have zones, with their number of live ones",
  })
  districts(@Query() query: PageQueryDto): Promise<Page<ZoneDistrictDto>> {
    return this.zones.districts(query);
  }

  @Get("zones/:id")
  @ApiOperation({ summary: "One zone, by any id that it ever had" })
  detail(@Param() { id }: IdPathDto): Promise<ZoneDto> {
    return this.zones.detail(id);
  }

  @Get("zones/:id/estimates")
  @ApiOperation({
    summary:
      "Reference entitlement estimates for a zone's parcels, highest first",
  })
  estimates(
    @Param() { id }: IdPathDto,
    @Query() query: EstimatesQueryDto,
  ): Promise<Page<EntitlementEstimateDto>> {
    return this.zones.estimates(id, query);
  }

  @Get("layers/zones")
  @SendsJsonText()
  @ApiOperation({
    summary: "Zone outlines with their badges, as GeoJSON, largest first",
  })
  layer(@Query() query: ZoneLayerQueryDto): Promise<Buffer> {
    return this.zones.layer(query);
  }
}
