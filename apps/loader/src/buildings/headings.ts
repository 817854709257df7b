/** A table's head with the units taken off its headings, which come and go between editions: `연면적(㎡)`. */
export function withoutUnits(head: string[][]): string[][] {
  return head.map((row) =>
    row.map((cell) =>
      cell.normalize("NFKC").replace(/\((?:m2?|%|세대|가구|대|원)\)\s*$/i, ""),
    ),
  );
}
