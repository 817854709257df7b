import type { DealDto } from "@piljido/domain";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useCallback, type ReactElement } from "react";
import type { PagedRead } from "../../api";
import { useT } from "../../i18n";
import { SPACE, useLayout } from "../../theme";
import { ListEnd } from "../ListEnd";
import { DealRow } from "./DealRow";

interface Props extends Pick<FlashListProps<DealDto>, "renderScrollComponent"> {
  read: PagedRead<"deals">;
  /** Names each deal's lot. */
  place?: boolean;
  /** Scrolls with the rows, and stays while they load. */
  header?: ReactElement;
  /** Side padding, where it is not the screen's. */
  inset?: number;
}

/** A paged list of deals with its loading, empty and failed states. The Offline banner is the parent's. */
export function DealList({
  read,
  place,
  header,
  inset,
  renderScrollComponent,
}: Props) {
  const t = useT();
  const { gutter } = useLayout();
  const renderItem = useCallback(
    ({ item }: { item: DealDto }) => <DealRow deal={item} place={place} />,
    [place],
  );
  return (
    <FlashList
      data={read.items}
      keyExtractor={idOf}
      renderItem={renderItem}
      renderScrollComponent={renderScrollComponent}
      // Otherwise a change of filter scrolls to wherever the first row went.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={read.loadMore}
      onEndReachedThreshold={2}
      contentContainerStyle={{
        paddingHorizontal: inset ?? gutter,
        paddingBottom: SPACE.xxl,
      }}
      ListHeaderComponent={header}
      ListFooterComponent={
        <ListEnd
          read={read}
          empty={{
            title: t("parcel.deal.none"),
            message: t("parcel.deal.noneAdvice"),
          }}
        />
      }
    />
  );
}

const idOf = (deal: DealDto) => deal.id;
