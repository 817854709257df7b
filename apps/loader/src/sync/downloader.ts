import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Queryable } from "@piljido/database";
import type { IsoDate } from "@piljido/domain";
import type { RefusalCause } from "../deals/api-reply.js";
import { DEAL_KINDS, type DealKind } from "../deals/kinds.js";
import { CallFailure, Ministry, type MinistryOptions } from "./ministry.js";
import type { PlannedMonth } from "./plan.js";

export interface SyncProblem extends PlannedMonth {
  reason: RefusalCause;
  message: string;
}

/** After so many failed months in a row, a service counts as down for this run. */
const FAILURES_IN_A_ROW = 3;

/** Saves replies as files, within each service's daily quota. */
export class Downloader {
  readonly problems: SyncProblem[] = [];
  private readonly stopped = new Set<DealKind>();
  private readonly ministry: Ministry;
  private counting: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Queryable,
    private readonly options: MinistryOptions & {
      today: IsoDate;
      dailyQuota: number;
    },
  ) {
    this.ministry = new Ministry(options, (kind) => this.countCall(kind));
  }

  /** Each service has its own approval and quota, so they run side by side and fail apart. Gives the months saved whole. */
  async save(months: PlannedMonth[], folder: string): Promise<PlannedMonth[]> {
    const saved: PlannedMonth[] = [];
    await Promise.all(
      DEAL_KINDS.map(async (kind) => {
        let failures = 0;
        for (const month of months.filter((planned) => planned.kind === kind)) {
          if (this.stopped.has(kind)) return;
          try {
            await this.saveMonth(month, folder);
            saved.push(month);
            failures = 0;
          } catch (error) {
            if (!(error instanceof CallFailure)) throw error;
            this.problems.push({
              ...month,
              reason: error.reason,
              message: error.message,
            });
            if (error.reason !== "outage" || ++failures === FAILURES_IN_A_ROW)
              this.stopped.add(kind);
          }
        }
      }),
    );
    return saved;
  }

  private async saveMonth(
    request: PlannedMonth,
    folder: string,
  ): Promise<void> {
    const name = `${request.kind}_${request.district}_${request.month.replace("-", "")}`;
    let page = 1;
    for await (const xml of this.ministry.pages(request))
      await writeFile(join(folder, `${name}_page${page++}.xml`), xml);
  }

  /** Counted before the call, so that neither a killed run nor a second one overspends. */
  private async countCall(kind: DealKind): Promise<void> {
    const { today, dailyQuota } = this.options;
    const counted = this.counting.then(() =>
      this.db.query(
        `INSERT INTO sync_quota AS spent VALUES ($1, $2, 1)
         ON CONFLICT (kind) DO UPDATE SET day = $2, calls = CASE WHEN spent.day = $2 THEN spent.calls + 1 ELSE 1 END
         WHERE spent.day <> $2 OR spent.calls < $3`,
        [kind, today, dailyQuota],
      ),
    );
    this.counting = counted;
    if ((await counted).rowCount === 0)
      throw new CallFailure("quota", `today's ${dailyQuota} calls are spent`);
  }
}
