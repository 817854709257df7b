import { Logger, ServiceUnavailableException } from "@nestjs/common";
import { connectionConfig } from "@piljido/database";
import pg from "pg";

const STATEMENT_LIMIT_MS = 2000;
const CONNECTION_WAIT_MS = 1000;
/** Ends the wait for a server that vanished without closing its sockets. */
const SILENCE_LIMIT_MS = 5000;
const MAX_WAITING = 1000;

const SESSION_SETTINGS = `
  SET default_transaction_read_only = on;
  SET statement_timeout = ${STATEMENT_LIMIT_MS};
  SET jit = off;
  SET max_parallel_workers_per_gather = 0;
  SET random_page_cost = 1.1;
  SET work_mem = '16MB';
  SET DateStyle = ISO;
  SET TimeZone = 'Asia/Seoul'`;

const BUSY = "The server is busy. Try again shortly.";
const UNREACHABLE = "The database is unavailable. Try again shortly.";
const QUERY_CANCELED = "57014";
/** SQLSTATE classes: connection, a standby's recovery conflict, resources, shutdown. */
const PASSING_FAULT = /^(08|40|53|57)/;

function unavailable(message: string, cause?: unknown): Error {
  return new ServiceUnavailableException(message, { cause });
}

/** Runs a statement. Faults that pass by themselves become a 503. */
export async function runOn<Row extends pg.QueryResultRow>(
  client: pg.ClientBase,
  statement: pg.QueryConfig,
): Promise<pg.QueryResult<Row>> {
  try {
    return await client.query<Row>(statement);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError))
      throw unavailable(UNREACHABLE, error);
    if (error.code === QUERY_CANCELED) throw unavailable(BUSY, error);
    throw PASSING_FAULT.test(error.code ?? "")
      ? unavailable(UNREACHABLE, error)
      : error;
  }
}

/** Read-only connections with a short, bounded queue. Lost ones are replaced on demand. */
export class ReadPool {
  private readonly pool: pg.Pool;

  constructor(
    databaseUrl: string,
    private readonly size: number,
  ) {
    this.pool = new pg.Pool({
      ...connectionConfig(databaseUrl),
      application_name: "piljido-api",
      max: size,
      // A new connection has to load PostGIS and plan every statement again.
      min: size,
      keepAlive: true,
      connectionTimeoutMillis: CONNECTION_WAIT_MS,
      query_timeout: SILENCE_LIMIT_MS,
      verify: (client, done) =>
        client.query(SESSION_SETTINGS, (error) => done(error)),
    });
    const logger = new Logger(ReadPool.name);
    this.pool.on("error", (error) =>
      logger.warn(`Lost an idle connection: ${error.message}`),
    );
    // A connection lost while in use also fails its statement, which is where it is reported.
    this.pool.on("connect", (client) => client.on("error", () => undefined));
  }

  async use<Result>(
    work: (client: pg.ClientBase) => Promise<Result>,
  ): Promise<Result> {
    if (this.pool.waitingCount >= MAX_WAITING) throw unavailable(BUSY);
    const client = await this.pool.connect().catch((error: unknown) => {
      throw unavailable(
        this.pool.totalCount < this.size ? UNREACHABLE : BUSY,
        error,
      );
    });
    try {
      const result = await work(client);
      client.release();
      return result;
    } catch (error) {
      const isBroken = error instanceof Error && error.message === UNREACHABLE;
      client.release(isBroken);
      throw error;
    }
  }

  readonly run = <Row extends pg.QueryResultRow>(statement: pg.QueryConfig) =>
    this.use((client) => runOn<Row>(client, statement));

  end(): Promise<void> {
    return this.pool.end();
  }
}
