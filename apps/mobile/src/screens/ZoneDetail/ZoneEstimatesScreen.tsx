import { usePagedRead, useRead } from "../../api";
import { EmptyState, Footnote, Screen } from "../../components";
import { useT } from "../../i18n";
import type { RootScreenProps } from "../../navigation";
import { dotted } from "../../i18n/dotted";
import { PagedList } from "../../components/PagedList";
import { EstimateRow, ReferenceLabel } from "./EstimateRows";
import { RateRow, Unranked } from "./sections/Entitlement";

export function ZoneEstimatesScreen({
  route,
}: RootScreenProps<"ZoneEstimates">) {
  const t = useT();
  const { id } = route.params;
  const zone = useRead("zone", { id }).data;
  const read = usePagedRead("zoneEstimates", { id });
  const total = read.data?.total;
  return (
    <Screen
      back
      title={t("zones.entitlement.ranking")}
      subtitle={dotted(t("zones.entitlement.label"), zone?.name)}
    >
      <PagedList
        read={read}
        keyOf={(estimate) => estimate.pnu}
        renderRow={(estimate) => <EstimateRow estimate={estimate} />}
        header={
          <>
            <ReferenceLabel />
            {zone?.entitlement && <RateRow entitlement={zone.entitlement} />}
            {zone?.entitlement && <Unranked entitlement={zone.entitlement} />}
            {total ? (
              <Footnote>
                {t("zones.entitlement.rankingNote", { total })}
              </Footnote>
            ) : null}
          </>
        }
        empty={
          <EmptyState
            title={t("zones.entitlement.none")}
            message={t("zones.entitlement.noneAdvice")}
          />
        }
      />
    </Screen>
  );
}
