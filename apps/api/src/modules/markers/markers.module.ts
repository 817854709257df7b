import { Module } from "@nestjs/common";
import { MarkersController } from "./markers.controller.js";
import { MarkersRepository } from "./markers.repository.js";
import { MarkersService } from "./markers.service.js";

@Module({
  controllers: [MarkersController],
  providers: [MarkersService, MarkersRepository],
})
export class MarkersModule {}
