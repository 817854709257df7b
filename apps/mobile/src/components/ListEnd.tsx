import type { Paging, Read } from "../api";
import type { EmptyStateProps } from "./EmptyState";
import { PagingFooter, ReadState } from "./ReadState";

interface Props {
  read: Read<{ total: number }> & Paging;
  empty: EmptyStateProps;
}

/** A list's footer that draws all its states, so that filters in the header stay in place. */
export function ListEnd({ read, empty }: Props) {
  return (
    <ReadState
      read={read}
      banner={false}
      empty={{ ...empty, when: ({ total }) => total === 0 }}
    >
      {() => <PagingFooter paging={read} />}
    </ReadState>
  );
}
