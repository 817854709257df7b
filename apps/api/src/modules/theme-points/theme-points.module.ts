import { Module } from "@nestjs/common";
import { ThemePointsController } from "./theme-points.controller.js";
import { ThemePointsRepository } from "./theme-points.repository.js";

@Module({
  controllers: [ThemePointsController],
  providers: [ThemePointsRepository],
})
export class ThemePointsModule {}
