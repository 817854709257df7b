import BookmarkIcon from "lucide-react-native/icons/bookmark";
import { EmptyState } from "../../components";
import { useT } from "../../i18n";
import { useRootNavigation } from "../../navigation";
import {
  deleteBookmark,
  updateBookmark,
  useBookmarks,
} from "../../stores/bookmarks";
import { BookmarkRow } from "./BookmarkRow";
import { SavedList } from "./SavedList";

export function BookmarkList() {
  const t = useT();
  const navigation = useRootNavigation();
  const bookmarks = useBookmarks((state) => state.items);
  return (
    <SavedList
      items={bookmarks}
      nameOf={(bookmark) => bookmark.label}
      renderRow={(bookmark, actions) => (
        <BookmarkRow bookmark={bookmark} actions={actions} />
      )}
      onRename={({ id }, label) => updateBookmark(id, { label })}
      onDelete={deleteBookmark}
      empty={
        <EmptyState
          icon={BookmarkIcon}
          title={t("saved.noBookmarks")}
          message={t("saved.noBookmarksAdvice")}
          action={{
            label: t("saved.findPlace"),
            onPress: () => navigation.navigate("Search"),
          }}
        />
      }
    />
  );
}
