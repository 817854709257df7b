import { useRef, useState } from "react";
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from "react-native";

/** A section is being read once its top is this close to the top of the view. */
const READING_LINE = 80;

/** Ties tabs to the sections of one scroll view, both ways. */
export function useSectionJump<Name extends string>(
  names: Name[],
  first: Name,
) {
  const scroller = useRef<ScrollView>(null);
  // Heights, because a browser reports a view that resizes but not one that only moves.
  const heights = useRef(new Map<Name, number>());
  const [current, setCurrent] = useState(first);

  const topOf = (name: Name) =>
    names
      .slice(0, names.indexOf(name))
      .reduce((top, above) => top + (heights.current.get(above) ?? 0), 0);

  return {
    scroller,
    current,
    measure: (name: Name) => (event: LayoutChangeEvent) =>
      heights.current.set(name, event.nativeEvent.layout.height),
    jumpTo(name: Name) {
      setCurrent(name);
      scroller.current?.scrollTo({ y: topOf(name), animated: false });
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const isAtEnd =
        contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      // The last sections are too short to reach the top, so one that was jumped to stays chosen.
      if (isAtEnd && topOf(current) >= contentOffset.y) return;
      setCurrent(
        names
          .filter((name) => topOf(name) <= contentOffset.y + READING_LINE)
          .at(-1) ?? first,
      );
    },
  };
}
