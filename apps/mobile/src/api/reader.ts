import { notifyManager, QueryClient } from "@tanstack/react-query";
import {
  DEFAULT_CACHE_BYTES,
  deleteCached,
  getCached,
  setCached,
} from "../offline/cache";
import { createConnection } from "../offline/connection";
import { worthOf } from "../offline/worth";
import { failureOf, type Backend } from "./backend";
import {
  isLiveOnly,
  pathOf,
  type Params,
  type Reply,
  type Route,
} from "./routes";

const FRESH_MS = 5 * 60_000;

// By default a reply waits for a timer, and so for the next frame, before a screen hears of it.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export interface Loaded<Data> {
  data: Data;
  /** When the server gave it. */
  fetchedAt: number;
  /** The server was out of reach, so this is the device's copy. */
  fromCache: boolean;
}

/** A copy from the cache is asked for again at the first chance. */
export function freshFor(replies: (Loaded<unknown> | undefined)[]): number {
  return replies.some((reply) => reply?.fromCache) ? 0 : FRESH_MS;
}

async function copyOf<Data>(url: string): Promise<Loaded<Data> | null> {
  const cached = await getCached(url);
  return (
    cached && {
      data: cached.data as Data,
      fetchedAt: cached.savedAt,
      fromCache: true,
    }
  );
}

/** The app's one read path: memory, then the server, then the seven-day cache. */
export function createReader(
  backend: Backend,
  budgetBytes = DEFAULT_CACHE_BYTES,
) {
  const queryClient = new QueryClient({
    // Requests are always tried, and the connection decides when to try again.
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
  const refreshListeners = new Set<() => void>();

  /** Asks again for whatever on screen is stale, cached or failed. */
  function refresh(): void {
    void queryClient.refetchQueries({
      type: "active",
      predicate: (query) => query.isStale() || query.state.status === "error",
    });
    refreshListeners.forEach((listener) => listener());
  }

  const connection = createConnection(
    () =>
      backend.get("health", {}).then(
        () => true,
        (error) => failureOf(error) !== "unreachable",
      ),
    refresh,
  );

  async function load<Name extends Route>(
    route: Name,
    params: Params<Name>,
    signal?: AbortSignal,
  ): Promise<Loaded<Reply<Name>>> {
    const url = backend.urlOf(pathOf(route, params));
    // On a dead connection each request would wait out its timeout. The probe notices the server's return.
    if (connection.store.getState().isOffline) {
      const copy = await copyOf<Reply<Name>>(url);
      if (copy) return copy;
    }
    try {
      const data = await backend.get(route, params, signal);
      if (!isLiveOnly(route)) setCached(url, data, { budgetBytes, worthOf });
      return { data, fetchedAt: Date.now(), fromCache: false };
    } catch (error) {
      const failure = failureOf(error);
      if (failure === "notFound")
        await deleteCached(url).catch(() => undefined);
      if (failure !== "unreachable") throw error;
      connection.reportFailure();
      const copy = await copyOf<Reply<Name>>(url);
      if (!copy) throw error;
      return copy;
    }
  }

  function queryOf<Name extends Route>(route: Name, params: Params<Name>) {
    return {
      queryKey: [route, pathOf(route, params)],
      // Only what will not be cached is worth aborting once nobody is waiting for it.
      queryFn: (context: { signal: AbortSignal }) =>
        load(route, params, isLiveOnly(route) ? context.signal : undefined),
      staleTime: (query: { state: { data?: Loaded<unknown> } }) =>
        freshFor([query.state.data]),
    };
  }

  return {
    queryClient,
    connection,
    refresh,
    load,
    queryOf,
    /** Reads outside React. Equal requests share one call, and a fresh reply is reused. */
    read: <Name extends Route>(
      route: Name,
      params: Params<Name>,
    ): Promise<Loaded<Reply<Name>>> =>
      queryClient.fetchQuery(queryOf(route, params)),
    /** Starts a read that a screen is about to make. */
    readAhead: <Name extends Route>(route: Name, params: Params<Name>) =>
      void queryClient.prefetchQuery(queryOf(route, params)),
    /** Tells callers of `read` when to read again. */
    onRefresh(listener: () => void): () => void {
      refreshListeners.add(listener);
      return () => void refreshListeners.delete(listener);
    },
  };
}

export type Reader = ReturnType<typeof createReader>;
