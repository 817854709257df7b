import { useBookmarks } from "../stores/bookmarks";

/** Bookmarked items are evicted last, and map cells first, since a few pans could push out every detail. */
export function worthOf(url: string): number {
  if (url.includes("bbox=")) return 0;
  const id = /(?:\/parcels\/|\/zones\/|[?&]pnu=|[?&]zoneId=)([^/?&]+)/.exec(
    url,
  )?.[1];
  if (id === undefined) return 1;
  const targetId = decodeURIComponent(id);
  return useBookmarks
    .getState()
    .items.some((item) => item.targetId === targetId)
    ? 2
    : 1;
}
