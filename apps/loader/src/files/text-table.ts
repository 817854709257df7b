import iconv from "iconv-lite";
import Papa from "papaparse";
import { FileError } from "../errors.js";
import { ENCODING_SAMPLE_BYTES, encodingOf } from "./encoding.js";
import { checkSize } from "./limits.js";
import { openBytes, readHead, type SourceFile } from "./source-file.js";
import {
  HEAD_ROWS,
  isBlank,
  isFooter,
  type Table,
  type TableRow,
} from "./table.js";

const SEPARATORS = [",", "\t", "|", ";"];

/** The separator that splits the most lines into the same, large number of cells. Titles and free text do not. */
function separatorOf(sample: string): string {
  const lines = sample
    .split(/[\r\n]+/, HEAD_ROWS)
    .map((line) => line.replace(/"[^"]*"/g, ""));
  const scores = SEPARATORS.map((separator) => {
    const uses = lines.map((line) => line.split(separator).length - 1);
    return Math.max(
      ...uses.map(
        (count) => count * uses.filter((other) => other === count).length,
      ),
    );
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ",";
}

const UNDECODED = "\ufffd";

/** One broken cell is a name that its source cut within a letter. */
function encodingFault(cells: string[]): string | undefined {
  return cells.filter((cell) => cell.includes(UNDECODED)).length > 1
    ? "its text is garbled, or in another encoding than the file's first rows"
    : undefined;
}

/** Where nearly all rows are equally wide, a shorter one has lost a cell. 0 where empty last cells are left out. */
function fullWidthOf(head: string[][]): number {
  const widths = head
    .map((cells) => cells.length)
    .filter((width) => width > 1)
    .sort((a, b) => a - b);
  const lowTenth = widths[Math.floor(widths.length / 10)] ?? 0;
  return widths.length >= 10 && lowTenth === widths.at(-1) ? lowTenth : 0;
}

function tidy(text: string): string {
  return text.replace(/\r+\n|\r/g, "\n").normalize("NFC");
}

/** The file's text in pieces that end at a line end, then whatever follows the last one. */
async function* wholeLines(
  file: SourceFile,
  encoding: string,
): AsyncGenerator<{ text: string; isLast: boolean }> {
  const decoder = iconv.getDecoder(encoding);
  let rest = "";
  for await (const chunk of openBytes(file) as AsyncIterable<Buffer>) {
    rest += decoder.write(chunk);
    const end =
      rest.lastIndexOf("\n") + 1 || rest.lastIndexOf("\r", rest.length - 2) + 1;
    yield { text: tidy(rest.slice(0, end)), isLast: false };
    rest = rest.slice(end);
    checkSize("row", rest.length);
  }
  yield {
    text: tidy(rest + (decoder.end() ?? "")).replace("\x1a", ""),
    isLast: true,
  };
}

async function* parseRows(
  file: SourceFile,
  encoding: string,
  config: Papa.ParseConfig,
  fullWidth: number,
): AsyncGenerator<TableRow[]> {
  let unfinished = "";
  let line = 1;
  let width = 0;
  for await (const piece of wholeLines(file, encoding)) {
    const text = unfinished + piece.text;
    const { data, errors, meta } = new Papa.Parser(config).parse(
      text,
      0,
      !piece.isLast,
    ) as Papa.ParseResult<string[]>;
    const hasUndecoded = text.includes(UNDECODED);
    const rows: TableRow[] = [];
    for (const [index, cells] of data.entries()) {
      // A stray quote swallows the rows after it, so they could not be accounted for.
      if (index === errors[0]?.row)
        throw new FileError(
          `line ${line} has an unclosed quote; the file is damaged or cut off`,
        );
      if (!isBlank(cells)) {
        if (piece.isLast && cells.length < width && !isFooter(cells))
          throw new FileError(`the file is cut off in line ${line}`);
        const fault =
          cells.length < fullWidth
            ? `it has ${cells.length} cells but the other rows have ${fullWidth}`
            : hasUndecoded
              ? encodingFault(cells)
              : undefined;
        rows.push({ line, cells, fault });
        width = cells.length;
      }
      line++;
      for (const cell of cells)
        if (cell.includes("\n")) line += cell.split("\n").length - 1;
    }
    unfinished = text.slice(meta.cursor);
    checkSize("row", unfinished.length);
    yield rows;
  }
}

export async function openTextTable(file: SourceFile): Promise<Table> {
  const bytes = await readHead(file, ENCODING_SAMPLE_BYTES);
  const encoding = encodingOf(bytes);
  const sample = tidy(iconv.decode(bytes, encoding));
  const delimiter = separatorOf(sample);
  // The register's bulk files use "|" and never quote, so a quote mark in them is only text.
  const fastMode =
    delimiter === "|" && !sample.includes('"|"') ? true : undefined;
  const head = Papa.parse<string[]>(sample, {
    delimiter,
    fastMode,
    skipEmptyLines: "greedy",
  }).data;
  return {
    head: head
      .slice(0, file.size > bytes.length ? -1 : undefined)
      .slice(0, HEAD_ROWS),
    batches: () =>
      parseRows(
        file,
        encoding,
        { delimiter, fastMode, newline: "\n" },
        fullWidthOf(head),
      ),
  };
}
