import { Module } from "@nestjs/common";
import { ParcelsModule } from "../parcels/parcels.module.js";
import { ShareController } from "./share.controller.js";
import { ShareRepository } from "./share.repository.js";
import { ShareService } from "./share.service.js";

@Module({
  controllers: [ShareController],
  providers: [ShareRepository, ShareService],
  imports: [ParcelsModule],
})
export class ShareModule {}
