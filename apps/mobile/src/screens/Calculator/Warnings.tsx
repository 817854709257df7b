import { latestRightsCutoff, mayBeBuiltAfter } from "@piljido/domain";
import { Section } from "../../components";
import { dotted } from "../../i18n/dotted";
import { Footnote } from "../Parcel/Footnote";
import { Notice } from "../Zones/parts/Notice";
import { TransferWarning } from "../Zones/parts/TransferWarning";
import { useWording } from "../Zones/parts/useWording";
import type { Known } from "./prefill";

/** What may stand between a buyer and a flat. Finding nothing is never put as an all-clear. */
export function Warnings({ zone, parcel }: Known) {
  const { t, format } = useWording();
  const cutoff = latestRightsCutoff(zone);
  const buildings = parcel?.buildings ?? [];
  const later = buildings.find(
    (building) => cutoff && mayBeBuiltAfter(building, cutoff),
  );
  const building = later ?? buildings.find(({ approvalDate }) => approvalDate);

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
    <Section title={t("calculator.flat")}>
      <TransferWarning zone={zone} />
      <Notice
        warning={!!later}
        title={t(
          later ? "calculator.cutoff.laterTitle" : "calculator.cutoff.title",
        )}
        facts={dotted(approval(), cutoffWords)}
        message={t("calculator.cutoff.body")}
      />
      <Footnote>{t("calculator.noVerdict")}</Footnote>
    </Section>
  );
}
