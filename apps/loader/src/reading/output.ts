import { pipeline } from "node:stream/promises";
import type { IsoDate } from "@piljido/domain";
import type pg from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { FileError, RowError } from "../errors.js";
import { lotOfRow } from "./lot-of-row.js";
import { copyFields, REJECTIONS, type Stage, type StageRow } from "./stage.js";

const BATCH_CHARACTERS = 2_000_000;
/** Rows are turned into bytes this often, so that their text is collected while it is young. */
const PIECE_CHARACTERS = 60_000;

/** The rows that wait for one table. */
class Batch {
  private readonly pieces: Buffer[] = [];
  private text = "";

  add(row: string): void {
    this.text += row;
    if (this.text.length >= PIECE_CHARACTERS) this.bytes();
  }

  bytes(): Buffer[] {
    this.pieces.push(Buffer.from(this.text));
    this.text = "";
    return this.pieces;
  }
}

/** The database failed, which is no fault of the file being read. */
export class StagingError extends Error {}

/** Takes one file's rows to the staging tables, and accounts for each. */
export class Output {
  read = 0;
  dataDate: IsoDate | null = null;
  private line = 0;
  private reported = 0;
  /** What was put since the last source row began. */
  private justPut: [table: string, text: string][] = [];
  private pending = new Map<string, Batch>();
  private pendingCharacters = 0;
  private sending: Promise<unknown> = Promise.resolve(null);

  constructor(
    private readonly client: pg.Client,
    private readonly fileId: number,
    private readonly onProgress: (newRows: number) => void,
  ) {}

  /** Counts one source row. If `stageRow` throws a RowError, nothing that it put is kept. */
  row(line: number, stageRow: () => void, cells: object = []): void {
    this.keepPutRows();
    this.read++;
    this.line = line;
    try {
      stageRow();
    } catch (error) {
      if (error instanceof FileError)
        throw new FileError(`line ${line}: ${error.message}`);
      if (!(error instanceof RowError)) throw error;
      this.justPut = [];
      this.put(REJECTIONS, { cause: error.message, pnu: lotOfRow(cells) });
    }
  }

  put<C extends Stage["columns"]>(stage: Stage<C>, row: StageRow<C>): void {
    const text = `${this.fileId}\t${this.line}\t${copyFields(stage, row)}\n`;
    this.justPut.push([stage.table, text]);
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
    this.keepPutRows();
    this.sending = this.send(this.pending).then(
      () => null,
      (error: unknown) => error,
    );
    this.pending = new Map();
    this.pendingCharacters = 0;
    this.onProgress(this.read - this.reported);
    this.reported = this.read;
  }

  /** Waits for the batch under way. */
  async settle(): Promise<void> {
    const failure = await this.sending;
    if (failure instanceof Error)
      throw new StagingError(failure.message, { cause: failure });
  }

  private keepPutRows(): void {
    for (const [table, text] of this.justPut) {
      if (!this.pending.has(table)) this.pending.set(table, new Batch());
      this.pending.get(table)?.add(text);
    }
    this.justPut = [];
  }

  private async send(batches: Map<string, Batch>): Promise<void> {
    for (const [table, batch] of batches) {
      await pipeline(
        [Buffer.concat(batch.bytes())],
        this.client.query(copyFrom(`COPY ${table} FROM STDIN`)),
      );
    }
  }
}
