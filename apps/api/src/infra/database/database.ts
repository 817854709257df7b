import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { ApiConfig } from "../../config.js";
import { ReadPool, runOn } from "./read-pool.js";
import { Reader } from "./reader.js";

@Injectable()
export class Database extends Reader implements OnApplicationShutdown {
  private readonly pool: ReadPool;

  constructor(config: ApiConfig) {
    const pool = new ReadPool(config.databaseUrl, config.poolSize);
    super(pool.run);
    this.pool = pool;
  }

  /** Runs several statements on one state of the data, even if a load publishes between them. */
  snapshot<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.pool.use(async (client) => {
      // A connection runs one statement at a time, so each waits for the one before it.
      let turn: Promise<unknown> = Promise.resolve();
      const inTurn = <Value>(step: () => Promise<Value>) => {
        const result = turn.then(step);
        turn = result.catch(() => undefined);
        return result;
      };
      await runOn(client, {
        text: "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY",
      });
      try {
        return await work(
          new Reader((statement) => inTurn(() => runOn(client, statement))),
        );
      } finally {
        await inTurn(() => runOn(client, { text: "ROLLBACK" }));
      }
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
