import type { RankingTab, ZoneSummaryDto } from "@piljido/domain";
import { dotted } from "../../i18n/dotted";
import type { Wording } from "../../i18n/wording";
import type { RowFigure } from "./ZoneRow";

/** The figure that each ranking orders by. */
export const ROW_FIGURES: Record<
  RankingTab,
  (zone: ZoneSummaryDto, wording: Wording) => RowFigure | null
> = {
  popularity: ({ popularityScore }, { t }) =>
    popularityScore === null
      ? null
      : { value: t("zones.sales", { count: popularityScore }) },
  price: ({ pricePerPyeong: price }, { t, format }) =>
    price && {
      value: format.perPyeongAmount(price.wonPerPyeong),
      note: t("zones.sales", { count: price.count }),
    },
  investment: ({ investmentScale: scale }, { t, format }) =>
    scale && {
      value: format.shortMoney(scale.won),
      note: dotted(
        t(`terms.propertyType.${scale.propertyType}`),
        t("zones.sales", { count: scale.count }),
      ),
    },
  reconstruction: ({ stageDate }, { format }) =>
    stageDate ? { value: format.fullDate(stageDate) } : null,
};
