import { Module } from "@nestjs/common";
import { AgesController } from "./ages.controller.js";
import { AgesRepository } from "./ages.repository.js";
import { AgesService } from "./ages.service.js";

@Module({
  controllers: [AgesController],
  providers: [AgesService, AgesRepository],
})
export class AgesModule {}
