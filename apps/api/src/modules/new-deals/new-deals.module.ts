import { Module } from "@nestjs/common";
import { NewDealsController } from "./new-deals.controller.js";
import { NewDealsRepository } from "./new-deals.repository.js";
import { NewDealsService } from "./new-deals.service.js";

@Module({
  controllers: [NewDealsController],
  providers: [NewDealsService, NewDealsRepository],
})
export class NewDealsModule {}
