import { groupDigits, shownPerPyeong, toPyeong } from "@piljido/domain";
import type { ParcelDto, ParcelHistory, ZoneSummaryDto } from "@piljido/domain";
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

export type SharedZone = Pick<
  ZoneSummaryDto,
  | "id"
  | "name"
  | "sido"
  | "district"
  | "projectType"
  | "stage"
  | "status"
  | "areaM2"
  | "totalHouseholds"
>;

function areaText(areaM2: number, words: Wording): string {
  const shown = (size: number) => groupDigits(Number(size.toFixed(1)));
  return words.area(shown(areaM2), shown(toPyeong(areaM2)));
}

function latestSale({ deals }: ParcelHistory, words: Wording): Figure | null {
  const sale = deals.items.find(
    (deal) =>
      deal.dealType === "sale" && deal.status === "active" && !deal.isShare,
  );
  if (!sale) return null;
  const notes = [sale.contractDate, words.propertyType[sale.propertyType]];
  if (sale.areaM2) notes.push(areaText(sale.areaM2, words));
  if (sale.placement === "inferred") notes.push(words.inferred);
  return { label: words.latestSale, value: words.amount(sale.priceWon), notes };
}

function averageSale(
  { averages }: ParcelHistory,
  words: Wording,
): Figure | null {
  const average = averages.find(({ dealType }) => dealType === "sale");
  if (!average) return null;
  const { from, to } = average.period;
  return {
    label: words.average,
    value: words.amount(shownPerPyeong(average.wonPerPyeong)),
    notes: [
      words.propertyType[average.propertyType],
      words.basis[average.basis],
      words.sales(average.count),
      from === to ? to : `${from} ~ ${to}`,
    ],
  };
}

export function parcelCard(parcel: ParcelDto, words: Wording): Card {
  const assessed = parcel.assessedPrices.at(-1);
  const zone = parcel.zones.find(({ id }) => id === parcel.zoneId);
  const figures: (Figure | null)[] = [
    latestSale(parcel.history, words),
    averageSale(parcel.history, words),
    {
      label: words.landArea,
      value: areaText(parcel.areaM2, words),
      notes: parcel.areaIsRegistered ? [] : [words.measured],
    },
    assessed
      ? {
          label: words.assessed,
          value: words.amount(assessed.wonPerM2),
          notes: [String(assessed.year)],
        }
      : null,
    parcel.landUse ? { label: words.zoning, value: parcel.landUse } : null,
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

export function zoneCard(zone: SharedZone, words: Wording): Card {
  return {
    title: zone.name,
    subtitle: `${zone.sido} ${zone.district}`,
    figures: [
      {
        label: words.currentStage,
        value: words.stage[zone.stage],
        notes: zone.status === "active" ? [] : [words.status[zone.status]],
      },
      { label: words.project, value: words.projectType[zone.projectType] },
      {
        label: words.households,
        value:
          zone.totalHouseholds === null
            ? words.notDisclosed
            : groupDigits(zone.totalHouseholds),
      },
      {
        label: words.zoneArea,
        value:
          zone.areaM2 === null
            ? words.notDisclosed
            : areaText(zone.areaM2, words),
      },
    ],
  };
}
