import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import type { Loaded } from "./reader";
import { useIsOffline, useReader } from "./ReaderProvider";
import { readStateOf, type Read } from "./readState";
import type { Params, Reply, Route } from "./routes";

export interface ReadOptions {
  /** Goes on showing the last reply while one for new parameters loads. */
  keepPrevious?: boolean;
}

/** Reads a route for a screen. Null parameters ask for nothing. */
export function useRead<Name extends Route>(
  route: Name,
  params: Params<Name> | null,
  { keepPrevious }: ReadOptions = {},
): Read<Reply<Name>> {
  const reader = useReader();
  const query = useQuery<Loaded<Reply<Name>>>(
    params
      ? {
          ...reader.queryOf(route, params),
          placeholderData: keepPrevious ? keepPreviousData : undefined,
        }
      : { queryKey: [route], queryFn: skipToken },
  );
  return readStateOf(route, query.data, query, useIsOffline());
}
