import type { DealDto } from "@piljido/domain";
import type { FlashListProps } from "@shopify/flash-list";
import { useCallback, type ReactElement } from "react";
import type { PagedRead } from "../../api";
import { useT } from "../../i18n";
import { SPACE, useLayout } from "../../theme";
import { List } from "../List";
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
    <List
      data={read.items}
      keyExtractor={idOf}
      getItemType={shapeOf}
      renderItem={renderItem}
      renderScrollComponent={renderScrollComponent}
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
/** Rows of one deal type have much the same lines, so recycling only changes their text. */
const shapeOf = (deal: DealDto) => deal.dealType;
