import { SEARCH_KINDS, type SearchDto, type SearchItem } from "@piljido/domain";

export const GROUP_SIZE = 10;

/** How far a result is from what was typed. */
export const DISTANCE = { whole: 0, reworded: 1, start: 2, part: 3 };

export interface Hit {
  item: SearchItem;
  distance: number;
  /** Orders hits of one kind and distance, the lowest first. */
  rank: number;
}

export function groupHits(hits: Hit[]): SearchDto {
  const kindOrder = ({ item }: Hit) => SEARCH_KINDS.indexOf(item.kind);
  const groups = new Map<SearchItem["kind"], SearchItem[]>();
  for (const { item } of [...hits].sort(
    (a, b) =>
      a.distance - b.distance || kindOrder(a) - kindOrder(b) || a.rank - b.rank,
  )) {
    const items = groups.get(item.kind) ?? [];
    if (items.length < GROUP_SIZE && !items.some(({ id }) => id === item.id))
      groups.set(item.kind, [...items, item]);
  }
  return { groups: [...groups].map(([kind, items]) => ({ kind, items })) };
}
