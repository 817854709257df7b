import { describe, expect, test } from "vitest";
import { useDatabase } from "../harness.js";
import {
  CODES,
  download,
  downloadText,
  reply,
  withoutPreamble,
} from "./files.js";

const database = useDatabase();
const load = (files, day, complete = false) =>
  database.loadFiles(
    { "codes.csv": CODES, ...[files].flat() },
    { asOf: `2025-${day}`, complete },
  );
const loadComplete = (files, day) => load(files, day, true);
const shown = (columns) =>
  database.query(`SELECT ${columns} FROM deal ORDER BY floor, id`);
const floors = async () => (await shown("floor")).map(({ floor }) => floor);
const onFloors = (...list) => list.map((floor) => ({ floor }));

describe("equal rows", () => {
  test("from CSV and API are one deal, and a second load writes nothing", async () => {
    const files = [download([{ block: "101" }]), reply([{ name: "솔빛" }])];
    await load(files, "06-20");
    expect(await shown("block, building_name")).toEqual([
      { block: "101", building_name: "솔빛" },
    ]);
    expect((await load(files, "06-20")).changed).toBe(false);
  });

  test("stay apart within a file and overlap between files", async () => {
    await load([reply([{}, {}]), reply([{}, {}, {}])], "06-20");
    expect((await shown("id")).map(({ id }) => id.slice(16))).toEqual([
      "-1",
      "-2",
      "-3",
    ]);
  });

  const page = (number) =>
    reply([{}, {}], { page: number, pageSize: 2, total: 4 });

  test("add up over the pages of one reply, but not over copies of a page", async () => {
    await load([page(1), page(2), page(2)], "06-20");
    expect(await floors()).toHaveLength(4);
  });

  test("add up when the pages come in separate loads", async () => {
    for (const number of [2, 1]) await load(page(number), "06-20");
    expect((await load(page(2), "06-20")).changed).toBe(false);
    expect(await floors()).toHaveLength(4);
  });

  test("keep their own details when a twin joins them", async () => {
    await load(reply([{ block: "105" }]), "06-20");
    await load(
      reply(["101", "105", "109"].map((block) => ({ block }))),
      "06-21",
    );
    const blocks = (await shown("block")).map(({ block }) => block);
    expect([blocks[0], blocks.toSorted()]).toEqual([
      "105",
      ["101", "105", "109"],
    ]);
  });
});

describe("a late cancellation", () => {
  test("updates the deal, and an older pull does not undo it", async () => {
    await load(reply([{}]), "06-20");
    const [{ id }] = await shown("id");
    await load(reply([{ canceled: true }]), "06-26");
    await loadComplete(reply([{}]), "06-21");
    expect(await shown("id, is_canceled, canceled_on")).toEqual([
      { id, is_canceled: true, canceled_on: "2025-06-24" },
    ]);
  });

  test("never cancels its live twin", async () => {
    await load(reply([{ block: "101" }]), "06-20");
    await load(reply([{}, { canceled: true }]), "06-25");
    await load(reply([{ canceled: true }], { total: 2, pageSize: 1 }), "06-26");
    await load(reply([{ block: "101" }, { canceled: true }]), "06-27");
    expect(await shown("is_canceled")).toEqual([
      { is_canceled: true },
      { is_canceled: false },
    ]);
    await loadComplete(reply([{ block: "101" }]), "06-28");
    expect(await shown("is_canceled")).toEqual([{ is_canceled: false }]);
  });
});

test("a newer value wins, while a blank or an older one only fills gaps", async () => {
  await load(reply([{ name: "하늘", block: "101" }]), "06-20");
  await load(reply([{ name: "가온" }]), "06-26");
  await load(reply([{ name: "누리", year: 1999 }]), "06-22");
  expect(await shown("building_name, block, build_year")).toEqual([
    { building_name: "가온", block: "101", build_year: 1999 },
  ]);
});

