import { Controller, Get, Header } from "@nestjs/common";
import { RouteConfig } from "@nestjs/platform-fastify";
import { ApiOperation } from "@nestjs/swagger";
import { DataVersion } from "../../infra/database/data-version.js";

@Controller("health")
export class HealthController {
  constructor(private readonly version: DataVersion) {}

  /** Passes the pool's queue and the rate limit by, so that a busy server is not taken for a dead one. */
  @Get()
  @Header("cache-control", "no-store")
  @RouteConfig({ rateLimit: false })
  @ApiOperation({ summary: "200 while the database answers, otherwise 503" })
  async check(): Promise<{ status: "ok" }> {
    await this.version.current();
    return { status: "ok" };
  }
}
