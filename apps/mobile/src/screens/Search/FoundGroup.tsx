import type { SearchDto, SearchItem } from "@piljido/domain";
import { useState } from "react";
import { useT } from "../../i18n";
import { ResultGroup } from "./ResultGroup";
import { ResultRow } from "./ResultRow";

const FOLDED_ROWS = 3;

interface Props {
  group: SearchDto["groups"][number];
  query: string;
  /** Starts with its best rows only, so that it does not push the next group out of sight. */
  folds: boolean;
  onChoose: (item: SearchItem) => void;
}

export function FoundGroup({
  group: { kind, items },
  query,
  folds,
  onChoose,
}: Props) {
  const t = useT();
  const [unfoldedFor, unfoldFor] = useState<string | null>(null);
  const shown =
    folds && unfoldedFor !== query ? items.slice(0, FOLDED_ROWS) : items;
  const rest = items.length - shown.length;
  return (
    <ResultGroup
      title={t(`search.kind.${kind}`)}
      action={
        rest > 0
          ? {
              label: t("search.more", { rest }),
              onPress: () => unfoldFor(query),
            }
          : undefined
      }
    >
      {shown.map((item) => (
        <ResultRow
          key={item.id}
          item={item}
          query={query}
          onPress={() => onChoose(item)}
        />
      ))}
    </ResultGroup>
  );
}
