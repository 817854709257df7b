import type { DealDto } from "@piljido/domain";
import { useT } from "../../i18n";
import { DealStatusTags } from "../DealStatusTags";
import { Tag } from "../Tag";

/** All that sets a deal apart from an ordinary one. Goes inside a `TagRow`. */
export function DealTags({ deal }: { deal: DealDto }) {
  const t = useT();
  return (
    <>
      <DealStatusTags deal={deal} />
      {deal.isShare && <Tag label={t("parcel.deal.share")} tone="warning" />}
      {deal.isBulk && <Tag label={t("parcel.deal.bulk")} tone="warning" />}
      {deal.isDirect && <Tag label={t("parcel.deal.direct")} tone="info" />}
    </>
  );
}
