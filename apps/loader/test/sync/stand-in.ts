import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { gatewayError, reply } from "../deals/files.js";

export const KEY = "made+up/key==";
export const PACE = {
  callsPerSecond: 10_000,
  timeoutMs: 30_000,
  firstRetryMs: 1,
};

/** The ministry's API as its guide describes it, with a smaller page. `interfere` may answer in its place. */
export function useMinistry() {
  const ministry = {
    url: "",
    deals: [],
    calls: [],
    interfere: (_call, _response) => undefined,
  };
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, ministry.url);
    const call = {
      kind: /^\/RTMSDataSvc(\w+)\/getRTMSDataSvc\1$/.exec(pathname)?.[1],
      district: searchParams.get("LAWD_CD"),
      month: searchParams.get("DEAL_YMD"),
      page: Number(searchParams.get("pageNo") ?? 1),
    };
    ministry.calls.push(call);
    if (!call.kind) return response.writeHead(404).end();
    if (searchParams.get("serviceKey") !== KEY)
      return response.end(gatewayError(30));
    if (ministry.interfere(call, response)) return;

    const pageSize = 2;
    const deals = ministry.deals.filter(
      ({ kind = "AptTrade", district = "11990", date = "2025-06-10" }) =>
        kind === call.kind &&
        district === call.district &&
        date.replace("-", "").startsWith(call.month),
    );
    response.end(
      reply(deals.slice((call.page - 1) * pageSize, call.page * pageSize), {
        ...call,
        pageSize,
        total: deals.length,
      }),
    );
  });

  beforeAll(async () => {
    await once(server.listen(0, "127.0.0.1"), "listening");
    ministry.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(
    () =>
      void Object.assign(ministry, {
        deals: [],
        calls: [],
        interfere: () => undefined,
      }),
  );
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return ministry;
}
