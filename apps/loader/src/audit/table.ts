export interface AuditTable {
  title: string;
  rows: Record<string, string | number | null>[];
  note?: string;
}

/** A Hangul syllable takes two of a terminal's columns. */
function widthOf(text: string): number {
  return text.replace(/[가-힣]/g, "  ").length;
}

function aligned(rows: AuditTable["rows"]): string[] {
  const columns = Object.keys(rows[0] ?? {}).map((heading) => {
    const values = rows.map((row) =>
      String(row[heading] ?? "-").replace(/\p{Cc}/gu, " "),
    );
    const isNumeric = values.every((value) => /^[-\d.%]+$/.test(value));
    const cells = [heading, ...values];
    const width = cells.reduce(
      (widest, cell) => Math.max(widest, widthOf(cell)),
      0,
    );
    return cells.map((cell) => {
      const padding = " ".repeat(width - widthOf(cell));
      return isNumeric ? padding + cell : cell + padding;
    });
  });
  return (
    columns[0]?.map((_, line) =>
      columns.map((cells) => cells[line]).join("  "),
    ) ?? ["None are loaded."]
  );
}

export function printTable({ title, rows, note }: AuditTable): void {
  console.log(
    ["", title, ...aligned(rows).map((line) => `  ${line}`)].join("\n"),
  );
  if (note) console.log(note);
}
