import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Paging, Read } from "../api";
import { List } from "./List";
import { OfflineBanner } from "./OfflineBanner";
import { PagingFooter, ReadState } from "./ReadState";
import { SPACE, useLayout } from "../theme";

interface Props<Item> {
  read: Read<unknown> & Paging & { items: Item[] };
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Stays in place while the rows load or fail. */
  header: ReactNode;
  empty: ReactNode;
  /** Follows the last page. */
  footer?: ReactNode;
}

export function PagedList<Item>({
  read,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
}: Props<Item>) {
  const { gutter } = useLayout();
  return (
    <>
      <OfflineBanner cachedAt={read.cachedAt} />
      <List
        data={read.items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={read.loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingBottom: SPACE.xxl,
        }}
        ListHeaderComponent={
          <View style={{ paddingTop: SPACE.sm }}>{header}</View>
        }
        ListEmptyComponent={
          <ReadState read={read} banner={false}>
            {() => empty}
          </ReadState>
        }
        ListFooterComponent={
          <>
            <PagingFooter paging={read} />
            {read.more === "none" && read.items.length > 0 && footer}
          </>
        }
      />
    </>
  );
}
