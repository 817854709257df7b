export { printedLoad } from "./commands/printed-load.js";
export { load, type LoadOptions } from "./pipeline/load.js";
export type { FileReport, LoadReport, Rejection } from "./pipeline/report.js";
