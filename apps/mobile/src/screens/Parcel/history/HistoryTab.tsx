import { TabPage } from "../TabPage";
import type { TabProps } from "../tabs";
import { BelowTheFold } from "./BelowTheFold";
import { LatestDeal } from "./LatestDeal";
import { NoDeals } from "./NoDeals";
import { PriceSummary } from "./PriceSummary";
import { RecentDeals } from "./RecentDeals";
import { UnplacedDealsLink } from "./UnplacedDealsLink";

export function HistoryTab({ parcel, openTab }: TabProps) {
  const unplacedDeals = <UnplacedDealsLink parcel={parcel} />;
  return parcel.history.counts.total > 0 ? (
    <TabPage>
      <LatestDeal parcel={parcel} />
      <PriceSummary history={parcel.history} />
      <BelowTheFold>
        <RecentDeals parcel={parcel} />
        {unplacedDeals}
      </BelowTheFold>
    </TabPage>
  ) : (
    <TabPage>
      <NoDeals parcel={parcel} openTab={openTab} />
      {unplacedDeals}
    </TabPage>
  );
}
