import { groupDigits, shownPerPyeong, toPyeong } from "@piljido/domain";
import type {
  DealDto,
  ParcelDto,
  PriceFigure,
  ZoneSummaryDto,
} from "@piljido/domain";
import type { Wording } from "./wording.js";

export interface Figure {
  label: string;
  value: string;
  /** What the value is made of. */
  notes?: string[];
}

/** What a shared page says. The first figure is its headline. */
export interface Card {
  title: string;
  subtitle: string;
  figures: Figure[];
}

function areaText(areaM2: number, words: Wording): string {
  const shown = (size: number) => groupDigits(Number(size.toFixed(1)));
  return words.area(shown(areaM2), shown(toPyeong(areaM2)));
}

function latestSale(sale: DealDto, words: Wording): Figure {
  const notes = [sale.contractDate, words.propertyType[sale.propertyType]];
  const basis = sale.pricesPerPyeong[0]?.basis;
  const areaM2 = basis === "landArea" ? sale.landAreaM2 : sale.areaM2;
  if (basis && areaM2)
    notes.push(`${words.basis[basis]} ${areaText(areaM2, words)}`);
  if (sale.placement === "inferred") notes.push(words.inferred);
  return { label: words.latestSale, value: words.amount(sale.priceWon), notes };
}

function madeOf(
  { count, period: { from, to } }: Pick<PriceFigure, "count" | "period">,
  words: Wording,
): string[] {
  return [words.sales(count), from === to ? to : `${from} ~ ${to}`];
}

function perPyeong(
  label: string,
  price: PriceFigure | null | undefined,
  words: Wording,
): Figure | null {
  if (!price) return null;
  return {
    label,
    value: words.amount(shownPerPyeong(price.wonPerPyeong)),
    notes: [
      words.propertyType[price.propertyType],
      words.basis[price.basis],
      ...madeOf(price, words),
    ],
  };
}

export function parcelCard(
  parcel: ParcelDto,
  sale: DealDto | null,
  words: Wording,
): Card {
  const assessed = parcel.assessedPrices.at(-1);
  const zone = parcel.zones.find(({ id }) => id === parcel.zoneId);
  const figures: (Figure | null)[] = [
    sale && latestSale(sale, words),
    perPyeong(
      words.average,
      parcel.history.averages.find(({ dealType }) => dealType === "sale"),
      words,
    ),
    assessed
      ? {
          label: words.assessed,
          value: words.amount(assessed.wonPerM2),
          notes: [String(assessed.year)],
        }
      : null,
    {
      label: words.landArea,
      value: areaText(parcel.areaM2, words),
      notes: parcel.areaIsRegistered ? [] : [words.measured],
    },
    parcel.landUse
      ? { label: words.zoning, value: words.zoningName(parcel.landUse) }
      : null,
    zone
      ? {
          label: words.zone,
          value: zone.name,
          notes: [words.stage[zone.stage], words.status[zone.status]],
        }
      : null,
    parcel.retiredOn ? { label: words.retired, value: parcel.retiredOn } : null,
  ];
  return {
    title: parcel.name ? `${parcel.lotLabel} ${parcel.name}` : parcel.lotLabel,
    subtitle: parcel.address,
    figures: figures.filter((figure) => figure !== null),
  };
}

export function zoneCard(zone: ZoneSummaryDto, words: Wording): Card {
  const { investmentScale: typical, totalHouseholds, areaM2 } = zone;
  const figures: (Figure | null)[] = [
    {
      label: words.currentStage,
      value: words.stage[zone.stage],
      notes: zone.status === "active" ? [] : [words.status[zone.status]],
    },
    typical && {
      label: words.medianSale,
      value: words.amount(typical.won),
      notes: [
        words.propertyType[typical.propertyType],
        ...madeOf(typical, words),
      ],
    },
    perPyeong(words.medianPerPyeong, zone.pricePerPyeong, words),
    { label: words.project, value: words.projectType[zone.projectType] },
    {
      label: words.households,
      value:
        totalHouseholds === null
          ? words.notDisclosed
          : groupDigits(totalHouseholds),
    },
    {
      label: words.zoneArea,
      value: areaM2 === null ? words.notDisclosed : areaText(areaM2, words),
    },
  ];
  return {
    title: zone.name,
    subtitle: `${zone.sido} ${zone.district}`,
    figures: figures.filter((figure) => figure !== null),
  };
}
