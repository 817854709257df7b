import { quoted, RowError } from "../../errors.js";
import { headedDataset } from "../../reading/columns.js";
import { readDate } from "../../values/dates.js";
import { required } from "../../values/text.js";
import { parseAddress } from "../join/addresses.js";
import { creditOf } from "../sources.js";
import { LAND_PERMITS } from "../stages.js";

const source = creditOf("land-permits");

export const landPermits = headedDataset({
  title: source.name.en,
  source,
  required: { district: "SGG_CD", address: "ADDRESS", date: "HNDL_YMD" },
  optional: { decision: "JOB_GBN_NM" },
  read(row, out) {
    if (row.decision && row.decision !== "허가")
      throw new RowError(`the permit was not granted (${row.decision})`);
    if (!/^\d{5}$/.test(row.district))
      throw new RowError(
        `district code ${quoted(row.district)} is not 5 digits`,
      );
    const address = parseAddress(row.address);
    if (!address?.lotKey)
      throw new RowError(`address ${quoted(row.address)} names no lot`);
    const date = required(readDate(row.date, "permit date"), "the permit date");
    out.put(LAND_PERMITS, {
      district_code: row.district,
      place_name: address.dong,
      lot_key: address.lotKey,
      granted_on: date,
    });
    out.dated(date);
  },
});
