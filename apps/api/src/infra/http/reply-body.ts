import { promisify } from "node:util";
import { constants, gzip, gzipSync } from "node:zlib";
import { Negotiator } from "@fastify/accept-negotiator";
import type { FastifyRequest } from "fastify";

const MIN_COMPRESSED_BYTES = 1024;
/** Below this, the trip to the thread pool costs more than compressing does. */
const MIN_POOLED_BYTES = 64 * 1024;
const gzipAsync = promisify(gzip);
const negotiator = new Negotiator({ supportedValues: ["gzip"] });

export interface ReplyBody {
  bytes: Buffer;
  isGzip: boolean;
}

export function acceptsGzip(request: FastifyRequest): boolean {
  return (
    negotiator.negotiate(request.headers["accept-encoding"] ?? "") === "gzip"
  );
}

export async function encodeBody(
  body: string | Buffer,
  mayGzip: boolean,
): Promise<ReplyBody> {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(body);
  if (!mayGzip || bytes.length < MIN_COMPRESSED_BYTES)
    return { bytes, isGzip: false };
  // Output that fits one chunk takes one trip to the thread pool.
  const options = {
    level: constants.Z_BEST_SPEED,
    chunkSize: Math.max(constants.Z_DEFAULT_CHUNK, bytes.length >> 2),
  };
  const compress = bytes.length < MIN_POOLED_BYTES ? gzipSync : gzipAsync;
  return { bytes: await compress(bytes, options), isGzip: true };
}
