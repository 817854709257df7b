import { useRead } from "../api";
import { useDebounced } from "./useDebounced";

const TYPING_PAUSE_MS = 120;

/** Results as the user types. The last ones stay until the next arrive. */
export function useSearch(text: string) {
  const typed = text.normalize().trim();
  const query = useDebounced(typed, TYPING_PAUSE_MS);
  const read = useRead("search", query ? { q: query } : null, {
    keepPrevious: true,
  });
  return { typed, query, read };
}
