import { isUtf8 } from "node:buffer";
import { basename } from "node:path";
import { FileError, quoted, RowError } from "../../errors.js";
import { readWhole } from "../../files/source-file.js";
import type { DocumentDataset } from "../../reading/dataset.js";
import type { Output } from "../../reading/output.js";
import { required, textOrNull } from "../../values/text.js";
import { parseReply, textOf, type ApiReply } from "../api-reply.js";
import { DEAL_KINDS, MINISTRY_SOURCE, type DealKind } from "../kinds.js";
import { lastDayOf } from "../months.js";
import { stageDeal } from "../stage-deal.js";
import { PAGES, RANGES } from "../stages.js";
import { kindOfItems, reportOf } from "./reply-items.js";

const KNOWN_CONTENT = /<dealYear>|<OpenAPI_ServiceResponse>/;
const RETIRED_CONTENT = /<(거래금액|보증금액|보증금)>/;
const REQUEST_IN_NAME =
  /([A-Za-z]+?)(?:Dev)?_(\d{5})_(20\d{2})(0[1-9]|1[0-2])(?!\d)/;

function putMonth(
  out: Output,
  kind: DealKind,
  district: string,
  month: string,
  certainty: { is_unfiltered: boolean; is_exact: boolean },
): void {
  out.put(RANGES, {
    kind,
    scope: district,
    first_day: `${month}-01`,
    last_day: lastDayOf(month),
    ...certainty,
  });
}

/** Only its name tells what an empty reply answers. It counts as a visit, and never withdraws. */
function stageEmptyReply(fileName: string, out: Output): void {
  const [, service, district, year, month] =
    REQUEST_IN_NAME.exec(fileName) ?? [];
  const kind = DEAL_KINDS.find((name) => name === service);
  if (kind && district)
    putMonth(out, kind, district, `${year}-${month}`, {
      is_unfiltered: true,
      is_exact: false,
    });
}

function stageItems(
  { items, page, pageSize, total }: ApiReply,
  fileName: string,
  out: Output,
): void {
  const kind = kindOfItems(items, fileName);
  const requests = new Map<string, [district: string, month: string]>();
  for (const [index, item] of items.entries()) {
    out.row(index + 1, () => {
      const district = textOf(item, "sggCd");
      if (!/^\d{5}$/.test(district))
        throw new RowError(`district code ${quoted(district)} is not 5 digits`);
      const dongName = required(
        textOrNull(textOf(item, "umdNm")),
        "the dong",
      ).replace(/\s+/g, " ");
      const isFlaggedCanceled = textOf(item, "cdealType").toUpperCase() === "O";
      const origin = {
        kind,
        place: `${district} ${dongName}`,
        dongName,
        isFlaggedCanceled,
      };
      const month = stageDeal(reportOf(item), origin, out).slice(0, 7);
      requests.set(district + month, [district, month]);
    });
  }

  // A true reply answers for one district and month.
  const isAsSent =
    requests.size === 1 && total !== null && items.length <= total;
  for (const [district, month] of requests.values())
    putMonth(out, kind, district, month, {
      is_unfiltered: isAsSent,
      is_exact: isAsSent,
    });
  if (isAsSent && items.length < total)
    out.put(PAGES, {
      reply: [kind, ...requests.keys(), total, pageSize].join(),
      page,
      items: items.length,
      total,
    });
}

export const savedReply: DocumentDataset = {
  format: "xml",
  title: "deals, API reply",
  source: MINISTRY_SOURCE,
  open(head, file) {
    const opening = head.toString();
    if (RETIRED_CONTENT.test(opening))
      throw new FileError(
        "it comes from the deal API that was retired in 2024; fetch the month again",
      );
    const hasNoItems =
      opening.includes("<resultCode>") && !opening.includes("</item>");
    if (!KNOWN_CONTENT.test(opening) && !hasNoItems) return null;

    return async (out) => {
      const bytes = await readWhole(file, "XML reply");
      const reply = parseReply(bytes.toString().normalize("NFC"));
      if (!isUtf8(bytes))
        throw new FileError(
          "it is not in UTF-8, as the API sends it; save it again as UTF-8",
        );
      if (reply.items.length > 0) stageItems(reply, basename(file.name), out);
      else if (reply.total === 0) stageEmptyReply(basename(file.name), out);
    };
  },
};
