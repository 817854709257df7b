import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type InfiniteData,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { freshFor, type Loaded } from "./reader";
import { useIsOffline, useReader } from "./ReaderProvider";
import { readStateOf, type Read } from "./readState";
import { pathOf, type PagedRoute, type Params, type Reply } from "./routes";
import type { ReadOptions } from "./useRead";

export interface Paging {
  more: "none" | "available" | "loading" | "failed";
  /** Safe to call at any time, as from a list's `onEndReached`. */
  loadMore: () => void;
}

type Item<Name extends PagedRoute> = Reply<Name>["items"][number];

/** `data` is the first page, with the total and whatever else the route sends. */
export interface PagedRead<Name extends PagedRoute>
  extends Read<Reply<Name>>, Paging {
  items: Item<Name>[];
}

export function usePagedRead<Name extends PagedRoute>(
  route: Name,
  params: Params<Name> | null,
  { keepPrevious }: ReadOptions = {},
): PagedRead<Name> {
  type Page = Loaded<Reply<Name>>;
  const reader = useReader();
  const query = useInfiniteQuery<
    Page,
    Error,
    InfiniteData<Page>,
    unknown[],
    string | undefined
  >({
    queryKey: [route, "pages", params && pathOf(route, params)],
    queryFn: params
      ? ({ pageParam, signal }) =>
          reader.load(route, { ...params, cursor: pageParam }, signal)
      : skipToken,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.data.nextCursor,
    staleTime: ({ state }) => freshFor(state.data?.pages ?? []),
    placeholderData: keepPrevious && params ? keepPreviousData : undefined,
  });

  const pages = query.data?.pages;
  const first = pages?.[0] && {
    data: pages[0].data,
    fetchedAt: Math.min(...pages.map((page) => page.fetchedAt)),
    fromCache: pages.some((page) => page.fromCache),
  };
  // A later page that fails leaves the earlier ones on screen.
  const error = query.isFetchNextPageError ? null : query.error;
  const read = readStateOf(
    route,
    first,
    { error, isFetching: query.isFetching, refetch: query.refetch },
    useIsOffline(),
  );
  const shownPages = read.data && pages;
  const items = useMemo(
    () => shownPages?.flatMap((page): Item<Name>[] => page.data.items) ?? [],
    [shownPages],
  );

  function more(): Paging["more"] {
    if (!shownPages || !query.hasNextPage) return "none";
    if (query.isFetchingNextPage) return "loading";
    return query.isFetchNextPageError ? "failed" : "available";
  }

  return {
    ...read,
    items,
    more: more(),
    loadMore() {
      if (!query.hasNextPage || query.isFetching) return;
      // Not in the task of the scroll that asked, which has rows to draw.
      setTimeout(() => void query.fetchNextPage({ cancelRefetch: false }));
    },
  };
}
