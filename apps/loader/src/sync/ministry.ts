import { unescape } from "node:querystring";
import { setTimeout as sleep } from "node:timers/promises";
import pRetry from "p-retry";
import {
  parseReply,
  Refusal,
  type ApiReply,
  type RefusalCause,
} from "../deals/api-reply.js";
import type { DealKind } from "../deals/kinds.js";
import { FileError } from "../errors.js";
import { checkSize } from "../files/limits.js";

export interface MonthRequest {
  kind: DealKind;
  district: string;
  /** `YYYY-MM`. */
  month: string;
}

export interface Pace {
  callsPerSecond: number;
  timeoutMs: number;
  firstRetryMs: number;
}

export interface MinistryOptions {
  apiUrl: string;
  /** In either of the two forms that the portal shows. */
  serviceKey: string;
  pace?: Pace;
}

/** The ministry allows 30 calls a second. */
const DEFAULT_PACE: Pace = {
  callsPerSecond: 25,
  timeoutMs: 60_000,
  firstRetryMs: 1000,
};
const RETRIES = 3;
const PAGE_SIZE = 9999;

/** Its message never holds the address or the reply's text, since both can contain the key. */
export class CallFailure extends Error {
  constructor(
    readonly reason: RefusalCause,
    message: string,
    readonly mayPass = reason === "outage",
  ) {
    super(message);
  }
}

function failureOf(error: unknown, status: number | undefined): CallFailure {
  if (error instanceof Refusal)
    return new CallFailure(error.reason, error.message);
  if (status === 401 || status === 403)
    return new CallFailure("key", `HTTP ${status}: the key was refused`);
  // Without a code this may be the limit for one second, not for the day.
  if (status === 429)
    return new CallFailure("quota", "HTTP 429: too many calls", true);
  if (status !== undefined && status >= 300) {
    return status >= 500 || status === 408
      ? new CallFailure("outage", `HTTP ${status}: the service failed`)
      : new CallFailure(
          "request",
          `HTTP ${status}: the service may have moved`,
        );
  }
  if (error instanceof FileError)
    return new CallFailure("outage", error.message);
  const { name, cause } = error as { name?: string; cause?: { code?: string } };
  return new CallFailure(
    "outage",
    `no readable answer (${cause?.code ?? name})`,
  );
}

async function readBody(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ??
    []) as AsyncIterable<Uint8Array>) {
    checkSize("XML reply", (size += chunk.length));
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** The ministry's open API. `beforeCall` may refuse a call by throwing a CallFailure. */
export class Ministry {
  private readonly pace: Pace;
  private nextCallAt = 0;

  constructor(
    private readonly options: MinistryOptions,
    private readonly beforeCall: (kind: DealKind) => Promise<void>,
  ) {
    this.pace = options.pace ?? DEFAULT_PACE;
  }

  /** Each page's XML. If the pages do not add up to `totalCount`, it throws after those that came. */
  async *pages(request: MonthRequest): AsyncGenerator<string> {
    let received = 0;
    let expected: number | undefined;
    for (let page = 1; received < (expected ?? 1); page++) {
      const { xml, reply } = await pRetry(() => this.call(request, page), {
        retries: RETRIES,
        minTimeout: this.pace.firstRetryMs,
        randomize: true,
        shouldRetry: ({ error }) =>
          error instanceof CallFailure && error.mayPass,
      });
      expected ??= reply.total ?? undefined;
      received += reply.items.length;
      if (reply.total !== expected || received > expected)
        throw new CallFailure(
          "outage",
          "its totalCount is missing or changed between pages",
        );
      if (expected > 0 && (reply.items.length === 0 || reply.page !== page))
        throw new CallFailure(
          "outage",
          `page ${page} of its ${expected} deals did not come`,
        );
      yield xml;
    }
  }

  private async call(
    request: MonthRequest,
    page: number,
  ): Promise<{ xml: string; reply: ApiReply }> {
    await this.beforeCall(request.kind);
    const wait = Math.max(0, this.nextCallAt - performance.now());
    this.nextCallAt =
      performance.now() + wait + 1000 / this.pace.callsPerSecond;
    await sleep(wait);

    let response: Response | undefined;
    try {
      response = await fetch(this.addressOf(request, page), {
        headers: { accept: "application/xml", "user-agent": "piljido-sync" },
        redirect: "manual",
        signal: AbortSignal.timeout(this.pace.timeoutMs),
      });
      const xml = await readBody(response);
      const reply = parseReply(xml);
      if (response.ok) return { xml, reply };
    } catch (error) {
      throw failureOf(error, response?.status);
    }
    throw failureOf(null, response.status);
  }

  private addressOf(
    { kind, district, month }: MonthRequest,
    page: number,
  ): string {
    const query = new URLSearchParams({
      serviceKey: unescape(this.options.serviceKey.trim()),
      LAWD_CD: district,
      DEAL_YMD: month.replace("-", ""),
      pageNo: String(page),
      numOfRows: String(PAGE_SIZE),
    });
    return `${this.options.apiUrl.replace(/\/$/, "")}/RTMSDataSvc${kind}/getRTMSDataSvc${kind}?${query.toString()}`;
  }
}
