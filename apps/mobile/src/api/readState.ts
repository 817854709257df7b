import { isExpired } from "../offline/eviction";
import { failureOf, type FailureKind } from "./backend";
import type { Loaded } from "./reader";
import { isLiveOnly, type Route } from "./routes";

/** With neither `data` nor `failure`, it is loading. */
export interface Read<Data> {
  data: Data | undefined;
  /** Set only when there is nothing to show. */
  failure: FailureKind | null;
  /** While offline, when the shown data was fetched; otherwise null. */
  cachedAt: number | null;
  isFetching: boolean;
  retry: () => void;
}

interface QueryState {
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Holds what is still in memory to the same rules as the cache. */
export function readStateOf<Data>(
  route: Route,
  loaded: Loaded<Data> | undefined,
  query: QueryState,
  isOffline: boolean,
): Read<Data> {
  const failure = query.error ? failureOf(query.error) : null;
  const mayShow =
    failure === null || (failure === "unreachable" && !isLiveOnly(route));
  const shown =
    loaded && mayShow && !isExpired(loaded.fetchedAt) ? loaded : undefined;
  return {
    data: shown?.data,
    failure: shown
      ? null
      : (failure ?? (loaded && !query.isFetching ? "unreachable" : null)),
    cachedAt:
      shown && (shown.fromCache || failure || isOffline)
        ? shown.fetchedAt
        : null,
    isFetching: query.isFetching,
    retry: () => void query.refetch(),
  };
}
