import { createHash } from "node:crypto";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { ApiConfig } from "../../config.js";
import type { DataVersion } from "../database/data-version.js";
import { isDocsRequest } from "./openapi.js";
import { RELEASE } from "./release.js";
import { acceptsGzip, encodeBody, type ReplyBody } from "./reply-body.js";
import { ReplyCache } from "./reply-cache.js";

const KEPT_HEADERS = ["content-type", "content-security-policy"];

interface Miss {
  key: string;
  mayGzip: boolean;
  version: string;
}

function withEncoding(
  reply: FastifyReply,
  { bytes, isGzip }: ReplyBody,
): Buffer {
  if (isGzip) reply.header("content-encoding", "gzip");
  return bytes;
}

/**
 * Compresses replies, labels them with the data's version and keeps the latest.
 * The label was seen before the route read anything, so a reply is never older than its label.
 * A reply is reused only after a look-up that began after the new request came.
 * A route opts out by setting its own Cache-Control.
 */
export function addVersionedReplies(
  server: FastifyInstance,
  versions: DataVersion,
  config: ApiConfig,
): void {
  const cache = new ReplyCache(config.responseCacheMb);
  const misses = new WeakMap<FastifyRequest, Miss>();
  const deployment = createHash("sha256")
    .update(`${RELEASE} ${config.publicUrl}`)
    .digest("hex")
    .slice(0, 8);
  const tagOf = (version: string) => `"${version}.${deployment}"`;
  const label = (reply: FastifyReply, version: string) =>
    reply
      .header("etag", `W/${tagOf(version)}`)
      .header("cache-control", "public, max-age=0, must-revalidate");

  server.addHook("preHandler", async (request, reply) => {
    if (request.is404 || isDocsRequest(request)) return;
    reply.header("vary", "accept-encoding");
    const mayGzip = acceptsGzip(request);
    const key = `${mayGzip} ${request.url}`;
    const cached = cache.get(key);
    const heldTags = request.headers["if-none-match"];
    const version = await (cached || heldTags
      ? versions.current()
      : versions.recent());
    if (heldTags?.includes(tagOf(version)))
      return label(reply, version).code(304).send();
    if (cached?.version === version) {
      return label(reply, version)
        .headers(cached.headers)
        .header("x-cache", "hit")
        .send(withEncoding(reply, cached));
    }
    misses.set(request, { key, mayGzip, version });
  });

  server.addHook("onSend", async (request, reply, payload) => {
    const miss = misses.get(request);
    if (
      !miss ||
      reply.statusCode !== 200 ||
      !(typeof payload === "string" || Buffer.isBuffer(payload)) ||
      reply.hasHeader("cache-control")
    )
      return payload;
    const { key, mayGzip, version } = miss;
    const body = await encodeBody(payload, mayGzip);
    const headers = Object.fromEntries(
      KEPT_HEADERS.map((name) => [name, String(reply.getHeader(name))]),
    );
    cache.set(key, { ...body, version, headers });
    return withEncoding(label(reply, version), body);
  });
}
