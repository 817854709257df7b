import { Module } from "@nestjs/common";
import { UnitsController } from "./units.controller.js";
import { UnitsRepository } from "./units.repository.js";
import { UnitsService } from "./units.service.js";

@Module({
  controllers: [UnitsController],
  providers: [UnitsService, UnitsRepository],
})
export class UnitsModule {}
