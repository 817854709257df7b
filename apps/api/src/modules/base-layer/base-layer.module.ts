import { Module } from "@nestjs/common";
import { BaseLayerController } from "./base-layer.controller.js";
import { BaseLayerRepository } from "./base-layer.repository.js";
import { BaseLayerService } from "./base-layer.service.js";

@Module({
  controllers: [BaseLayerController],
  providers: [BaseLayerService, BaseLayerRepository],
})
export class BaseLayerModule {}
