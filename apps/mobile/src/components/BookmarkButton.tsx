import { useIsFocused } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useEffect } from "react";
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
  useEffect(() => {
    if (bookmark && isFocused) markSeen(bookmark, target);
  }, [bookmark, isFocused, target]);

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
