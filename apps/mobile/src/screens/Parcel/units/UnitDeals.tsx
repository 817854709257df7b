import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import type { DealsQuery, ParcelDto, UnitSize } from "@piljido/domain";
import { useState } from "react";
import { usePagedRead } from "../../../api";
import { Footnote, Section } from "../../../components";
import { DealList, ExportDealsButton } from "../../../components/deals";
import { useT } from "../../../i18n";
import { PANEL_INSET, useSheet } from "../panelContext";
import { SizeFacts } from "./SizeFacts";
import { keyOf, sizeByKey } from "./sizes";
import { UnitFilters, type UnitChoice } from "./UnitFilters";

interface Props {
  parcel: ParcelDto;
  sizes: UnitSize[];
  /** The size to start on. */
  first: UnitSize;
  onSizeChange: (size: UnitSize | undefined) => void;
}

export function UnitDeals({
  parcel: { pnu, name, lotLabel },
  sizes,
  first,
  onSizeChange,
}: Props) {
  const t = useT();
  const sheet = useSheet();
  const SheetScroller = useBottomSheetScrollableCreator();
  const [choice, choose] = useState<UnitChoice>({
    type: first.propertyType,
    sizeKey: keyOf(first),
    dealType: "all",
  });

  function change(next: UnitChoice) {
    choose(next);
    onSizeChange(sizeByKey(sizes, next.sizeKey));
  }

  const size = sizeByKey(sizes, choice.sizeKey);
  const query: DealsQuery = {
    pnu,
    types: [choice.type],
    ...(choice.dealType !== "all" && { dealTypes: [choice.dealType] }),
    ...(size && { areaMin: size.areaMin, areaMax: size.areaMax }),
  };
  const read = usePagedRead("deals", query);

  return (
    <DealList
      read={read}
      inset={PANEL_INSET}
      renderScrollComponent={sheet ? SheetScroller : undefined}
      header={
        <>
          <UnitFilters sizes={sizes} choice={choice} onChange={change} />
          {size ? (
            <SizeFacts pnu={pnu} size={size} />
          ) : (
            <Footnote>{t("parcel.units.chooseSize")}</Footnote>
          )}
          {!!read.data?.total && (
            <Section
              title={t("parcel.history.deals")}
              note={t("common.deals", { count: read.data.total })}
              trailing={
                <ExportDealsButton
                  query={query}
                  title={t("parcel.history.dealsOf", {
                    place: name ?? lotLabel,
                  })}
                />
              }
            />
          )}
        </>
      }
    />
  );
}
