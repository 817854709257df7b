import type { LoggerService } from "@nestjs/common";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";

/** One line for each request. It names the route alone: addresses and queries tell where a user is looking. */
export function addRequestLog(server: FastifyInstance): void {
  server.addHook("onResponse", (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      "request",
    );
    done();
  });
}

/** Sends Nest's own messages to the same log. Its start-up chatter counts as debug. */
export function nestLogger(log: FastifyBaseLogger): LoggerService {
  return {
    log: (message: unknown) => log.debug(message),
    warn: (message: unknown) => log.warn(message),
    error: (message: unknown) => log.error(message),
  };
}
