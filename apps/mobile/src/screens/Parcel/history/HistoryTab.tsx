import { Deferred } from "../../../components";
import { TabPage } from "../TabPage";
import type { TabProps } from "../tabs";
import { LatestDeal } from "./LatestDeal";
import { NoDeals } from "./NoDeals";
import { PriceSummary } from "./PriceSummary";
import { RecentDeals } from "./RecentDeals";
import { UnplacedDealsLink } from "./UnplacedDealsLink";

export function HistoryTab({ parcel, openTab }: TabProps) {
  const hasDeals = parcel.history.counts.total > 0;
  return (
    <TabPage>
      {hasDeals ? (
        <>
          <LatestDeal parcel={parcel} />
          <PriceSummary history={parcel.history} />
        </>
      ) : (
        <NoDeals parcel={parcel} openTab={openTab} />
      )}
      <Deferred>
        {hasDeals && <RecentDeals parcel={parcel} />}
        <UnplacedDealsLink parcel={parcel} />
      </Deferred>
    </TabPage>
  );
}
