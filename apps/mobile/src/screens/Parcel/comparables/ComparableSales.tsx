import type { ComparableSale } from "@piljido/domain";
import MapPinned from "lucide-react-native/icons/map-pinned";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { Button, Section, Tag, TagRow } from "../../../components";
import { DealRow } from "../../../components/deals";
import { dealColumns } from "../../../components/deals/dealColumns";
import { ExportButton, tableOf, type Column } from "../../../export";
import { useFormat, useT, type Formatter } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { useRegisterWord } from "../../../i18n/registerWords";
import { highlightPlaces } from "../../../stores/mapSelection";
import { SPACE } from "../../../theme";
import { useFrameOnMap } from "../useFrameOnMap";
import type { Comparison } from "./comparison";
import { DongSalesLink } from "./DongSalesLink";

/** A lot's first sale stands for it on the map. */
function firstOnEachLot(sales: ComparableSale[]): ComparableSale[] {
  return sales.filter(
    (sale) => sale === sales.find(({ deal }) => deal.pnu === sale.deal.pnu),
  );
}

/** Lots are lettered alike in the list and on the map. */
function letterOf({ deal }: ComparableSale, sales: ComparableSale[]): string {
  const index = firstOnEachLot(sales).findIndex(
    (first) => first.deal.pnu === deal.pnu,
  );
  return String.fromCharCode("A".charCodeAt(0) + index);
}

function pinsOf(sales: ComparableSale[], format: Formatter) {
  return firstOnEachLot(sales).map((sale) => ({
    id: sale.deal.id,
    lng: sale.lng,
    lat: sale.lat,
    letter: letterOf(sale, sales),
    label: format.shortDealPrice(sale.deal),
  }));
}

export function ComparableSales({ parcel, subject, rule, sales }: Comparison) {
  const t = useT();
  const format = useFormat();
  const word = useRegisterWord();
  const frameOnMap = useFrameOnMap();
  useEffect(() => {
    highlightPlaces(pinsOf(sales, format));
    return () => highlightPlaces([]);
  }, [sales, format]);

  const criteria = [
    t(`terms.propertyType.${subject.propertyType}`),
    word(subject.zoning) ?? t("parcel.comparables.anyZoning"),
    subject.inRenewalZone ? t("parcel.comparables.inZones") : null,
    `${t(`terms.basis.${subject.basis}`)} ${format.shortArea(subject.areaM2)} ±${format.percent(rule.sizeTolerancePct)}`,
    t("parcel.comparables.within", { distance: format.distance(rule.radiusM) }),
    rule.period && format.period(rule.period),
  ].filter((criterion) => criterion !== null);

  function whyChosen({ deal, meters, sizeDifferencePct: pct }: ComparableSale) {
    return dotted(
      deal.pnu === parcel.pnu
        ? t("parcel.comparables.sameLot")
        : t("parcel.comparables.away", { distance: format.distance(meters) }),
      pct === 0
        ? t("parcel.comparables.sameSize")
        : t(`parcel.comparables.${pct > 0 ? "larger" : "smaller"}`, {
            pct: format.percent(Math.abs(pct)),
          }),
      t(
        `parcel.comparables.${subject.zoning ? "sameTypeAndZoning" : "sameType"}`,
      ),
    );
  }

  function table() {
    const columns: Column<ComparableSale>[] = [
      [t("parcel.comparables.column.pin"), (sale) => letterOf(sale, sales)],
      [t("parcel.comparables.column.distance"), (sale) => sale.meters],
      [
        t("parcel.comparables.column.sizeDifference"),
        (sale) => sale.sizeDifferencePct,
      ],
      ...dealColumns(t).map(([header, cell]): Column<ComparableSale> => [
        header,
        ({ deal }) => cell(deal),
      ]),
    ];
    return tableOf(columns, sales);
  }

  const title = t("parcel.comparables.title");
  return (
    <Section
      title={title}
      trailing={
        sales.length > 0 && (
          <ExportButton name={`${parcel.lotLabel} ${title}`} table={table} />
        )
      }
    >
      <TagRow>
        {criteria.map((criterion) => (
          <Tag key={criterion} label={criterion} />
        ))}
      </TagRow>
      {sales.length > 0 && (
        <Button
          variant="secondary"
          icon={MapPinned}
          label={t("parcel.comparables.showAll")}
          onPress={() => frameOnMap([parcel, ...sales])}
          style={styles.showAll}
        />
      )}
      {sales.map((sale) => (
        <DealRow
          key={sale.deal.id}
          deal={sale.deal}
          place={letterOf(sale, sales)}
          note={whyChosen(sale)}
        />
      ))}
      <DongSalesLink parcel={parcel} type={subject.propertyType} />
    </Section>
  );
}

const styles = StyleSheet.create({ showAll: { marginTop: SPACE.md } });
