export { DealList } from "./DealList";
export { DealRow } from "./DealRow";
export { ExportDealsButton } from "./ExportDealsButton";
