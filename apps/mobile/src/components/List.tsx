import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/** Otherwise a change of rows scrolls to wherever the first one went. */
const STAY_IN_PLACE = { disabled: true };
/** How far past its edges a list draws rows. In a browser the default is twice a phone's. */
const DRAW_DISTANCE = 250;

/** A size can arrive after the list has shrunk, and FlashList throws if it comes under a row that is gone. */
function Cell({ onLayout, ...rest }: ViewProps) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}

export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={STAY_IN_PLACE}
      drawDistance={DRAW_DISTANCE}
      {...props}
    />
  );
}
