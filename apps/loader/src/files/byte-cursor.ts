import { openBytes, type SourceFile } from "./source-file.js";

/** A place in a binary file. Its reader looks at `bytes` or `view` from `at` on, and may move `at` any way forward. */
export class ByteCursor {
  bytes: Buffer = Buffer.alloc(0);
  view: DataView = new DataView(this.bytes.buffer);
  private readonly chunks: AsyncIterator<Buffer, void>;

  constructor(
    file: SourceFile,
    public at: number,
  ) {
    this.chunks = openBytes(file)[Symbol.asyncIterator]();
  }

  has(count: number): boolean {
    return this.at + count <= this.bytes.length;
  }

  /** Reads on until it has that many bytes. False if the file ends first. */
  async fetch(count: number): Promise<boolean> {
    const pieces = [this.bytes.subarray(this.at)];
    let ahead = this.bytes.length - this.at;
    while (ahead < count) {
      const { done, value } = await this.chunks.next();
      if (done) return false;
      if (ahead + value.length > 0)
        pieces.push(value.subarray(Math.max(0, -ahead)));
      ahead += value.length;
    }
    this.bytes = Buffer.concat(pieces);
    this.view = new DataView(this.bytes.buffer, this.bytes.byteOffset, ahead);
    this.at = 0;
    return true;
  }

  /** A zip member's checksum is only known at its end. */
  async readToEnd(): Promise<void> {
    while (!(await this.chunks.next()).done);
  }

  async close(): Promise<void> {
    await this.chunks.return?.();
  }
}
