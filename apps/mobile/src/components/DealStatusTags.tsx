import { isNewDeal, type DealDto } from "@piljido/domain";
import { useToday } from "../hooks/useToday";
import { useT } from "../i18n";
import { Tag } from "./Tag";

/** NEW and Canceled, where they apply. Goes inside a `TagRow`. */
export function DealStatusTags({
  deal,
}: {
  deal: Pick<DealDto, "confirmedAt" | "status">;
}) {
  const t = useT();
  const today = useToday();
  return (
    <>
      {isNewDeal(deal, today) && <Tag label={t("common.new")} tone="new" />}
      {deal.status === "canceled" && <Tag label={t("common.canceled")} />}
    </>
  );
}
