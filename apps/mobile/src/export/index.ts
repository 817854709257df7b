export type { Cell, Table } from "./csv";
export { ExportButton, ExportRefusal } from "./ExportButton";
