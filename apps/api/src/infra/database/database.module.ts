import { Module, type DynamicModule } from "@nestjs/common";
import { ApiConfig } from "../../config.js";
import { DataVersion } from "./data-version.js";
import { Database } from "./database.js";

@Module({})
export class DatabaseModule {
  static forRoot(config: ApiConfig): DynamicModule {
    return {
      module: DatabaseModule,
      global: true,
      providers: [
        { provide: ApiConfig, useValue: config },
        Database,
        DataVersion,
      ],
      exports: [ApiConfig, Database, DataVersion],
    };
  }
}
