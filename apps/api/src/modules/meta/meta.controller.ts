import { Controller, Get } from "@nestjs/common";
import { ApiOperation } from "@nestjs/swagger";
import type { MetaDto } from "@piljido/domain";
import { MetaService } from "./meta.service.js";

@Controller("meta")
export class MetaController {
  constructor(private readonly meta: MetaService) {}

  @Get()
  @ApiOperation({
    summary: "The last update, what is loaded, and each source with its date",
  })
  get(): Promise<MetaDto> {
    return this.meta.get();
  }
}
