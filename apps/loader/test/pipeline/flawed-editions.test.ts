import { headedCsv } from "@piljido/file-writers";
import { expect, it } from "vitest";
import { lot, shopList, square } from "../buildings/files.js";
import { useDatabase } from "../harness.js";
import { lsmd } from "../land/files.js";

const database = useDatabase();

it("closes no shop whose row was rejected", async () => {
  const elsewhere = { 지번코드: lot(2) };
  await database.loadFiles({ "shops_202503.csv": shopList({}, {}, elsewhere) });
  const newer = { "shops_202506.csv": shopList({}, { 경도: "?" }) };
  await database.loadFiles(newer);
  expect(
    await database.query("SELECT id FROM shop WHERE closed_on IS NOT NULL"),
  ).toEqual([{ id: "MA2" }]);
  expect((await database.loadFiles(newer)).changed).toBe(false);
});

it("lifts no plan whose row was rejected", async () => {
  const plans = (데이터기준일자, ...relations) =>
    headedCsv(
      relations.map((저촉여부, index) => ({
        고유번호: lot(1),
        용도지역지구코드: `UQA12${index}`,
        용도지역지구명: `${index}구역`,
        저촉여부,
        데이터기준일자,
      })),
    );
  await database.loadFiles([plans("2024-01-01", "포함", "저촉")]);
  const { rejections } = await database.loadFiles([
    plans("2025-01-01", "포함", "?"),
  ]);
  expect(rejections).toHaveLength(1);
  expect(await database.query("SELECT FROM land_plan")).toHaveLength(2);
});

it("lets no future date in a file's name outrank later editions", async () => {
  await database.loadFiles(lsmd("209901", { [lot(1)]: square(127, 37.5) }));
  await database.loadFiles(lsmd("202606", { [lot(1)]: square(127.01, 37.5) }));
  expect(await database.query("SELECT ST_X(point) AS lng FROM parcel")).toEqual(
    [{ lng: expect.closeTo(127.0101, 4) }],
  );
});
