import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { koreanDate } from "@piljido/domain";
import { ApiConfig } from "../../config.js";
import { ReadPool } from "./read-pool.js";
import { Reader } from "./reader.js";

const RECENT_MS = 100;

/** Names the state that replies depend on: the published data and the day in Korea. */
@Injectable()
export class DataVersion implements OnApplicationShutdown {
  // Its own connection, so that cached replies never queue behind slow statements.
  private readonly pool: ReadPool;
  private readonly reader: Reader;
  private running: Promise<unknown> = Promise.resolve();
  private next: Promise<string> | undefined;
  private seen: { version: string; at: number } | undefined;

  constructor(config: ApiConfig) {
    this.pool = new ReadPool(config.databaseUrl, 1);
    this.reader = new Reader(this.pool.run);
  }

  /** Callers share the next look-up. The one under way may have begun before a load ended. */
  current(): Promise<string> {
    if (!this.next) {
      this.next = this.running.then(() => this.lookUp());
      this.running = this.next.catch(() => undefined);
    }
    return this.next;
  }

  /** May be just out of date, which saves a busy server a look-up. */
  recent(): string | Promise<string> {
    return this.seen && performance.now() - this.seen.at < RECENT_MS
      ? this.seen.version
      : this.current();
  }

  private async lookUp(): Promise<string> {
    this.next = undefined;
    const { version } = await this.reader.one<{ version: string }>(
      "SELECT version FROM publication",
    );
    this.seen = {
      version: `${version}.${koreanDate(new Date())}`,
      at: performance.now(),
    };
    return this.seen.version;
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
