import { beforeEach, describe, expect, test } from "vitest";
import { DEAL_KINDS } from "../../src/deals/kinds.js";
import { sync } from "../../src/sync/sync.js";
import { codeList, DONG, gatewayError, reply } from "../deals/files.js";
import { useDatabase } from "../harness.js";
import { KEY, PACE, useMinistry } from "./stand-in.js";

const database = useDatabase();
const ministry = useMinistry();

const CODES = codeList(
  [DONG, "서울특별시 가람구 새내동"],
  ["1197010100", "서울특별시 옛터구 묵은동", "폐지"],
  ["4199000000", "경기도 한뫼시"],
  ["4199110100", "경기도 한뫼시 새벌구 새내동"],
);
beforeEach(async () => void (await database.loadFiles({ CODES })));

const run = (options = {}) =>
  sync({
    databaseUrl: database.url(),
    apiUrl: ministry.url,
    serviceKey: KEY,
    provinces: ["서울"],
    today: "2025-06-20",
    since: "2025-06",
    pace: PACE,
    ...options,
  });
const deals = () =>
  database.query(
    "SELECT floor, is_canceled, confirmed_on FROM deal ORDER BY floor",
  );
const callsTo = (kind) => ministry.calls.filter((call) => call.kind === kind);
const failApartments = (status, body) => {
  ministry.interfere = ({ kind }, response) =>
    kind === "AptTrade" && response.writeHead(status).end(body);
};

test("pulls every service to its totalCount", async () => {
  ministry.deals = [
    ...DEAL_KINDS.map((kind, index) => ({
      kind,
      price: index + 1,
      use: "기타",
    })),
    {},
    {},
    {},
    {},
  ];
  expect(await run()).toMatchObject({
    rows: 15,
    problems: [],
    unloaded: [],
    warnings: [],
  });
  expect(callsTo("AptTrade").map(({ page }) => page)).toEqual([1, 2, 3]);
  expect(
    await database.query(
      "SELECT count(*), count(DISTINCT kind) AS kinds FROM deal_source",
    ),
  ).toEqual([{ count: 15, kinds: 11 }]);
});

test("asks living districts only, never a city with wards, and notices a silent one", async () => {
  ministry.deals = [{}];
  const { warnings } = await run({ provinces: [] });
  expect(callsTo("AptTrade").map(({ district }) => district)).toEqual([
    "11990",
    "41991",
  ]);
  expect(warnings).toEqual([
    expect.stringMatching(/for 41991\. .*newest dong code list/),
  ]);
});

test("names what is wrong with a province, or that the code list is missing", async () => {
  await expect(run({ provinces: ["99"] })).rejects.toThrow(
    /11 서울특별시, 41 경기도/,
  );
  await database.empty();
  await expect(run()).rejects.toThrow(/load the dong code list/);
});

test("the next day brings new deals, cancellations and withdrawals", async () => {
  ministry.deals = [{ floor: 1 }, { floor: 2 }];
  await run();
  ministry.deals = [
    { floor: 1, canceled: true },
    { floor: 3 },
    { floor: 4, kind: "OffiTrade" },
  ];
  await run({ today: "2025-06-25" });
  expect(await deals()).toEqual([
    { floor: 1, is_canceled: true, confirmed_on: "2025-06-10" },
    { floor: 3, is_canceled: false, confirmed_on: "2025-06-25" },
    { floor: 4, is_canceled: false, confirmed_on: "2025-06-25" },
  ]);
});

test("a backfill stops at the quota and resumes the next day, down to 2006", async () => {
  const monthsAsked = async (today) => {
    ministry.calls = [];
    await run({ today, since: undefined, dailyQuota: 7 });
    return callsTo("AptTrade").map(({ month }) => Number(month.slice(4)));
  };
  expect(await monthsAsked("2006-09-20")).toEqual([9, 8, 7, 6, 5, 4, 3]);
  expect(await monthsAsked("2006-09-20")).toEqual([]);
  expect(await monthsAsked("2006-09-21")).toEqual([9, 8, 7, 6, 5, 2, 1]);
  expect(callsTo("AptRent")).toEqual([]);
});

test("older months take turns, which finds a late cancellation", async () => {
  ministry.deals = [{ date: "2025-01-10" }];
  await run({ since: "2025-01" });
  ministry.deals[0].canceled = true;
  await run({ since: "2025-01", today: "2025-06-25" });
  expect(await deals()).toMatchObject([{ is_canceled: false }]);
  await run({ since: "2025-01", today: "2025-06-26" });
  expect(await deals()).toMatchObject([
    { is_canceled: true, confirmed_on: "2025-01-10" },
  ]);
});

describe("faults", () => {
  test("a service that refuses the key is asked once, and the others go on", async () => {
    ministry.deals = [{ kind: "RHTrade" }];
    failApartments(200, gatewayError(20));
    expect(await run({ since: "2025-05" })).toMatchObject({
      rows: 1,
      problems: [{ kind: "AptTrade", reason: "key" }],
    });
    expect(callsTo("AptTrade")).toHaveLength(1);
  });

  test("a service that stays down is given up after three months", async () => {
    failApartments(500, "");
    expect((await run({ since: "2025-03" })).problems).toHaveLength(3);
  });

  test.each([
    ["an empty reply", reply([]), 0],
    ["a reply without its items", reply([], { total: 2 }), 1],
    [
      "a first page sent for every page",
      reply([{ floor: 1 }], { total: 2, pageSize: 1 }),
      1,
    ],
    [
      "a reply with renamed tags",
      reply([{ floor: 1 }]).replaceAll("dealAmount", "amount"),
      1,
    ],
  ])("%s erases nothing", async (_, body, complaints) => {
    await database.loadFiles(
      { earlier: reply([{ floor: 1 }, { floor: 2 }]) },
      { asOf: "2025-06-19" },
    );
    failApartments(200, body);
    const { problems, unloaded } = await run();
    expect(await deals()).toHaveLength(2);
    expect([...problems, ...unloaded]).toHaveLength(complaints);
  });
});
