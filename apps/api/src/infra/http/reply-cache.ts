import { LRUCache } from "lru-cache";
import type { ReplyBody } from "./reply-body.js";

const BYTES_PER_MB = 2 ** 20;
const ENTRY_OVERHEAD_BYTES = 1024;

interface CachedReply extends ReplyBody {
  version: string;
  headers: Record<string, string>;
}

/** The latest replies, within a byte budget. */
export class ReplyCache {
  private readonly entries: LRUCache<string, CachedReply> | undefined;

  constructor(megabytes: number) {
    if (megabytes === 0) return;
    this.entries = new LRUCache({
      maxSize: megabytes * BYTES_PER_MB,
      maxEntrySize: (megabytes * BYTES_PER_MB) / 16,
      sizeCalculation: ({ bytes }, key) =>
        bytes.length + key.length + ENTRY_OVERHEAD_BYTES,
    });
  }

  get(key: string): CachedReply | undefined {
    return this.entries?.get(key);
  }

  set(key: string, reply: CachedReply): void {
    // Copied, since a slice would keep its whole, larger buffer alive outside the budget.
    this.entries?.set(key, {
      ...reply,
      bytes: Buffer.from(new Uint8Array(reply.bytes).buffer),
    });
  }
}
