import { useIsFocused } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useEffect } from "react";
import { useSnapshot } from "../hooks/useSnapshot";
import { useT } from "../i18n";
import {
  addBookmark,
  deleteBookmark,
  markSeen,
  useBookmarkOf,
} from "../stores/bookmarks";
import type { Target } from "../stores/target";
import { showToast } from "../stores/toast";
import { IconButton } from "./IconButton";

/** It stands wherever its target is open, so it also records that the user has looked. */
export function BookmarkButton({ target }: { target: Target }) {
  const t = useT();
  const bookmark = useBookmarkOf(target);
  const isFocused = useIsFocused();
  const seen = useSnapshot(bookmark && target);
  useEffect(() => {
    if (bookmark && seen && isFocused) markSeen(bookmark, seen);
  }, [bookmark, isFocused, seen]);

  function toggle() {
    if (bookmark) return deleteBookmark(bookmark);
    addBookmark(target);
    showToast(t("saved.bookmarkAdded"));
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={!!bookmark}
      icon={Bookmark}
      label={t("common.bookmark")}
      color={bookmark ? "accent" : "text"}
      filled={!!bookmark}
      onPress={toggle}
    />
  );
}
