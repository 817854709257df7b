import type { CellObject } from "@e965/xlsx";
import { FileError, messageOf } from "../errors.js";
import { numberText } from "../values/numbers.js";
import { readWhole, type SourceFile } from "./source-file.js";
import { HEAD_ROWS, isBlank, type Table } from "./table.js";
import { checkUnpackedWorkbook } from "./zip.js";

function textOf(cell: CellObject | undefined): string {
  if (cell?.t === "e") return "#ERROR";
  if (typeof cell?.v === "number") return numberText(cell.v);
  return cell?.v instanceof Date
    ? cell.v.toISOString().slice(0, 10)
    : String(cell?.v ?? "").normalize("NFC");
}

/** Each sheet of an XLSX or XLS file that has any rows. Date cells read as `YYYY-MM-DD`. */
export async function openSheets(
  file: SourceFile,
  isZipped: boolean,
): Promise<Table[]> {
  const bytes = await readWhole(file, "workbook");
  if (isZipped) await checkUnpackedWorkbook(bytes);
  const xlsx = await import("@e965/xlsx");
  let sheets;
  try {
    sheets = xlsx.read(bytes, {
      dense: true,
      cellDates: true,
      UTC: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    }).Sheets;
  } catch (error) {
    throw new FileError(
      `it is not a readable workbook, and a zip inside a zip must be unpacked first (${messageOf(error)})`,
    );
  }
  return Object.values(sheets).flatMap((sheet) => {
    const rows = (sheet["!data"] ?? [])
      .map((cells, index) => ({
        line: index + 1,
        cells: Array.from(cells, textOf),
      }))
      .filter(({ cells }) => !isBlank(cells));
    return rows.length > 0
      ? [
          {
            head: rows.slice(0, HEAD_ROWS).map(({ cells }) => cells),
            batches: () => [rows],
          },
        ]
      : [];
  });
}
