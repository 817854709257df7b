import {
  lotNumberOf,
  PRICE_BASES,
  shownPerPyeong,
  type DealDto,
} from "@piljido/domain";
import type { TFunction } from "i18next";
import type { Column } from "../../export";
import { isUnitDeal, placementOf } from "./wording";

/** Deals as spreadsheet rows. Amounts and areas are plain numbers, so that they can be summed. */
export function dealColumns(t: TFunction): Column<DealDto>[] {
  const won = (name: string) => t("parcel.export.inWon", { name });
  const m2 = (name: string) => t("parcel.export.inM2", { name });
  const mark = (isSo?: boolean | null) => (isSo ? "Y" : null);
  const isSale = (deal: DealDto) => deal.dealType === "sale";

  return [
    [t("parcel.field.contractDate"), (deal) => deal.contractDate],
    [t("parcel.field.dong"), (deal) => deal.dongName],
    [
      t("parcel.field.lot"),
      (deal) => (deal.pnu ? lotNumberOf(deal.pnu) : deal.reportedLot),
    ],
    [t("parcel.field.pnu"), (deal) => deal.pnu],
    [t("parcel.field.building"), (deal) => deal.buildingName],
    [t("parcel.field.block"), (deal) => deal.block],
    [t("parcel.field.floor"), (deal) => deal.floor],
    [
      t("parcel.field.propertyType"),
      (deal) => t(`terms.propertyType.${deal.propertyType}`),
    ],
    [
      t("parcel.field.dealType"),
      (deal) => t(`terms.dealType.${deal.dealType}`),
    ],
    [t("common.canceled"), (deal) => mark(deal.status === "canceled")],
    [
      won(t("parcel.field.price")),
      (deal) => (isSale(deal) ? deal.priceWon : null),
    ],
    [
      won(t("parcel.field.deposit")),
      (deal) => (isSale(deal) ? null : deal.priceWon),
    ],
    [won(t("terms.dealType.monthly")), (deal) => deal.monthlyRentWon],
    [
      m2(t("terms.basis.exclusiveArea")),
      (deal) => (isUnitDeal(deal) ? deal.areaM2 : null),
    ],
    [m2(t("terms.basis.landShare")), (deal) => deal.landShareM2],
    [m2(t("terms.basis.landArea")), (deal) => deal.landAreaM2],
    [
      m2(t("terms.basis.floorArea")),
      (deal) =>
        isUnitDeal(deal) || deal.propertyType === "land" ? null : deal.areaM2,
    ],
    ...PRICE_BASES.map((basis): Column<DealDto> => [
      won(t(`parcel.perPyeongBy.${basis}`)),
      (deal) => {
        const price = deal.pricesPerPyeong.find((each) => each.basis === basis);
        return price && shownPerPyeong(price.won);
      },
    ]),
    [t("parcel.field.buildYear"), (deal) => deal.buildYear],
    [t("parcel.field.buildingUse"), (deal) => deal.buildingUse],
    [t("parcel.field.zoning"), (deal) => deal.zoning],
    [t("parcel.field.landCategory"), (deal) => deal.landCategory],
    [t("parcel.field.leaseStart"), (deal) => deal.lease?.startMonth],
    [t("parcel.field.leaseEnd"), (deal) => deal.lease?.endMonth],
    [t("parcel.deal.renewal"), (deal) => mark(deal.lease?.isRenewal)],
    [t("parcel.deal.share"), (deal) => mark(deal.isShare)],
    [t("parcel.deal.direct"), (deal) => mark(deal.isDirect)],
    [t("parcel.deal.bulk"), (deal) => mark(deal.isBulk)],
    [t("parcel.field.canceledOn"), (deal) => deal.canceledAt],
    [t("parcel.field.reportedLot"), (deal) => deal.reportedLot],
    [t("parcel.field.placement"), (deal) => placementOf(deal, t)],
  ];
}
