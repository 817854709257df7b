import { Loading, Screen } from "../../components";
import { useT } from "../../i18n";

export function FiltersScreen() {
  const t = useT();
  return (
    <Screen back title={t("common.appName")}>
      <Loading />
    </Screen>
  );
}
