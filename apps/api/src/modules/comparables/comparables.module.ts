import { Module } from "@nestjs/common";
import { ComparablesController } from "./comparables.controller.js";
import { ComparablesRepository } from "./comparables.repository.js";
import { ComparablesService } from "./comparables.service.js";

@Module({
  controllers: [ComparablesController],
  providers: [ComparablesRepository, ComparablesService],
})
export class ComparablesModule {}
