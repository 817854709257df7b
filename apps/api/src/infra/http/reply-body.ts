import { promisify } from "node:util";
import {
  brotliCompress,
  brotliCompressSync,
  constants,
  gzip,
  gzipSync,
} from "node:zlib";
import { Negotiator } from "@fastify/accept-negotiator";
import type { FastifyRequest } from "fastify";

const MIN_COMPRESSED_BYTES = 1024;
/** Below this, the trip to the thread pool costs more than compressing does. */
const MIN_POOLED_BYTES = 64 * 1024;

/** At these levels Brotli packs map data as tightly as gzip, in under half the time. */
const CODECS = {
  br: {
    inline: brotliCompressSync,
    pooled: promisify(brotliCompress),
    options: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  },
  gzip: {
    inline: gzipSync,
    pooled: promisify(gzip),
    options: { level: constants.Z_BEST_SPEED },
  },
};
export type Encoding = keyof typeof CODECS | null;

const negotiator = new Negotiator({ supportedValues: Object.keys(CODECS) });

export interface ReplyBody {
  bytes: Buffer;
  encoding: Encoding;
}

export function acceptedEncoding(request: FastifyRequest): Encoding {
  return negotiator.negotiate(
    request.headers["accept-encoding"] ?? "",
  ) as Encoding;
}

export async function encodeBody(
  body: string | Buffer,
  encoding: Encoding,
): Promise<ReplyBody> {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(body);
  if (!encoding || bytes.length < MIN_COMPRESSED_BYTES)
    return { bytes, encoding: null };
  const { inline, pooled, options } = CODECS[encoding];
  const compress = bytes.length < MIN_POOLED_BYTES ? inline : pooled;
  // Output that fits one chunk takes one trip to the thread pool.
  const chunkSize = Math.max(constants.Z_DEFAULT_CHUNK, bytes.length >> 2);
  return { bytes: await compress(bytes, { ...options, chunkSize }), encoding };
}
