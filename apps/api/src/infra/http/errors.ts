import { randomUUID } from "node:crypto";
import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from "@nestjs/common";
import type { ErrorDto } from "@piljido/domain";
import type { ConnectionError, FastifyReply, FastifyRequest } from "fastify";
import { COMMON_HEADERS } from "./headers.js";

const ERROR_HEADERS = {
  ...COMMON_HEADERS,
  "content-type": "application/json; charset=utf-8",
  "cache-control": "no-store",
};

type Failure = [statusCode: number, message: string];

const CONNECTION_FAILURES: Record<string, Failure> = {
  HPE_HEADER_OVERFLOW: [431, "The address and headers must be at most 16 kB"],
  ERR_HTTP_REQUEST_TIMEOUT: [408, "The request took too long to arrive"],
};

function failureOf(error: unknown): Failure {
  if (error instanceof HttpException) return [error.getStatus(), error.message];
  // Fastify and its plugins mark the client's faults this way.
  if (error instanceof Error && "statusCode" in error) {
    const status = Number(error.statusCode);
    if (status >= 400 && status < 500) return [status, error.message];
  }
  return [500, "Something went wrong on the server"];
}

function errorBody([statusCode, message]: Failure, requestId: string): string {
  const body: ErrorDto = {
    statusCode,
    error: STATUS_CODES[statusCode] ?? "Error",
    message,
    requestId,
  };
  return JSON.stringify(body);
}

export function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const failure = failureOf(error);
  const [status, message] = failure;
  if (status === 503) {
    reply.header("retry-after", 1);
    const cause =
      error instanceof Error && error.cause instanceof Error
        ? error.cause.message
        : undefined;
    request.log.warn({ cause }, message);
  } else if (status >= 500) {
    request.log.error({ err: error }, message);
  }
  reply
    .code(status)
    .headers(ERROR_HEADERS)
    .header("x-request-id", request.id)
    .send(errorBody(failure, request.id));
}

/** Answers what Node's HTTP parser refused, before there is a request. */
export function sendConnectionError(
  error: ConnectionError,
  socket: Socket,
): void {
  if (socket.writable && error.code !== "ECONNRESET") {
    const failure = CONNECTION_FAILURES[error.code] ?? [
      400,
      "The request is not valid HTTP. Percent-encode its address.",
    ];
    const body = errorBody(failure, randomUUID());
    const headers = Object.entries({
      ...ERROR_HEADERS,
      "content-length": Buffer.byteLength(body),
      connection: "close",
    });
    const status = `HTTP/1.1 ${failure[0]} ${STATUS_CODES[failure[0]]}`;
    socket.write(
      [status, ...headers.map((header) => header.join(": ")), "", body].join(
        "\r\n",
      ),
    );
  }
  socket.destroy();
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    sendError(
      error,
      http.getRequest<FastifyRequest>(),
      http.getResponse<FastifyReply>(),
    );
  }
}
