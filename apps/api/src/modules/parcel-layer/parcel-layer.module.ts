import { Module } from "@nestjs/common";
import { ParcelLayerController } from "./parcel-layer.controller.js";
import { ParcelLayerRepository } from "./parcel-layer.repository.js";
import { ParcelLayerService } from "./parcel-layer.service.js";

@Module({
  controllers: [ParcelLayerController],
  providers: [ParcelLayerRepository, ParcelLayerService],
})
export class ParcelLayerModule {}
