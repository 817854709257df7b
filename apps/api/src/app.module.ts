import { Module, type DynamicModule } from "@nestjs/common";
import type { ApiConfig } from "./config.js";
import { DatabaseModule } from "./infra/database/database.module.js";
import { AgesModule } from "./modules/ages/ages.module.js";
import { BaseLayerModule } from "./modules/base-layer/base-layer.module.js";
import { CasesModule } from "./modules/cases/cases.module.js";
import { ComparablesModule } from "./modules/comparables/comparables.module.js";
import { DealsModule } from "./modules/deals/deals.module.js";
import { HealthModule } from "./modules/health/health.module.js";
import { MarkersModule } from "./modules/markers/markers.module.js";
import { MetaModule } from "./modules/meta/meta.module.js";
import { NewDealsModule } from "./modules/new-deals/new-deals.module.js";
import { ParcelLayerModule } from "./modules/parcel-layer/parcel-layer.module.js";
import { ParcelsModule } from "./modules/parcels/parcels.module.js";
import { RankingsModule } from "./modules/rankings/rankings.module.js";
import { SearchModule } from "./modules/search/search.module.js";
import { ShareModule } from "./modules/share/share.module.js";
import { StreetImagesModule } from "./modules/street-images/street-images.module.js";
import { ThemePointsModule } from "./modules/theme-points/theme-points.module.js";
import { UnitsModule } from "./modules/units/units.module.js";
import { ZonesModule } from "./modules/zones/zones.module.js";

@Module({
  imports: [
    AgesModule,
    BaseLayerModule,
    CasesModule,
    ComparablesModule,
    DealsModule,
    HealthModule,
    MarkersModule,
    MetaModule,
    NewDealsModule,
    ParcelLayerModule,
    ParcelsModule,
    RankingsModule,
    SearchModule,
    ShareModule,
    StreetImagesModule,
    ThemePointsModule,
    UnitsModule,
    ZonesModule,
  ],
})
export class AppModule {
  static forRoot(config: ApiConfig): DynamicModule {
    return { module: AppModule, imports: [DatabaseModule.forRoot(config)] };
  }
}
