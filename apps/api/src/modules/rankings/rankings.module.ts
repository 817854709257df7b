import { Module } from "@nestjs/common";
import { RankingsController } from "./rankings.controller.js";
import { RankingsRepository } from "./rankings.repository.js";
import { RankingsService } from "./rankings.service.js";

@Module({
  controllers: [RankingsController],
  providers: [RankingsService, RankingsRepository],
})
export class RankingsModule {}
