import { FileError } from "../../errors.js";
import { WGS84 } from "../../files/projection.js";
import { readPnu, required, textOrNull } from "../../values/text.js";
import { discreetTable } from "../discreetly.js";
import { readBlock, readFloorLabel, readRoadAddress } from "../labels.js";
import { SHOP_LIST } from "../sources.js";
import { readPoint } from "../themes/read-point.js";
import { shopTheme } from "../themes/shop-theme.js";
import { SHOPS } from "../themes/stages.js";

const CODE_BEFORE_2023 = /^[A-Z]\d\d[A-Z]\d\d$/;

export const shops = discreetTable({
  title: "Shops",
  source: SHOP_LIST,
  required: {
    id: "상가업소번호",
    name: "상호명",
    code: "상권업종소분류코드",
    category: "상권업종소분류명",
    pnu: "지번코드",
  },
  optional: {
    address: "지번주소",
    branch: "지점명",
    road: "도로명주소",
    block: "동정보",
    floor: "층정보",
    lng: "경도",
    lat: "위도",
  },
  read(row, out, edition) {
    const code = row.code.toUpperCase();
    if (CODE_BEFORE_2023.test(code))
      throw new FileError(
        "its trade codes are those from before 2023; download a current edition",
      );
    out.put(SHOPS, {
      id: required(textOrNull(row.id), "the shop's number"),
      pnu: readPnu(row.pnu, row.address.split(" ").at(-1)),
      name: `${required(textOrNull(row.name), "the shop's name")} ${textOrNull(row.branch) ?? ""}`.trim(),
      category: required(textOrNull(row.category), "the shop's trade"),
      theme: shopTheme(code) ?? "",
      floor: readFloorLabel(row.floor),
      block: readBlock(row.block),
      road_address: readRoadAddress(row.road)?.address,
      point: readPoint(row.lng, row.lat, WGS84),
      edition,
    });
    out.dated(edition);
  },
});
