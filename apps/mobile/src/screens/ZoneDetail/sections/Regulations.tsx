import { latestRightsCutoff, type Regulation } from "@piljido/domain";
import {
  FactRow,
  Footnote,
  ListRow,
  Section,
  Tag,
  Text,
} from "../../../components";
import { dotted } from "../../../i18n/dotted";
import { useOpen } from "../../../navigation";
import { TransferWarning } from "../../../components/zones/TransferWarning";
import { useWording } from "../../../i18n/wording";
import { ZoneFactRow, type SectionProps } from "./pieces";

const LATEST_PERMITS = 3;

export function Regulations({ zone }: SectionProps) {
  const { t, format } = useWording();
  const { openParcel } = useOpen();
  const { regulationDetails, landPermits } = zone;
  const permitAreas = regulationDetails.filter(
    ({ kind }) => kind === "landPermit",
  );
  const checkedOn = regulationDetails[0]?.checkedOn;
  const impliedCutoff = zone.rightsCutoffDate ? null : latestRightsCutoff(zone);

  return (
    <Section
      title={t("zones.section.regulations")}
      note={
        checkedOn &&
        t("zones.regulations.checkedOn", { date: format.fullDate(checkedOn) })
      }
    >
      <TransferWarning zone={zone} />
      <ZoneFactRow
        zone={zone}
        name="rightsCutoff"
        note={
          impliedCutoff &&
          t("zones.regulations.cutoffAtLatest", {
            date: format.fullDate(impliedCutoff),
          })
        }
      />
      {permitAreas.length === regulationDetails.length && (
        <ZoneFactRow zone={zone} name="regulations" />
      )}
      {regulationDetails.map((regulation) => (
        <RegulationRow
          key={regulation.kind + regulation.scope}
          {...regulation}
        />
      ))}
      {permitAreas.length === 0 && (
        <ZoneFactRow zone={zone} name="permitArea" />
      )}
      <FactRow
        label={t("zones.regulations.granted")}
        value={landPermits}
        format={({ count }) =>
          t("zones.amount.sales", { value: format.number(count) })
        }
        note={landPermits && format.period(landPermits.period)}
      />
      {landPermits?.latest
        .slice(0, LATEST_PERMITS)
        .map(({ pnu, lotLabel, date }) => (
          <ListRow
            key={pnu + date}
            title={lotLabel}
            subtitle={t("zones.regulations.grantedOn", {
              date: format.fullDate(date),
            })}
            onPress={() => openParcel(pnu)}
          />
        ))}
      <Footnote>{t("zones.regulations.advice")}</Footnote>
    </Section>
  );
}

function RegulationRow({
  kind,
  state,
  scope,
  from,
  until,
  source,
}: Regulation) {
  const { t, format } = useWording();
  return (
    <ListRow
      title={t(`zones.regulationKind.${kind}`)}
      subtitle={dotted(
        scope === "apartments" && t("zones.regulations.apartmentsOnly"),
        from && t("zones.since", { date: format.fullDate(from) }),
        until && t("zones.regulations.until", { date: format.fullDate(until) }),
      )}
      trailing={
        <Tag
          tone={state === "inForce" ? "info" : "warning"}
          label={t(`zones.regulationState.${state}`)}
        />
      }
    >
      <Text variant="caption" color="muted">
        {source}
      </Text>
    </ListRow>
  );
}
