export interface AuditTable {
  title: string;
  rows: Record<string, string | number | null>[];
  note?: string;
}

export function printTable({ title, rows, note }: AuditTable): void {
  console.log(`\n${title}`);
  if (rows.length > 0) console.table(rows);
  else console.log("None are loaded.");
  if (note) console.log(note);
}
