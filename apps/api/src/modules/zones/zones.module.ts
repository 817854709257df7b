import { Module } from "@nestjs/common";
import { EntitlementRepository } from "./entitlement.repository.js";
import { ZonesController } from "./zones.controller.js";
import { ZonesRepository } from "./zones.repository.js";
import { ZonesService } from "./zones.service.js";

@Module({
  controllers: [ZonesController],
  providers: [ZonesService, ZonesRepository, EntitlementRepository],
})
export class ZonesModule {}
