import type { IsoDate, SourceCredit } from "@piljido/domain";
import { RowError } from "../../errors.js";
import { editionInName } from "../../files/edition.js";
import type { Dataset, TableReader } from "../../reading/dataset.js";
import type { Output } from "../../reading/output.js";
import { discreetly, discreetTable } from "../discreetly.js";
import { pastDate } from "../past-dates.js";
import { readReply } from "./api-reply.js";
import {
  HEADINGS,
  registerPnu,
  type Field,
  type RegisterRow,
} from "./fields.js";

/** How much of the register a file holds: all of a region, all of each lot in it, or one page of a reply. */
type Extent = "region" | "lots" | "page";

interface FileFacts {
  extent: Extent;
  downloadedOn: IsoDate | null;
}

export interface Origin extends FileFacts {
  pnu: string;
  /** When the register last wrote the record. */
  edition: IsoDate | null;
}

interface RegisterLayout {
  title: string;
  source: SourceCredit;
  /** The fields that tell it from the layouts tried after it. */
  marks: Field[];
  /** The bulk file has no header. `lotAt` is the first of its five lot columns. */
  bulk: {
    width: number;
    lotAt: number;
    positions: Partial<Record<Field, number>>;
  };
  read(row: RegisterRow, origin: Origin, out: Output): void;
}

const LOT_FIELDS: Field[] = ["sigunguCd", "bjdongCd", "platGbCd", "bun", "ji"];

function readRow(
  layout: RegisterLayout,
  row: RegisterRow,
  { extent, downloadedOn }: FileFacts,
  out: Output,
): void {
  discreetly(() => {
    const pnu = registerPnu(
      `${row.sigunguCd}${row.bjdongCd}`,
      row.platGbCd,
      row.bun,
      row.ji,
    );
    const edition = pastDate(row.crtnDay);
    layout.read(row, { pnu, edition, extent, downloadedOn }, out);
    out.dated(edition);
  });
}

function openBulk(
  layout: RegisterLayout,
  head: string[][],
  downloadedOn: IsoDate | null,
): TableReader | null {
  const { lotAt, positions } = layout.bulk;
  const endsInSeparator = head.every(
    (cells) => cells.length === layout.bulk.width + 1 && cells.at(-1) === "",
  );
  const width = layout.bulk.width + (endsInSeparator ? 1 : 0);
  const fits = (cells: string[]) =>
    cells.length === width &&
    /^ ?\d{5}, ?\d{5}$/.test(cells.slice(lotAt, lotAt + 2).join());
  if (!head.some(fits)) return null;
  const columns = [
    ...LOT_FIELDS.map((field, index) => [field, lotAt + index] as const),
    ...Object.entries(positions),
  ];
  return {
    skip: 0,
    read(cells, out) {
      if (cells.length !== width)
        throw new RowError(
          `it has ${cells.length} cells but the layout has ${width}`,
        );
      const row: Partial<Record<string, string>> = {};
      for (const [field, index] of columns) row[field] = cells[index]?.trim();
      readRow(layout, row, { extent: "region", downloadedOn }, out);
    },
  };
}

/** One table of 건축HUB in its three forms: a download with headings, a bulk file and a saved API reply. */
export function registerDatasets(layout: RegisterLayout): Dataset[] {
  const { title, source, marks } = layout;
  const telling = [...LOT_FIELDS, ...marks];
  const download = discreetTable({
    title,
    source,
    required: Object.fromEntries(
      telling.map((field) => [field, HEADINGS[field]]),
    ),
    optional: HEADINGS,
    read: (row, out, downloadedOn) =>
      readRow(layout, row, { extent: "lots", downloadedOn }, out),
  });
  return [
    {
      ...download,
      format: "table",
      open: (head, file) =>
        download.open(head, file) ??
        openBulk(layout, head, editionInName(file.name)),
    },
    {
      format: "xml",
      title: `${title} (API)`,
      source,
      open(head, file) {
        if (!telling.every((field) => head.includes(`<${field}`))) return null;
        return async (out) => {
          const { items, isPartial } = await readReply(file);
          const extent = isPartial ? "page" : "lots";
          for (const [index, item] of items.entries())
            out.row(
              index + 1,
              () => readRow(layout, item, { extent, downloadedOn: null }, out),
              LOT_FIELDS.map((field) => item[field]),
            );
        };
      },
    },
  ];
}