describe("a missing row", () => {
  test("is withdrawn by a newer complete pull, and returns under its id", async () => {
    await loadComplete(reply(onFloors(1, 2)), "06-20");
    const ids = await shown("id");
    await loadComplete(reply(onFloors(1)), "06-26");
    await loadComplete(reply(onFloors(1, 2)), "06-22");
    expect(await floors()).toEqual([1]);
    expect(
      await database.query(
        "SELECT withdrawn_on FROM deal_source WHERE floor = 2",
      ),
    ).toEqual([{ withdrawn_on: "2025-06-26" }]);
    expect(await database.query("SELECT deals FROM dong_summary")).toEqual([
      { deals: 1 },
    ]);
    await loadComplete(reply(onFloors(1, 2)), "06-27");
    expect(await shown("id")).toEqual(ids);
  });

  test.each([
    ["a load that is not complete", reply(onFloors(1)), "06-26", false],
    ["an older pull", reply(onFloors(1)), "06-15", true],
    [
      "a partial page",
      reply(onFloors(1), { total: 2, pageSize: 1 }),
      "06-26",
      true,
    ],
    ["an empty reply", reply([]), "06-26", true],
    ["an empty download", download([]), "06-26", true],
    [
      "a pull with a rejected row",
      reply([{ floor: 1 }, { floor: 2, price: 0 }]),
      "06-26",
      true,
    ],
    [
      "a download filtered by area",
      downloadText(onFloors(1)).replace("면적 : 전체", "면적 : 60㎡이하"),
      "06-26",
      true,
    ],
    [
      "a download filtered by price",
      downloadText(onFloors(1)).replace(
        "금액선택 : 전체",
        "금액선택 : 1 ~ 90000",
      ),
      "06-26",
      true,
    ],
    [
      "another kind's pull",
      reply(onFloors(1), { kind: "AptRent" }),
      "06-26",
      true,
    ],
    [
      "another district's pull",
      reply(onFloors(1), { district: "11980" }),
      "06-26",
      true,
    ],
  ])("outlasts %s", async (_, file, day, complete) => {
    await load(reply(onFloors(1, 2)), "06-20");
    await load(file, day, complete);
    expect(await floors()).toContain(2);
  });

  const spread = [
    { floor: 1, date: "2025-06-05" },
    { floor: 2, date: "2025-06-10" },
    { floor: 3, date: "2025-06-12" },
    { floor: 4, date: "2025-06-15" },
    { floor: 5, date: "2025-06-12", dong: "솔재동" },
  ];
  const narrow = downloadText([spread[1], spread[3]], {
    from: "2025-06-06",
    to: "2025-06-15",
  });

  test.each([
    ["its stated days", narrow, [1, 2, 4]],
    [
      "its stated dong",
      narrow.replace("읍면동 : 전체", "읍면동 : 새내동"),
      [1, 2, 4, 5],
    ],
    [
      "its own rows' dongs and days, without conditions",
      withoutPreamble(narrow),
      [1, 2, 4, 5],
    ],
    [
      "its own rows' dongs and days, under false conditions",
      narrow.replace("시군구 : 가람구", "시군구 : 누리구"),
      [1, 2, 4, 5],
    ],
  ])("is withdrawn by a download only within %s", async (_, file, left) => {
    await load(reply(spread), "06-20");
    await loadComplete(file, "06-26");
    expect(await floors()).toEqual(left);
  });

  test("stays, with a warning, when most of a busy month is missing", async () => {
    await load(
      reply(Array.from({ length: 20 }, (_, index) => ({ floor: index + 1 }))),
      "06-20",
    );
    const { warnings } = await loadComplete(reply(onFloors(1, 2)), "06-26");
    expect(await floors()).toHaveLength(20);
    expect(warnings).toContainEqual(
      expect.stringContaining("AptTrade 11990 2025-06 lacks 18 of its 20"),
    );
  });
});

describe("confirmedAt", () => {
  const whole = reply(onFloors(1));
  const june = { floor: 2, date: "2025-06-12" };
  test.each([
    [
      "is the load's day within seven days of the last",
      whole,
      "06-20",
      june,
      "06-27",
      "06-27",
    ],
    [
      "is the load's day in a month that has just begun",
      whole,
      "06-29",
      { floor: 2, date: "2025-07-01" },
      "07-02",
      "07-02",
    ],
    [
      "is the contract date after a longer gap",
      whole,
      "06-20",
      june,
      "06-28",
      "06-12",
    ],
    [
      "is the contract date after a partial page",
      reply(onFloors(1), { total: 5 }),
      "06-20",
      june,
      "06-21",
      "06-12",
    ],
    [
      "is the contract date after another kind",
      reply(onFloors(1), { kind: "RHTrade" }),
      "06-20",
      june,
      "06-21",
      "06-12",
    ],
    [
      "is the contract date after another district",
      reply(onFloors(1), { district: "11980" }),
      "06-20",
      june,
      "06-21",
      "06-12",
    ],
    [
      "is the contract date in a backfilled month",
      whole,
      "06-20",
      { floor: 2, date: "2025-05-30" },
      "06-21",
      "05-30",
    ],
    [
      "is the load's day for a contract 90 days old",
      whole,
      "09-09",
      june,
      "09-10",
      "09-10",
    ],
    [
      "is the contract date for an older one",
      whole,
      "09-09",
      june,
      "09-11",
      "06-12",
    ],
  ])("%s", async (_, first, firstDay, deal, secondDay, expected) => {
    await load(first, firstDay);
    await load(reply([deal]), secondDay);
    expect(await shown("confirmed_on")).toEqual([
      { confirmed_on: "2025-06-10" },
      { confirmed_on: `2025-${expected}` },
    ]);
  });
});
