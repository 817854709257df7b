import { useRead } from "../api";
import { useT } from "../i18n";
import { Tag } from "./Tag";

/** Shows only while the server holds invented data. */
export function SampleDataLabel() {
  const t = useT();
  const meta = useRead("meta", {}).data;
  return meta?.sample ? (
    <Tag label={t("common.sampleData")} tone="warning" />
  ) : null;
}
