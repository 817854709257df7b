import {
  stageDateOf,
  type Entitlement as EntitlementDto,
  type PropertyType,
} from "@piljido/domain";
import type { TFunction } from "i18next";
import { useState } from "react";
import { FactRow, Section } from "../../../components";
import { Notice } from "../../../components/Notice";
import { dotted } from "../../../i18n/dotted";
import { useRootNavigation } from "../../../navigation";
import { useWording } from "../../../i18n/wording";
import { EstimateRow, PremiumRows, ReferenceLabel } from "../EstimateRows";
import { MoreButton, Subheading, type SectionProps } from "./pieces";

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

const homesOf = (type: PropertyType, t: TFunction) =>
  t(`zones.entitlement.${type === "villa" ? "villas" : "houses"}`);

export function Entitlement({ zone }: SectionProps) {
  const { t, format } = useWording();
  const navigation = useRootNavigation();
  const [shownPremiums, setShownPremiums] = useState(FIRST_ROWS);
  if (!zone.entitlement) return null;
  const { asOf, estimates, premiums, accuracy } = zone.entitlement;
  const { total } = estimates;

  return (
    <Section
      title={t("zones.section.entitlement")}
      note={t(
        asOf === stageDateOf(zone, "implementationApproved")
          ? "zones.entitlement.fixedOn"
          : "zones.entitlement.pricedOn",
        { date: format.fullDate(asOf) },
      )}
    >
      <ReferenceLabel />
      <RateRow entitlement={zone.entitlement} />

      <Subheading
        title={t("zones.entitlement.ranking")}
        note={t("zones.entitlement.rankingNote", { total })}
      />
      <Unranked entitlement={zone.entitlement} />
      {estimates.items.slice(0, FIRST_ROWS).map((estimate) => (
        <EstimateRow key={estimate.pnu} estimate={estimate} />
      ))}
      {total > FIRST_ROWS && (
        <MoreButton
          label={t("zones.entitlement.allParcels", { total })}
          onPress={() => navigation.navigate("ZoneEstimates", { id: zone.id })}
        />
      )}

      <Subheading
        title={t("zones.entitlement.premiums")}
        note={t("zones.entitlement.premiumsNote")}
      />
      <PremiumRows premiums={premiums.slice(0, shownPremiums)} />
      {premiums.length > shownPremiums && (
        <MoreButton
          label={t("zones.entitlement.morePremiums", {
            shown: shownPremiums,
            total: premiums.length,
          })}
          onPress={() => setShownPremiums(shownPremiums + MORE_ROWS)}
        />
      )}

      <Subheading
        title={t("zones.entitlement.method")}
        note={t("zones.entitlement.methodBody")}
      />
      {accuracy.map(
        ({
          propertyType,
          medianErrorPct,
          baselineErrorPct,
          testedSales,
          passes,
        }) => (
          <FactRow
            key={propertyType}
            label={homesOf(propertyType, t)}
            value={t("zones.entitlement.error", {
              error: format.percent(medianErrorPct),
            })}
            note={dotted(
              t("zones.entitlement.tested", {
                sales: testedSales,
                baseline: format.percent(baselineErrorPct),
              }),
              !passes && t("zones.entitlement.tooRough"),
            )}
          />
        ),
      )}
    </Section>
  );
}

/** Says which homes the ranking lacks, since a first place among villas is not the zone's. */
export function Unranked({ entitlement }: { entitlement: EntitlementDto }) {
  const { t } = useWording();
  const lacking = (["villa", "detached"] as const).find(
    (type) =>
      !entitlement.accuracy.some(
        ({ propertyType, passes }) => passes && propertyType === type,
      ),
  );
  return lacking ? (
    <Notice
      message={t("zones.entitlement.unranked", { homes: homesOf(lacking, t) })}
    />
  ) : null;
}

export function RateRow({ entitlement }: { entitlement: EntitlementDto }) {
  const { t, format } = useWording();
  return (
    <FactRow
      label={t("zones.fact.rate")}
      value={format.percent(entitlement.proportionalRatePct, 2)}
      note={t(
        entitlement.rateIsAssumed
          ? "zones.entitlement.rateAssumed"
          : "zones.entitlement.ratePublished",
      )}
    />
  );
}
