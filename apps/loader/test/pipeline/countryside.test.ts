import { dealDownload, shapefile } from "@piljido/file-writers";
import { expect, it } from "vitest";
import { numberedFields, square, titles } from "../buildings/files.js";
import { codeList, reply } from "../deals/files.js";
import { useDatabase } from "../harness.js";

const database = useDatabase();

it.each([
  ["4199025021", "경기도 한뫼군", "솔내읍 새터리", "경기도 한뫼군"],
  [
    "4399131022",
    "충청북도 한결시 들녘구",
    "가람면 윗말리",
    "충청북도 한결들녘구",
  ],
  ["5199033021", "강원특별자치도 높재군", "가람면 윗말리", "강원도 높재군"],
  ["3611019900", "세종특별자치시", "나루동", "세종특별자치시 "],
  ["3611049021", "세종특별자치시", "솔내면 새터리", "세종특별자치시"],
])(
  "places masked deals in %s %s %s, once from both CSV and API",
  async (code, district, dong, spelling) => {
    const [field, hill] = [`${code}100710002`, `${code}200710002`];
    const lot = (pnu, category, lng) => ({
      fields: numberedFields(26, {
        1: pnu,
        2: code,
        3: `${district} ${dong}`,
        8: 2025,
        11: category,
        12: 1653,
        26: "2025-05-31",
      }),
      rings: square(lng, 36.6),
    });
    const inDistrict = (kind) => ({ kind, district: code.slice(0, 5) });
    const { rejections, warnings } = await database.loadFiles({
      codes: codeList([code, `${district} ${dong}`]),
      ...shapefile(
        "lots",
        [lot(field, "대", 127.3), lot(hill, "임야", 127.301)],
        { srid: 5186 },
      ),
      titles: titles({
        8: code.slice(0, 5),
        9: code.slice(5),
        11: "0071",
        12: "0002",
        25: 1653,
        28: 98.76,
        34: "01000",
      }),
      land: reply(
        [{ dong, lot: "산7*", area: 1653, tags: { jimok: "임야" } }],
        inDistrict("LandTrade"),
      ),
      house: reply(
        [
          {
            dong,
            lot: "7*",
            area: 98.76,
            year: 1990,
            tags: { plottageAr: 1653 },
          },
        ],
        inDistrict("SHTrade"),
      ),
      download: dealDownload(
        {
          kind: "토지(매매)",
          from: "2025-06-01",
          to: "2025-06-30",
          province: "전체",
        },
        [
          {
            시군구: `${spelling} ${dong}`,
            번지: "산7*",
            지목: "임야",
            계약면적: "1,653.00",
            계약년월: 202506,
            계약일: 10,
            "거래금액(만원)": "85,000",
          },
        ],
      ),
    });
    expect([rejections, warnings]).toEqual([[], []]);
    expect(
      await database.query(
        "SELECT pnu, property_type, on_map FROM deal ORDER BY pnu",
      ),
    ).toEqual([
      { pnu: field, property_type: "detached", on_map: true },
      { pnu: hill, property_type: "land", on_map: true },
    ]);
  },
);
