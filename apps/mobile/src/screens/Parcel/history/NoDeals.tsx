import { Section } from "../../../components";
import { useT } from "../../../i18n";
import type { TabProps } from "../tabs";

export function NoDeals(_props: TabProps) {
  return <Section title={useT()("parcel.history.none")} />;
}
