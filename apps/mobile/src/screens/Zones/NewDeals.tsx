import {
  NEW_DEAL_KINDS,
  type IsoDate,
  type NewDealKind,
} from "@piljido/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { usePagedRead } from "../../api";
import { Button, EmptyState, TabStrip, Text } from "../../components";
import { DealRow } from "../../components/deals";
import { dotted } from "../../i18n/dotted";
import { dealTypesOf, useFilters } from "../../stores/filters";
import { SPACE } from "../../theme";
import { PagedList } from "../../components/PagedList";
import { useWording } from "../../i18n/wording";
import { ListHead } from "./ListHead";
import type { ZoneChoice } from "./ZoneSplit";

export function NewDeals({ choice }: { choice: ZoneChoice }) {
  const { t } = useWording();
  const [kind, setKind] = useState<NewDealKind>("redevelopment");
  return (
    <>
      <TabStrip
        label={t("zones.view.newDeals")}
        options={NEW_DEAL_KINDS.map((value) => ({
          value,
          label: t(`terms.projectType.${value}`),
        }))}
        value={kind}
        onChange={setKind}
        fit
      />
      <DealsOfDay key={kind} kind={kind} choice={choice} />
    </>
  );
}

function DealsOfDay({
  kind,
  choice,
}: {
  kind: NewDealKind;
  choice: ZoneChoice;
}) {
  const { t, format } = useWording();
  const filters = useFilters((state) => state.filters);
  // Without a date, the server takes today in Korea.
  const [date, setDate] = useState<IsoDate>();
  const read = usePagedRead("newDeals", {
    kind,
    ...filters,
    dealTypes: dealTypesOf(filters),
    date,
  });
  const previousDate = read.data?.previousDate;
  const earlier = previousDate
    ? {
        label: t("zones.newDeals.show", {
          date: format.fullDate(previousDate),
        }),
        onPress: () => setDate(previousDate),
      }
    : undefined;
  const title = date ? format.fullDate(date) : t("zones.newDeals.today");

  return (
    <PagedList
      key={date}
      read={read}
      keyOf={(deal) => deal.id}
      renderRow={(deal) => (
        <DealRow
          deal={deal}
          place={dotted(
            deal.zone.name,
            t(`terms.stageShort.${deal.zone.stage}`),
          )}
          onOpen={() => choice.open(deal.zone.id)}
        />
      )}
      header={
        <>
          <ListHead
            title={dotted(
              title,
              !!read.data?.total &&
                t("common.deals", { count: read.data.total }),
            )}
          />
          <Text variant="caption" color="muted">
            {t(`zones.newDeals.note.${kind}`)}
            {date && ` ${t("zones.newDeals.backfilled")}`}
          </Text>
          {date ? (
            <Button
              variant="plain"
              label={t("zones.newDeals.backToToday")}
              onPress={() => setDate(undefined)}
              style={styles.today}
            />
          ) : null}
        </>
      }
      empty={
        <EmptyState
          icon={CalendarClock}
          title={t(
            date ? "zones.newDeals.noneThatDay" : "zones.newDeals.noneToday",
          )}
          message={
            previousDate
              ? t("zones.newDeals.lastDay", {
                  date: format.fullDate(previousDate),
                })
              : t("zones.newDeals.noEarlier")
          }
          action={earlier}
        />
      }
      footer={
        earlier && (
          <Button variant="secondary" style={styles.earlier} {...earlier} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  today: { alignSelf: "flex-start", marginLeft: -SPACE.sm },
  earlier: { marginTop: SPACE.lg },
});
