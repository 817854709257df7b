import { mkdtemp, rm, symlink, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { utils, write } from "@e965/xlsx";
import { cp949, csv, shapefile } from "@piljido/file-writers";
import fc from "fast-check";
import { gzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { discover } from "../files/discover.js";
import { headedDataset } from "./columns.js";
import { recognise } from "./recognise.js";

const DATASETS = [
  headedDataset({
    title: "buildings",
    required: { name: "건물명", area: "연면적(㎡)" },
    optional: { note: "비고" },
    read: (row, out) => out.put(row),
  }),
  {
    format: "shapes",
    open: () => (shape, out) => out.put({ ...shape.fields, srid: shape.srid }),
  },
];

/** Every row that the files give, with its line. */
async function read(files, prepare = async () => {}, share) {
  const folder = await mkdtemp(join(tmpdir(), "piljido-test-"));
  try {
    for (const [name, content] of Object.entries(files))
      await writeFile(join(folder, name), content);
    await prepare(folder);
    const found = await discover([folder]);
    if (found.unreadable[0]) throw new Error(found.unreadable[0].cause);
    const rows = [];
    let line;
    const out = {
      read: 0,
      row(at, stageRow) {
        [line, out.read] = [at, out.read + 1];
        stageRow();
      },
      put: (row) => rows.push({ ...row, line }),
    };
    for (const file of found.files)
      await (await recognise({ ...file, share }, DATASETS))?.read(out);
    return rows;
  } finally {
    await rm(folder, { recursive: true });
  }
}

const HEADER = ["건물명", "연면적(㎡)", "비고"];

describe("text tables", () => {
  it("give the same rows however they were saved", async () => {
    const saving = fc.record({
      names: fc.array(
        fc.constantFrom("똠방 빌딩", "더샾, 2차", '"별"관', "가;나", "=1+1"),
        { minLength: 1, maxLength: 6 },
      ),
      delimiter: fc.constantFrom(",", ";", "\t"),
      encoding: fc.constantFrom("cp949", "utf8", "utf16le"),
      lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
      quotes: fc.boolean(),
      above: fc.constantFrom([], [["건축물 현황 조회 결과입니다"], []]),
      zipped: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        saving,
        async ({
          names,
          delimiter,
          encoding,
          lineEnd,
          quotes,
          above,
          zipped,
        }) => {
          const rows = names.flatMap((name) => [
            [name, "1,234.5", "서울특별시 새빛구"],
            ["", "", ""],
          ]);
          const text = csv([...above, HEADER, ...rows], {
            delimiter,
            quotes,
          }).replaceAll("\n", lineEnd);
          const bytes = iconv.encode(text, encoding, {
            addBOM: encoding === "utf16le" || quotes,
          });
          const found = await read({
            "download.bin": zipped ? zipSync({ "표제부.csv": bytes }) : bytes,
          });
          expect(found).toEqual(
            names.map((name, index) => ({
              name,
              area: "1,234.5",
              note: "서울특별시 새빛구",
              line: above.length + 2 + 2 * index,
            })),
          );
        },
      ),
      { seed: 20270107, numRuns: 80 },
    );
  });

  it("find the header among mixed line ends", async () => {
    expect(
      await read({ "table.csv": `현황\r\n조건\n${HEADER}\r\n가,1,나\n` }),
    ).toEqual([{ name: "가", area: "1", note: "나", line: 4 }]);
  });

  it.each([
    ["a separator line", `sep=;\n${HEADER.join(";")}\n가;1;\n다;2;\n`],
    [
      "a second title and header",
      `${HEADER}\n가,1,\n\ufeff둘째 현황\n\ufeff${HEADER}\n다,2,\n`,
    ],
    ["footers", `${HEADER}\n가,1,\n다,2,\n합 계,3,\n※ 2024년 기준`],
    ["a data tool's numbers", `${HEADER}\n가,1.0,\n다,="2",\n`],
  ])("give the clean rows despite %s", async (_, text) => {
    expect(await read({ "table.csv": text })).toMatchObject([
      { name: "가", area: "1" },
      { name: "다", area: "2" },
    ]);
  });

  it("keep every row and line number across chunks, with line ends inside cells", async () => {
    const rows = Array.from({ length: 30_000 }, (_, index) => [
      `새빛\n${index}호`,
      index,
      "가나다라마바사",
    ]);
    const found = await read({ "large.csv": cp949(csv([HEADER, ...rows])) });
    expect(found).toEqual(
      rows.map(([name, area, note], index) => ({
        name,
        area: String(area),
        note,
        line: 2 + 2 * index,
      })),
    );
  });

  it.each([
    ["cut off in line 3", `${HEADER}\n가,1,나\n다,2`],
    ["line 2 has an unclosed quote", `${HEADER}\n"가,1,나\n다,2,라\n`],
    ["two columns named 건물명", `${HEADER},건물명\n가,1,나,다\n`],
    ["limit of 1 MB for one row", `${HEADER}\n${"가".repeat(2_000_000)}`],
    ["the file is empty", ""],
    [
      "2 cells but the other rows have 3",
      `${HEADER}\n1,나\n${"가,1,나\n".repeat(10)}`,
    ],
    [
      "line 3 begins a second table",
      `${HEADER}\n가,1,나\n${HEADER.toReversed()}\n다,2,라\n`,
    ],
    [
      'closest to "buildings", but has no 연면적(㎡) column',
      "건물명,넓이,비고\n가,1,나\n",
    ],
    [
      "it is a web page",
      "\n<!DOCTYPE html><html><body>로그인이 필요합니다</body></html>",
    ],
    ["in UTF-16", iconv.encode("<response/>", "utf16le", { addBOM: true })],
    ["packed with gzip", gzipSync(Buffer.from(`${HEADER}\n`))],
    [
      "another encoding",
      Buffer.concat([
        Buffer.from(`${HEADER}\n${"새빛관,1,본관\n".repeat(2000)}`),
        cp949("누리관,2,별관\n"),
      ]),
    ],
  ])("are declined: %s", async (cause, text) => {
    await expect(read({ "table.csv": text })).rejects.toThrow(cause);
  });
});

it("reads CP949 that is full of syllables which EUC-KR lacks", async () => {
  const rows = await read({
    "a.csv": cp949(`${HEADER}\n${"똠방 더샾,1,\n".repeat(30)}`),
  });
  expect(rows[29].name).toBe("똠방 더샾");
});

describe("workbooks", () => {
  const workbook = (bookType) =>
    write(
      utils.book_new(
        utils.aoa_to_sheet([
          ["현황"],
          [],
          HEADER,
          ["새빛관", 42.5, { t: "n", v: 45293, z: "yyyy-mm-dd" }],
        ]),
      ),
      { type: "buffer", bookType },
    );

  it.each(["xlsx", "biff8"])(
    "read as tables (%s), whatever their name",
    async (bookType) => {
      expect(await read({ "misnamed.csv": workbook(bookType) })).toEqual([
        { name: "새빛관", area: "42.5", note: "2024-01-02", line: 4 },
      ]);
    },
  );

  it("do not pass a rounded number off as a PNU", async () => {
    const sheet = utils.aoa_to_sheet([HEADER, [1.19901010010037e18, 1]]);
    const rows = await read({
      "a.xlsx": write(utils.book_new(sheet), { type: "buffer" }),
    });
    expect(rows).toMatchObject([{ name: "1.19901010010037e+18" }]);
  });

  it("are refused past the size limit", async () => {
    await expect(
      read({ "big.xls": workbook("biff8") }, (folder) =>
        truncate(join(folder, "big.xls"), 30e6),
      ),
    ).rejects.toThrow("limit of 20 MB");
  });
});

describe("shapefiles", () => {
  const rings = [
    [
      [127, 37.5],
      [127.001, 37.5],
      [127.001, 37.501],
      [127, 37.5],
    ],
  ];
  const parts = (options) =>
    shapefile(
      "lots",
      [
        { fields: { 이름: "똠방 대" }, rings },
        { fields: { 이름: "둘째" }, rings },
      ],
      options,
    );

  it.each([
    [5174, "cp949"],
    [5179, "utf8"],
    [5186, "cp949"],
    [4326, "utf8"],
  ])(
    "are read in EPSG:%d and %s, whatever the .cpg claims",
    async (srid, encoding) => {
      const files = {
        ...parts({ srid, encoding }),
        "lots.cpg": Buffer.from("UTF-8"),
      };
      const expected = [
        { 이름: "똠방 대", srid, line: 1 },
        { 이름: "둘째", srid, line: 2 },
      ];
      expect(await read(files)).toEqual(expected);
      expect(await read({ "lots.zip": zipSync(files) })).toEqual(expected);
    },
  );

  it("give each shape once, however many threads share them", async () => {
    const lots = Array.from({ length: 1500 }, (_, index) => ({
      fields: { 이름: `${index}번지`.padEnd(90, "가") },
      rings,
    }));
    const files = { "lots.zip": zipSync(shapefile("lots", lots)) };
    const shares = await Promise.all(
      [0, 1, 2, 3, 4, 5, 6].map((index) =>
        read(files, undefined, { index, of: 7 }),
      ),
    );
    expect(shares.flat()).toEqual(
      lots.map(({ fields }, index) => ({
        ...fields,
        srid: 5186,
        line: index + 1,
      })),
    );
  });

  it("are declined when a part is missing, cut off or damaged", async () => {
    const { "lots.prj": prj, ...withoutPrj } = parts();
    await expect(read(withoutPrj)).rejects.toThrow(".prj is missing");
    await expect(read({ "lots.dbf": withoutPrj["lots.dbf"] })).rejects.toThrow(
      "a .dbf alone has no shapes",
    );
    await expect(
      read({ ...parts(), "lots.shp": withoutPrj["lots.shp"].subarray(0, 150) }),
    ).rejects.toThrow("cut off");

    const single = shapefile("lots", [{ fields: { 이름: "하나" }, rings }]);
    await expect(
      read({ ...parts(), "lots.shp": single["lots.shp"] }),
    ).rejects.toThrow("fewer shapes");
    await expect(
      read({ ...parts(), "lots.dbf": single["lots.dbf"] }),
    ).rejects.toThrow("more shapes");

    const zip = Buffer.from(
      zipSync({ ...withoutPrj, "lots.prj": prj }, { level: 0 }),
    );
    await expect(read({ "lots.zip": zip.subarray(0, 300) })).rejects.toThrow(
      "cannot be opened",
    );
    zip[zip.indexOf(cp949("둘째"))]++;
    await expect(read({ "lots.zip": zip })).rejects.toThrow("checksum");
  });
});

it("reads GeoJSON with a byte order mark or in CP949", async () => {
  const addr = "서울특별시 새빛구 가람동";
  const text = JSON.stringify({
    features: [{ properties: { addr }, geometry: null }],
  });
  for (const content of [`\ufeff${text}`, cp949(text)])
    expect(await read({ "a.json": content })).toMatchObject([{ ADDR: addr }]);
});

it("reads a folder once, however many links lead back to it", async () => {
  const rows = await read(
    { "a.csv": `${HEADER}\n가,1,나\n` },
    async (folder) => {
      for (const name of ["left", "right"])
        await symlink(folder, join(folder, name));
    },
  );
  expect(rows).toHaveLength(1);
});

it("refuses a zip bomb, also one that understates its size", async () => {
  const zip = Buffer.from(zipSync({ "a.csv": Buffer.alloc(40e6, "\n") }));
  await expect(read({ "a.zip": zip })).rejects.toThrow("500 times its size");
  zip.writeUInt32LE(100, zip.lastIndexOf("PK\x01\x02") + 24);
  await expect(read({ "a.zip": zip })).rejects.toThrow("more than it declares");
});
