export { failureOf, type Backend, type FailureKind } from "./backend";
export type { Loaded, Reader } from "./reader";
export { useIsOffline, useReader } from "./ReaderProvider";
export type { Read } from "./readState";
export type { Params, Reply, Route } from "./routes";
export { usePagedRead, type PagedRead, type Paging } from "./usePagedRead";
export { useRead } from "./useRead";
