import { defineStrings } from "../defineStrings";

export const saved = defineStrings({
  en: {
    bookmarkAdded: "Bookmark saved",
    bookmarkDeleted: "Bookmark deleted",
    presetDeleted: "Preset deleted",
  },
  ko: {
    bookmarkAdded: "북마크에 저장했어요",
    bookmarkDeleted: "북마크를 삭제했어요",
    presetDeleted: "필터를 삭제했어요",
  },
});
