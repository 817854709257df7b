export type { Cell, Table } from "./csv";
export { ExportButton } from "./ExportButton";
export { pagedTable, tableOf, type Column } from "./table";
