import { expect, it } from "vitest";
import {
  readBlock,
  readFloorLabel,
  readHo,
  readRecordKey,
  readRoadAddress,
} from "./labels.js";

it.each([
  ["302동", "302"],
  ["제 302 동", "302"],
  ["0214", "214"],
  ["에이동", "A"],
  ["b동", "B"],
  ["가동", "가"],
  ["상가동", "상가동"],
  ["101동(김철수)", "101"],
  ["0000", null],
  [" ", null],
  ["김철수", null],
])("reads the block %j as %j", (cell, block) => {
  expect(readBlock(cell)).toBe(block);
});

it.each([
  ["1502호", "1502"],
  ["제0205호", "205"],
  ["3층301호", "301"],
  ["2층1호", "2층1"],
  ["비01호", "B01"],
  ["0", null],
])("reads the unit number %j as %j", (cell, ho) => {
  expect(readHo(cell)).toBe(ho);
});

it.each([
  ["1", 1],
  ["01", 1],
  ["12층", 12],
  ["B1", -1],
  ["b02", -2],
  ["지", -1],
  ["반지층", -1],
  ["지하2층", -2],
  ["-1", -1],
  ["201", 2],
  ["B103", -1],
  ["15015", null],
  ["0", null],
  ["-", null],
  ["", null],
])("reads the floor %j as %j", (cell, floor) => {
  expect(readFloorLabel(cell)).toBe(floor);
});

it("keeps a long key as text, and refuses one that a spreadsheet rounded", () => {
  expect(readRecordKey("1000000000000001234567")).toBe(
    "1000000000000001234567",
  );
  expect(readRecordKey("1E+21")).toBeNull();
});

it("cuts a road address after its building number", () => {
  expect(
    readRoadAddress(
      "서울특별시 구로구 새뜰로32번길 12-3 (새뜰동, 김철수 주택)",
    ),
  ).toEqual({
    address: "서울특별시 구로구 새뜰로32번길 12-3",
    road: "새뜰로32번길",
  });
  expect(readRoadAddress(" ")).toBeNull();
});
