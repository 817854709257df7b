import type { SearchItem } from "@piljido/domain";
import X from "lucide-react-native/icons/x";
import { FactRow, IconButton } from "../../components";
import { useT } from "../../i18n";
import {
  forgetAllSearches,
  forgetSearch,
  useRecentSearches,
} from "../../stores/recentSearches";
import { ResultGroup } from "./ResultGroup";
import { ResultRow } from "./ResultRow";

const EXAMPLES = [
  ["lot", "역삼동 737"],
  ["road", "세종대로 110"],
  ["station", "강남역"],
  ["zone", "한남3구역"],
  ["initials", "ㅇㅅㄷ → 역삼동"],
] as const;

/** What an empty box shows: recent searches, or the ways to search. */
export function SearchStart({
  onChoose,
}: {
  onChoose: (item: SearchItem) => void;
}) {
  const t = useT();
  const recent = useRecentSearches((state) => state.items);

  if (recent.length === 0) {
    return (
      <ResultGroup title={t("search.examples")}>
        {EXAMPLES.map(([kind, example]) => (
          <FactRow
            key={kind}
            label={t(`search.example.${kind}`)}
            value={example}
          />
        ))}
      </ResultGroup>
    );
  }
  return (
    <ResultGroup
      title={t("search.recent")}
      action={{ label: t("search.clearRecent"), onPress: forgetAllSearches }}
    >
      {recent.map((item) => (
        <ResultRow
          key={`${item.kind}/${item.id}`}
          item={item}
          onPress={() => onChoose(item)}
          actions={
            <IconButton
              icon={X}
              size={18}
              color="muted"
              label={t("search.forget", { name: item.title })}
              onPress={() => forgetSearch(item)}
            />
          }
        />
      ))}
    </ResultGroup>
  );
}
