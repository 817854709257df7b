import { isoDate, type IsoDate } from "@piljido/domain";
import type { Output } from "../../reading/output.js";
import { readInteger, readPositive } from "../../values/numbers.js";
import { withoutOwnerNames } from "../../values/owner-names.js";
import { required, textOrNull } from "../../values/text.js";
import { derivedId } from "../../collections.js";
import { readBlock, readFloorLabel, readHo, readRecordKey } from "../labels.js";
import { floorOf, requiredKey, type RegisterRow } from "../register/fields.js";
import type { Origin } from "../register/layout.js";
import { UNIT_PRICES, UNITS } from "./stages.js";
import { HOUSING_KINDS, typeOfUse } from "./unit-type.js";

/** The register names each block's building, as in `가람아파트 제214동`. */
const TRAILING_BLOCK = /\s?(?:제\s?)?\d+동$/;

export function readUnitLabels(
  name: string | undefined,
  block: string | undefined,
  ho: string | undefined,
) {
  return {
    complex_name:
      withoutOwnerNames(textOrNull(name))?.replace(TRAILING_BLOCK, "") || null,
    block: readBlock(block),
    ho: required(readHo(ho), "the unit's number (호명)"),
  };
}

/** Gives the unit's key. */
export function stageRegisterUnit(
  row: RegisterRow,
  { pnu, edition }: Origin,
  out: Output,
): string {
  const key = requiredKey(row.mgmBldrgstPk);
  out.put(UNITS, {
    pnu,
    record_key: key,
    register_key: key,
    source: "register",
    property_type: typeOfUse(row.mainPurpsCd),
    floor: floorOf(row),
    edition,
    ...readUnitLabels(row.bldNm, row.dongNm, row.hoNm),
  });
  return key;
}

export function stagePrice(
  pnu: string,
  recordKey: string,
  day: IsoDate | null,
  won: string | undefined,
  out: Output,
): void {
  const edition = required(day, "the price's date");
  const price = readInteger(won, "the price") ?? 0;
  out.put(UNIT_PRICES, {
    pnu,
    record_key: recordKey,
    year: Number(edition.slice(0, 4)),
    won: required(price > 0 ? price : null, "the price"),
    edition,
  });
}

/** The headings that both lists of official prices have. */
export const PRICE_HEADINGS = {
  year: ["기준연도", "기준년도"],
  block: "동명",
  ho: "호명",
  area: "전용면적",
  won: "공시가격",
};

type PriceRow = Record<keyof typeof PRICE_HEADINGS, string> &
  Partial<Record<"month" | "kind" | "name" | "floor" | "registerKey", string>>;

export function stagePricedUnit(pnu: string, row: PriceRow, out: Output): void {
  const unit = {
    ...readUnitLabels(row.name, row.block, row.ho),
    floor: readFloorLabel(row.floor),
    area_m2: readPositive(row.area, "the exclusive area"),
  };
  const edition = isoDate(
    readInteger(row.year, "the year") ?? NaN,
    readInteger(row.month, "the month") ?? 1,
    1,
  );
  const record_key = derivedId("prices", unit);
  out.put(UNITS, {
    pnu,
    record_key,
    source: "prices",
    property_type: HOUSING_KINDS[row.kind ?? ""],
    register_key: readRecordKey(row.registerKey),
    edition,
    ...unit,
  });
  stagePrice(pnu, record_key, edition, row.won, out);
  out.dated(edition);
}
