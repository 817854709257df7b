import type { FastifyInstance } from "fastify";
import { isDocsRequest } from "./openapi.js";

/** The data is public and no request carries credentials, so any origin may read. */
export const COMMON_HEADERS = {
  "access-control-allow-origin": "*",
  "access-control-expose-headers": "*",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "referrer-policy": "no-referrer",
  "x-content-type-options": "nosniff",
};

const PREFLIGHT_HEADERS = {
  "access-control-allow-methods": "GET, HEAD",
  "access-control-allow-headers": "*",
  "access-control-max-age": "86400",
};

const DOCS_POLICY =
  "default-src 'self'; img-src 'self' data:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'";

export function addHeaders(server: FastifyInstance): void {
  server.addHook("onRequest", (request, reply, done) => {
    reply.headers(COMMON_HEADERS).header("x-request-id", request.id);
    if (isDocsRequest(request))
      reply.header("content-security-policy", DOCS_POLICY);
    if (request.method === "OPTIONS")
      reply.code(204).headers(PREFLIGHT_HEADERS).send();
    else done();
  });
}
