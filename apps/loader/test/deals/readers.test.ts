import * as xlsx from "@e965/xlsx";
import { describe, expect, test } from "vitest";
import {
  download,
  downloadText,
  EVERY_TYPE,
  gatewayError,
  reply,
  withoutPreamble,
} from "./files.js";
import { read } from "./read.js";

const OLD_HEADER =
  "시군구,번지,본번,부번,단지명,전용면적(㎡),계약년월,계약일,거래금액(만원),층,건축년도,도로명";
const oldLayout = (day = "2") =>
  `${OLD_HEADER}\n경기도 한뫼새벌구 솔재동,12,0012,0000,솔빛,59.7,202112,${day},"      17,700",3,1999,솔재로\n`;

describe("one deal in every form", () => {
  test.each(EVERY_TYPE)(
    "%s %o is a %s %s",
    async (kind, fields, propertyType, dealType) => {
      const fromApi = await read(reply([fields], { kind }));
      expect(fromApi).toMatchObject([
        {
          kind,
          property_type: propertyType,
          deal_type: dealType,
          price_won: 850_000_000,
          area_m2: 59.7,
          contract_date: "2025-06-10",
          lot_key: "100120000",
        },
      ]);
      const text = downloadText([fields], { kind });
      const workbook = xlsx.write(xlsx.read(text, { type: "string" }), {
        type: "buffer",
        bookType: "xlsx",
      });
      for (const file of [
        download([fields], { kind }),
        withoutPreamble(text),
        workbook,
      ])
        expect(await read(file)).toEqual(fromApi);
    },
  );

  test("keeps its id from release to release", async () => {
    expect((await read(reply([{}])))[0].id_stem).toMatchInlineSnapshot(
      `"19fedbdf3c931f5e"`,
    );
  });

  test("a leased house has one id, though only the download masks a lot for it", async () => {
    const [api] = await read(reply([{ house: "다가구" }], { kind: "SHRent" }));
    const [file] = await read(
      download([{ lot: "1**", house: "단독다가구" }], { kind: "SHRent" }),
    );
    expect([api.readable_lot, file.readable_lot, file.id_stem]).toEqual([
      null,
      "1**",
      api.id_stem,
    ]);
  });

  test("a share sale keeps its id when its floor area is restated", async () => {
    const [whole, share] = await read(
      download(
        [
          { share: true, area: 44_000 },
          { share: true, area: 3.1 },
        ],
        { kind: "NrgTrade" },
      ),
    );
    expect(share.id_stem).toBe(whole.id_stem);
  });

  test("lease terms read alike, and a negative earlier deposit is unknown", async () => {
    const tags = {
      contractTerm: "25.07~27.10",
      contractType: "갱신",
      useRRRight: "사용",
      preDeposit: "-500",
      preMonthlyRent: "35",
    };
    const cells = {
      계약기간: "202507~202710",
      계약구분: "갱신",
      "갱신요구권 사용": "사용",
      "종전계약 월세(만원)": "35",
    };
    for (const write of [reply, download])
      expect(
        await read(write([{ tags, cells }], { kind: "AptRent" })),
      ).toMatchObject([
        {
          lease_start: "2025-07",
          lease_end: "2027-10",
          is_renewal: true,
          used_renewal_right: true,
          previous_deposit_won: null,
          previous_rent_won: 350_000,
        },
      ]);
  });
});

describe("values", () => {
  test("a price of over ten trillion won stays exact", async () => {
    expect((await read(reply([{ price: 1_052_284_023 }])))[0].price_won).toBe(
      10_522_840_230_000,
    );
  });

  test("an owner's name is dropped, and an escaped name is decoded", async () => {
    const [owned, escaped] = await read(
      reply([{ name: "김철수외2인" }, { name: "S&amp;K타워" }]),
    );
    expect([owned.building_name, escaped.building_name]).toEqual([
      null,
      "S&K타워",
    ]);
  });

  test("a lot that became a date is restored from its number columns", async () => {
    const [row] = await read(
      download([
        {
          lot: "09월 13일",
          cells: { 본번: 13, 부번: 9, 도로명: "솔재로12길 3-1" },
        },
      ]),
    );
    expect([row.readable_lot, row.road_name]).toEqual(["13-9", "솔재로12길"]);
  });

  test.each([
    ["경기도", "한뫼군", "솔재면 새내리"],
    ["세종특별자치시", "", "솔재읍 새내리"],
    ["경기도", "한뫼시 새벌구", "솔재읍 새내리"],
    ["서울특별시", "가람구", "새내로2가"],
  ])("%s %s %s gives its dong", async (province, district, dong) => {
    expect(
      (await read(download([{ dong }], { province, district })))[0].dong_name,
    ).toBe(dong);
  });

  test("the layout before 2024 takes its type from its conditions or its name", async () => {
    const expected = {
      price_won: 177_000_000,
      contract_date: "2021-12-02",
      is_canceled: false,
    };
    expect(
      await read(`실거래구분 : 아파트(매매)\n${oldLayout()}`),
    ).toMatchObject([{ ...expected, kind: "AptTrade" }]);
    expect(await read(oldLayout(), "오피스텔.csv")).toMatchObject([
      { ...expected, kind: "OffiTrade" },
    ]);
  });

  test.each(["000", "00"])("result code %s is a success", async (code) => {
    expect(await read(reply([{}], { code }))).toHaveLength(1);
  });
});

test.each([
  [/error reply 30: the key is not registered/, gatewayError(30)],
  [/error reply 22: the daily quota is spent/, reply([], { code: "22" })],
  [/cut off/, reply([{}, {}]).slice(0, -150)],
  [
    /document type/,
    reply([{ name: "&a;" }]).replace(
      "<response>",
      '<!DOCTYPE r [<!ENTITY a "x">]><response>',
    ),
  ],
  [/cut off/, reply([{}]).split("<dealYear>")[0]],
  [/cut off before its first deal/, downloadText([{}]).split("시군구 :")[0]],
  [
    /has no 계약년월 column/,
    downloadText([{}]).replace("계약년월", "계약연월"),
  ],
  [/several replies/, reply([{}]) + reply([{}])],
  [
    /retired in 2024/,
    "<response><body><items><item><거래금액>1</거래금액></item></items></body></response>",
  ],
  [/presale rights/, reply([{ tags: { ownershipGbn: "분" } }])],
  [
    /presale rights/,
    downloadText([{}]).replace("아파트(매매)", "분양입주권(매매)"),
  ],
  [/2017 layout/, oldLayout("11~20")],
  [/apartments or officetels/, oldLayout()],
  [/no 번지 column/, downloadText([{}]).replace('"번지"', '"메모"')],
  [/misplaced comma/, reply([{ tags: { dealAmount: "31,0000000" } }])],
  [/not above zero/, reply([{ price: 0 }])],
  [/not a possible day/, reply([{ date: "2025-02-30" }])],
  [/in the future/, reply([{ date: "2099-01-01" }])],
  [/does not name a district and a dong/, download([{ dong: "" }])],
])("refuses with %s", async (cause, content) => {
  await expect(read(content)).rejects.toThrow(cause);
});
