import {
  RANKING_TABS,
  ZONE_FIGURES,
  type PriceGroup,
  type RankingTab,
} from "@piljido/domain";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useState } from "react";
import { usePagedRead } from "../../api";
import { EmptyState, TabStrip, Text } from "../../components";
import { dotted } from "../../i18n/dotted";
import { useFilters, zoneFilterOf, type Filters } from "../../stores/filters";
import { PagedList } from "../../components/PagedList";
import { PriceGroupChips } from "../../components/zones/PriceGroupChips";
import { useWording } from "../../i18n/wording";
import { ListHead } from "./ListHead";
import { ROW_FIGURES } from "./rowFigures";
import { ZoneRow } from "./ZoneRow";
import type { ZoneChoice } from "./ZoneSplit";

export function Rankings({ choice }: { choice: ZoneChoice }) {
  const { t } = useWording();
  const filters = useFilters((state) => state.filters);
  const [tab, setTab] = useState<RankingTab>("popularity");
  return (
    <>
      <TabStrip
        label={t("zones.view.rankings")}
        options={RANKING_TABS.map((value) => ({
          value,
          label: t(`zones.ranking.tab.${value}`),
        }))}
        value={tab}
        onChange={setTab}
        fit
      />
      {/* Other filters may leave no zone in the chosen price group, so they start afresh. */}
      <Ranking
        key={tab + JSON.stringify(filters)}
        tab={tab}
        filters={filters}
        choice={choice}
      />
    </>
  );
}

interface Props {
  tab: RankingTab;
  filters: Filters;
  choice: ZoneChoice;
}

function Ranking({ tab, filters, choice }: Props) {
  const wording = useWording();
  const { t, format } = wording;
  const [group, setGroup] = useState<PriceGroup>();
  const read = usePagedRead(
    "rankings",
    { tab, ...zoneFilterOf(filters), types: filters.types, ...group },
    { keepPrevious: true },
  );
  const ranking = read.data;
  const rule = t(`zones.ranking.rule.${tab}`, {
    days: ZONE_FIGURES.popularityDays,
    months: ZONE_FIGURES.priceMonths,
  });
  const sample =
    ranking &&
    dotted(
      ranking.minimumSales !== null &&
        t("zones.ranking.minimum", { count: ranking.minimumSales }),
      ranking.period && format.period(ranking.period),
    );

  return (
    <PagedList
      read={read}
      keyOf={(zone) => zone.id}
      renderRow={(zone) => (
        <ZoneRow
          zone={zone}
          figure={ROW_FIGURES[tab](zone, wording)}
          choice={choice}
        />
      )}
      header={
        <>
          <ListHead
            title={ranking && t("zones.zones", { count: ranking.total })}
          />
          {ranking?.group && (
            <PriceGroupChips
              groups={ranking.groups}
              value={ranking.group}
              onChange={setGroup}
            />
          )}
          {sample ? (
            <Text variant="captionStrong" color="secondary">
              {sample}
            </Text>
          ) : null}
          <Text variant="caption" color="muted">
            {rule}
            {tab !== "reconstruction" && ` ${t("zones.ranking.loadedOnly")}`}
          </Text>
        </>
      }
      empty={
        <EmptyState
          icon={ListOrdered}
          title={t("zones.ranking.none")}
          message={t("zones.ranking.noneAdvice")}
        />
      }
    />
  );
}
