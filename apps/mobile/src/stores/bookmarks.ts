import { i18n } from "../i18n/i18n";
import {
  bookmarkSchema,
  type Bookmark,
  type Snapshot,
} from "../storage/schemas";
import { newStamp, persistedList } from "./persisted";
import { labelOf, refOf, snapshotOf, type Target } from "./target";

const list = persistedList("bookmark", bookmarkSchema);

export const {
  useStore: useBookmarks,
  update: updateBookmark,
  restore: restoreBookmarks,
} = list;

export function useBookmarkOf(target: Target): Bookmark | undefined {
  const { targetType, targetId } = refOf(target);
  return useBookmarks(({ items }) =>
    items.find(
      (item) => item.targetType === targetType && item.targetId === targetId,
    ),
  );
}

export function addBookmark(target: Target): void {
  list.put({
    ...newStamp(),
    ...refOf(target),
    label: labelOf(target),
    seen: snapshotOf(target),
  });
}

export function deleteBookmark(bookmark: Bookmark): void {
  list.remove(bookmark, i18n.t("saved.bookmarkDeleted"));
}

export function markSeen(bookmark: Bookmark, seen: Snapshot): void {
  if (JSON.stringify(seen) !== JSON.stringify(bookmark.seen))
    updateBookmark(bookmark.id, { seen });
}
