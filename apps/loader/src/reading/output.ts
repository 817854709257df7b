import { pipeline } from "node:stream/promises";
import type { IsoDate } from "@piljido/domain";
import type pg from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { FileError, RowError } from "../errors.js";
import { lotOfRow } from "./lot-of-row.js";
import { copyFields, REJECTIONS, type Stage, type StageRow } from "./stage.js";

const BATCH_CHARACTERS = 2_000_000;

/** The database failed, which is no fault of the file being read. */
export class StagingError extends Error {}

/** Takes one file's rows to the staging tables, and accounts for each. */
export class Output {
  read = 0;
  dataDate: IsoDate | null = null;
  private line = 0;
  private pending: [table: string, text: string][] = [];
  private pendingCharacters = 0;
  private sending: Promise<unknown> = Promise.resolve(null);

  constructor(
    private readonly client: pg.Client,
    private readonly fileId: number,
    private readonly onProgress: (rowsRead: number) => void,
  ) {}

  /** Counts one source row. If `stageRow` throws a RowError, nothing that it put is kept. */
  row(line: number, stageRow: () => void, cells: object = []): void {
    const mark = this.pending.length;
    this.read++;
    this.line = line;
    try {
      stageRow();
    } catch (error) {
      if (error instanceof FileError)
        throw new FileError(`line ${line}: ${error.message}`);
      if (!(error instanceof RowError)) throw error;
      this.pending.length = mark;
      this.put(REJECTIONS, { cause: error.message, pnu: lotOfRow(cells) });
    }
  }

  put<C extends Stage["columns"]>(stage: Stage<C>, row: StageRow<C>): void {
    const text = `${this.fileId}\t${this.line}${copyFields(stage, row)}\n`;
    this.pending.push([stage.table, text]);
    this.pendingCharacters += text.length;
  }

  /** Notes a date that the data carries. The newest becomes the source's date. */
  dated(date: IsoDate | null): void {
    if (date && date > (this.dataDate ?? "")) this.dataDate = date;
  }

  get isFull(): boolean {
    return this.pendingCharacters >= BATCH_CHARACTERS;
  }

  /** Starts sending what is pending, so that the next batch is parsed while this one is copied. */
  async flush(): Promise<void> {
    await this.settle();
    const batches = new Map<string, string>();
    for (const [table, text] of this.pending)
      batches.set(table, (batches.get(table) ?? "") + text);
    this.pending = [];
    this.pendingCharacters = 0;
    this.sending = this.send(batches).then(
      () => null,
      (error: unknown) => error,
    );
    this.onProgress(this.read);
  }

  /** Waits for the batch under way. */
  async settle(): Promise<void> {
    const failure = await this.sending;
    if (failure instanceof Error)
      throw new StagingError(failure.message, { cause: failure });
  }

  private async send(batches: Map<string, string>): Promise<void> {
    for (const [table, text] of batches) {
      await pipeline(
        [Buffer.from(text)],
        this.client.query(copyFrom(`COPY ${table} FROM STDIN`)),
      );
    }
  }
}
