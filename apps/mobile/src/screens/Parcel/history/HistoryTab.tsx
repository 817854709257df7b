import { useDeferredValue } from "react";
import { TabPage } from "../TabPage";
import type { TabProps } from "../tabs";
import { LatestDeal } from "./LatestDeal";
import { NoDeals } from "./NoDeals";
import { PriceSummary } from "./PriceSummary";
import { RecentDeals } from "./RecentDeals";
import { UnplacedDealsLink } from "./UnplacedDealsLink";

export function HistoryTab({ parcel, openTab }: TabProps) {
  // All else waits until the price is on screen.
  const isSettled = useDeferredValue(true, false);
  return (
    <TabPage>
      {parcel.history.counts.total === 0 ? (
        <NoDeals parcel={parcel} openTab={openTab} />
      ) : (
        <>
          <LatestDeal parcel={parcel} />
          {isSettled && <PriceSummary history={parcel.history} />}
          {isSettled && <RecentDeals parcel={parcel} />}
        </>
      )}
      {isSettled && <UnplacedDealsLink parcel={parcel} />}
    </TabPage>
  );
}
