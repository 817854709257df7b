import { Loading, Screen } from "../../components";
import { useT } from "../../i18n";

export function ZoneEstimatesScreen() {
  const t = useT();
  return (
    <Screen back title={t("common.appName")}>
      <Loading />
    </Screen>
  );
}
