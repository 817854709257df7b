import "reflect-metadata";
import { randomUUID } from "node:crypto";
import rateLimit from "@fastify/rate-limit";
import { BadRequestException, ValidationPipe } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from "@nestjs/platform-fastify";
import { LogController, type FastifyInstance } from "fastify";
import { AppModule } from "./app.module.js";
import { DEFAULTS, type ApiConfig } from "./config.js";
import { DataVersion } from "./infra/database/data-version.js";
import {
  ErrorFilter,
  sendConnectionError,
  sendError,
} from "./infra/http/errors.js";
import { addHeaders } from "./infra/http/headers.js";
import { addRequestLog, nestLogger } from "./infra/http/logging.js";
import { addOpenApi } from "./infra/http/openapi.js";
import { addVersionedReplies } from "./infra/http/versioned-replies.js";

export type ApiOptions = Pick<ApiConfig, "databaseUrl"> & Partial<ApiConfig>;

export interface RunningApi {
  url: string;
  /** Finishes the requests under way, then closes the database connections. */
  close(): Promise<void>;
}

function createAdapter(config: ApiConfig): FastifyAdapter {
  return new FastifyAdapter({
    logger: { level: config.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: config.trustProxy,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
    requestTimeout: 10_000,
    // Frees the reply of a client that has stopped reading.
    connectionTimeout: 30_000,
    return503OnClosing: false,
    // Long enough that the routes' own checks refuse a value, by name.
    routerOptions: { maxParamLength: 16_384 },
    skipMiddie: true,
  });
}

function createValidation(): ValidationPipe {
  return new ValidationPipe({
    whitelist: true,
    transform: true,
    exceptionFactory: (errors) =>
      new BadRequestException(
        errors
          .flatMap((error) => Object.values(error.constraints ?? {}))
          .join("; "),
      ),
  });
}

async function addRateLimit(
  server: FastifyInstance,
  perMinute: number,
): Promise<void> {
  await server.register(rateLimit, {
    max: perMinute,
    timeWindow: "1 minute",
    cache: 100_000,
    // A CDN would pass one client's counts on to the others.
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
  });
}

export async function startApi(options: ApiOptions): Promise<RunningApi> {
  const config = { ...DEFAULTS, ...options };
  const adapter = createAdapter(config);
  const server = adapter.getInstance<FastifyInstance>();
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(config),
    adapter,
    {
      logger: nestLogger(server.log),
      bodyParser: false,
      abortOnError: false,
    },
  );
  app.useGlobalPipes(createValidation());
  app.useGlobalFilters(new ErrorFilter());
  addHeaders(server);
  addRequestLog(server);
  if (config.rateLimitPerMinute > 0)
    await addRateLimit(server, config.rateLimitPerMinute);
  addVersionedReplies(server, app.get(DataVersion), config);
  addOpenApi(app);
  await app.listen({ port: config.port, host: config.host, backlog: 4096 });
  return { url: await app.getUrl(), close: () => app.close() };
}
