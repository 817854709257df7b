import { basename } from "node:path";
import { rememberingLast } from "../../collections.js";
import { FileError, quoted, RowError } from "../../errors.js";
import type { TableDataset } from "../../reading/dataset.js";
import { tidyName } from "../../regions/codes.js";
import { businessFamilyOf, kindOf, MINISTRY_SOURCE } from "../kinds.js";
import { isDateLike } from "../reported-lot.js";
import { stageDeal } from "../stage-deal.js";
import {
  findDownloadHeader,
  kindOfDownload,
  OPTIONAL,
  REQUIRED,
} from "./download-layout.js";
import { DownloadRange, readConditions } from "./download-range.js";

const PLACE = /^(\S+(?: \S+){0,2}?) ((?:\S+[읍면] )?\S+)$/;
const DISTRICT_ENDING = /[시군구]$/;

const readPlace = rememberingLast((cell: string) => {
  const [place, district, dongName] = PLACE.exec(tidyName(cell)) ?? [];
  if (!place || !district || !dongName || DISTRICT_ENDING.test(dongName))
    throw new RowError(
      `place ${quoted(cell)} does not name a district and a dong`,
    );
  return { place, district, dongName };
});

/** Unit downloads repeat the lot as two numbers, which a spreadsheet leaves alone. */
function lotOf({
  lot,
  mainNumber,
  subNumber,
}: Record<"lot" | "mainNumber" | "subNumber", string>): string {
  return Number(mainNumber) > 0 && isDateLike(lot)
    ? `${Number(mainNumber)}-${Number(subNumber)}`
    : lot;
}

/** CSV and XLSX files from rt.molit.go.kr, in the layouts before and since 2024. */
export const download: TableDataset = {
  format: "table",
  title: "deals, download",
  source: MINISTRY_SOURCE,
  required: REQUIRED,
  optional: OPTIONAL,
  open(head, file) {
    const header = findDownloadHeader(head);
    if (!header) {
      if (
        readConditions(head.slice(-2)).size > 0 &&
        readConditions(head).has("계약일자")
      )
        throw new FileError(
          "it is a deal download that is cut off before its first deal",
        );
      return null;
    }
    const conditions = readConditions(head.slice(0, header.skip - 1));
    const label = conditions.get("실거래구분") ?? "";
    const fileKind = kindOfDownload(
      head,
      header,
      label,
      basename(file.name).normalize("NFC"),
    );
    let range = new DownloadRange(fileKind, conditions);
    const ranges = [range];

    return {
      skip: header.skip,
      read(cells, out) {
        const row = header.pick(cells);
        const { place, district, dongName } = readPlace(row.place);
        const family = label === "" ? businessFamilyOf(row.buildingUse) : null;
        const kind =
          family && header.has("buildingType")
            ? kindOf(family, false)
            : fileKind;
        row.lot = lotOf(row);
        range.include(
          place,
          district,
          stageDeal(row, { kind, place, dongName }, out),
        );
      },
      restart(titles) {
        const next = readConditions(titles);
        if ((next.get("실거래구분") ?? label) !== label)
          throw new FileError(
            "it joins downloads of different property types; load each as a file of its own",
          );
        ranges.push((range = new DownloadRange(fileKind, next)));
      },
      finish(out) {
        for (const [index, part] of ranges.entries()) {
          if (ranges.slice(0, index).some((earlier) => part.overlaps(earlier)))
            throw new FileError(
              "it joins downloads of the same places and days, which would double deals; load each as a file of its own",
            );
          part.stage(out);
        }
      },
    };
  },
};
