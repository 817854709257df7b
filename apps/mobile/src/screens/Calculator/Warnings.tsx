import { latestRightsCutoff, mayBeBuiltAfter } from "@piljido/domain";
import { Footnote, Section } from "../../components";
import { dotted } from "../../i18n/dotted";
import { Notice } from "../../components/Notice";
import { TransferWarning } from "../../components/zones/TransferWarning";
import { statusOf } from "../../components/zones/zoneWords";
import { useWording } from "../../i18n/wording";
import type { Known } from "./prefill";

function lateBuilding({ zone, parcel }: Known) {
  const cutoff = latestRightsCutoff(zone);
  return parcel?.buildings.find(
    (building) => cutoff && mayBeBuiltAfter(building, cutoff),
  );
}

/** What may stand between this buyer and a flat. */
export function Warnings(known: Known) {
  const { t } = useWording();
  const status = statusOf(known.zone, t);
  return (
    <>
      {status && (
        <Notice warning title={status} message={t("calculator.halted")} />
      )}
      <TransferWarning zone={known.zone} />
      {lateBuilding(known) && <Cutoff {...known} />}
    </>
  );
}

/** Finding nothing to warn of is never put as an all-clear. */
export function FlatAdvice(known: Known) {
  const { t } = useWording();
  return (
    <Section title={t("calculator.flat")}>
      {!lateBuilding(known) && <Cutoff {...known} />}
      <Footnote>{t("calculator.noVerdict")}</Footnote>
    </Section>
  );
}

function Cutoff({ zone, parcel }: Known) {
  const { t, format } = useWording();
  const cutoff = latestRightsCutoff(zone);
  const late = lateBuilding({ zone, parcel });
  const building =
    late ?? parcel?.buildings.find(({ approvalDate }) => approvalDate);

  function approval(): string | undefined {
    if (building?.underConstruction)
      return t("terms.ageBand.underConstruction");
    if (building?.approvalDate)
      return t("calculator.cutoff.approved", {
        date: format.fullDate(building.approvalDate),
      });
    return parcel && t("calculator.cutoff.unchecked");
  }

  const cutoffWords = cutoff
    ? t(
        `calculator.cutoff.${zone.rightsCutoffDate ? "published" : "assumed"}`,
        { date: format.fullDate(cutoff) },
      )
    : t("calculator.cutoff.unknown");

  return (
    <Notice
      warning={!!late}
      title={t(
        late ? "calculator.cutoff.laterTitle" : "calculator.cutoff.title",
      )}
      facts={dotted(approval(), cutoffWords)}
      message={t("calculator.cutoff.body")}
    />
  );
}
