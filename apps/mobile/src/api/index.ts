export { failureOf } from "./backend";
export { useIsOffline, useReader } from "./ReaderProvider";
export type { Read } from "./readState";
export type { Params, Reply } from "./routes";
export { usePagedRead, type PagedRead, type Paging } from "./usePagedRead";
export { useRead } from "./useRead";
