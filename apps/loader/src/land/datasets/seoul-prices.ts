import { quoted, RowError } from "../../errors.js";
import { headedDataset } from "../../reading/columns.js";
import { parsePartialDate } from "../../values/dates.js";
import { stageLot, YEAR_HEADINGS } from "../lot-datasets.js";
import { seoulSource } from "../sources.js";

function readMonth(cell: string): string | undefined {
  const month = parsePartialDate(cell)?.split("-")[1];
  if (cell && !month)
    throw new RowError(
      `기준년월 ${quoted(cell)} names no month; write it as 2024-01-01`,
    );
  return month;
}

export const seoulPrices = headedDataset({
  title: "Seoul land prices",
  source: seoulSource(
    "seoul-land-prices",
    { ko: "서울시 개별공시지가", en: "Seoul's assessed land prices" },
    "OA-1180/F",
  ),
  required: {
    pnu: "토지코드",
    year: YEAR_HEADINGS,
    price: ["공시지가(원/㎡)", "공시지가"],
  },
  optional: {
    sido: "시도명",
    district: "시군구명",
    dong: "법정동명",
    main: "본번",
    sub: "부번",
    baseDate: "기준년월",
  },
  read(row, out, edition) {
    const { pnu, year, price, sido, district, dong } = row;
    const record = {
      pnu,
      label: `${row.main}-${row.sub}`,
      year,
      price,
      month: readMonth(row.baseDate),
      dongName: district && dong && `${sido} ${district} ${dong}`,
    };
    stageLot(record, out, edition);
  },
});
