import { Controller, Get, Query } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { SearchDto } from "@piljido/domain";
import { SearchQueryDto } from "./dto/search-query.dto.js";
import { GROUP_SIZE } from "./hits.js";
import { SearchService } from "./search.service.js";

@Controller("search")
export class SearchController {
  constructor(private readonly search: SearchService) {}

  @Get()
  @ApiOperation({
    summary: "Addresses, lots, buildings, stations and zones",
    description: `Gives \`{ groups: [{ kind, items }] }\` with the best ${GROUP_SIZE} of each kind, ordered by data alone.`,
  })
  find(@Query() { q = "" }: SearchQueryDto): Promise<SearchDto> {
    return this.search.find(q);
  }
}
