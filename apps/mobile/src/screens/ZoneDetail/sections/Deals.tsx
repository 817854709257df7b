import { DEAL_TYPES, type DealType } from "@piljido/domain";
import { useState } from "react";
import { useRead } from "../../../api";
import { Chip, ChipRow, ReadState, Section } from "../../../components";
import { DealRow } from "../../../components/deals";
import { useT } from "../../../i18n";
import { useRootNavigation } from "../../../navigation";
import {
  dealFilterOf,
  dealTypesOf,
  useFilters,
  zoneFilterOf,
} from "../../../stores/filters";
import { ActiveFilters } from "../../../components/zones/ActiveFilters";
import { Notice } from "../../../components/Notice";
import { MoreButton, type SectionProps } from "./pieces";

const FIRST_DEALS = 5;

export function Deals({ zone }: SectionProps) {
  const t = useT();
  return (
    <Section
      title={t("zones.section.deals")}
      note={zone.dealCounts ? t("zones.deals.note") : undefined}
    >
      {zone.dealCounts ? (
        <LatestDeals zone={zone} />
      ) : (
        <Notice
          message={t(
            zone.hasOutline ? "zones.deals.notLoaded" : "zones.deals.noOutline",
          )}
        />
      )}
    </Section>
  );
}

function LatestDeals({ zone }: SectionProps) {
  const t = useT();
  const navigation = useRootNavigation();
  const filters = useFilters((state) => state.filters);
  const [chosen, choose] = useState<DealType>();
  const dealTypes = chosen ? [chosen] : dealTypesOf(filters).slice(0, 1);
  const query = { zoneId: zone.id, ...dealFilterOf(filters), dealTypes };
  const read = useRead(
    "deals",
    { ...query, limit: FIRST_DEALS },
    { keepPrevious: true },
  );
  return (
    <>
      <ActiveFilters
        filters={{ ...dealFilterOf(filters), dealTypes: undefined }}
        others={zoneFilterOf(filters)}
      />
      <ChipRow wrap role="radiogroup" label={t("zones.deals.type")}>
        {DEAL_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={t(`terms.dealType.${type}`)}
            selected={dealTypes.includes(type)}
            onPress={() => choose(type)}
          />
        ))}
      </ChipRow>
      <ReadState read={read} banner={false}>
        {({ items, total }) =>
          total === 0 ? (
            <Notice message={t("zones.deals.none")} />
          ) : (
            <>
              {items.map((deal) => (
                <DealRow key={deal.id} deal={deal} place />
              ))}
              <MoreButton
                label={t("zones.deals.seeAll", { total })}
                onPress={() =>
                  navigation.navigate("Deals", { query, title: zone.name })
                }
              />
            </>
          )
        }
      </ReadState>
    </>
  );
}
