import type { ZoneDto } from "@piljido/domain";
import { useT } from "../../i18n";
import { Notice } from "../Notice";

export function TransferWarning({ zone }: { zone: ZoneDto }) {
  const t = useT();
  return zone.transferMayBeRestricted ? (
    <Notice
      warning
      title={t("zones.regulations.transferTitle")}
      message={t("zones.regulations.transferBody")}
    />
  ) : null;
}
