import { useState, type ReactElement } from "react";
import { Button } from "../../components";
import { useT } from "../../i18n";

const STEP = 30;

interface Props<Item> {
  items: Item[];
  /** How many show at first. */
  first: number;
  children: (item: Item, index: number) => ReactElement;
}

/** Rows inside a scrolling page, mounted a few at a time: a tower can have hundreds of tenants. */
export function GrowingList<Item>({ items, first, children }: Props<Item>) {
  const t = useT();
  const [shown, setShown] = useState(first);
  const rest = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {rest > 0 && (
        <Button
          variant="plain"
          label={t("parcel.showMore", { rest })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
