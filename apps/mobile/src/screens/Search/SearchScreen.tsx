import { parseSearchQuery } from "@piljido/domain";
import { useIsFocused } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useState } from "react";
import { ReadState, Screen } from "../../components";
import { useSearch } from "../../hooks/useSearch";
import { useT } from "../../i18n";
import { FoundGroup } from "./FoundGroup";
import { SearchBox } from "./SearchBox";
import { SearchStart } from "./SearchStart";
import { useChooseResult } from "./useChooseResult";

export function SearchScreen() {
  const t = useT();
  const choose = useChooseResult();
  const [text, setText] = useState("");
  const [isSubmitted, setSubmitted] = useState(false);
  const { typed, query, read } = useSearch(text);

  // The Search key opens a sole result, and otherwise leaves the choice to the user.
  const isSettled = useIsFocused() && query === typed && !read.isFetching;
  useEffect(() => {
    if (!isSubmitted || !isSettled) return;
    setSubmitted(false);
    const [first, second] =
      read.data?.groups.flatMap((group) => group.items) ?? [];
    if (first && !second) choose(first);
  }, [isSubmitted, isSettled, read.data, choose]);

  function edit(newText: string) {
    setText(newText);
    setSubmitted(false);
  }

  // A lot that is mistyped, merged or not loaded can still be looked for on the map.
  const place = parseSearchQuery(query).lots.at(-1)?.place;

  return (
    <Screen
      back
      scroll
      title={
        <SearchBox
          value={text}
          onChange={edit}
          onSubmit={() => setSubmitted(true)}
        />
      }
    >
      {typed && query ? (
        <ReadState
          read={read}
          empty={{
            when: ({ groups }) => groups.length === 0,
            icon: SearchX,
            title: t("search.none", { query }),
            message: t("search.noneAdvice"),
            action: place
              ? {
                  label: t("search.instead", { place }),
                  onPress: () => edit(place),
                }
              : undefined,
          }}
        >
          {({ groups }) =>
            groups.map((group, index) => (
              <FoundGroup
                key={group.kind}
                group={group}
                query={query}
                folds={index < groups.length - 1}
                onChoose={choose}
              />
            ))
          }
        </ReadState>
      ) : (
        <SearchStart onChoose={choose} />
      )}
    </Screen>
  );
}
