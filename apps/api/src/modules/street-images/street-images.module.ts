import { Module } from "@nestjs/common";
import { StreetImagesController } from "./street-images.controller.js";
import { StreetImagesRepository } from "./street-images.repository.js";
import { StreetImagesService } from "./street-images.service.js";

@Module({
  controllers: [StreetImagesController],
  providers: [StreetImagesService, StreetImagesRepository],
})
export class StreetImagesModule {}
