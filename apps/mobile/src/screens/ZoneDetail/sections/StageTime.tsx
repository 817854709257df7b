import { Card, Text } from "../../../components";
import { useWording } from "../../../i18n/wording";
import { monthsIn } from "../../../components/zones/zoneWords";
import { LabelledBar, type SectionProps } from "./pieces";

/** How long the zone has stood in its stage, against the zones that have left it. */
export function StageTime({ zone }: SectionProps) {
  const { t, format } = useWording();
  if (!zone.stageTime) return null;
  const { days, peerMedianDays, peerCount } = zone.stageTime;
  const longest = Math.max(1, days, peerMedianDays ?? 0);
  const spanOf = (span: number) => ({
    value: format.duration(monthsIn(span)),
    pct: (100 * span) / longest,
  });
  return (
    <Card>
      <Text variant="captionStrong" color="secondary">
        {t("zones.fact.stageTime")}
      </Text>
      {peerMedianDays === null ? (
        <Text variant="heading">{spanOf(days).value}</Text>
      ) : (
        <>
          <LabelledBar label={t("zones.progress.thisZone")} {...spanOf(days)} />
          <LabelledBar
            muted
            label={t("zones.progress.peers", { zones: peerCount })}
            {...spanOf(peerMedianDays)}
          />
        </>
      )}
      <Text variant="caption" color="muted">
        {t(
          peerMedianDays === null
            ? "zones.progress.noPeers"
            : "zones.progress.peersNote",
        )}
      </Text>
    </Card>
  );
}
