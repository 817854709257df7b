import { useRead } from "../../api";
import { ReadState, Screen } from "../../components";
import { useT } from "../../i18n";
import type { RootScreenProps } from "../../navigation";
import { addressOf } from "../../components/zones/zoneWords";
import { KeepActions, MainActions } from "./ZoneActions";
import { ZoneSections } from "./ZoneSections";

export function ZoneDetailScreen({ route }: RootScreenProps<"ZoneDetail">) {
  const t = useT();
  const read = useRead("zone", { id: route.params.id });
  const zone = read.data;
  return (
    <Screen
      back
      title={zone?.name ?? t("zones.zone")}
      subtitle={zone && addressOf(zone)}
      actions={zone && <KeepActions zone={zone} />}
      footer={zone && <MainActions zone={zone} />}
    >
      <ReadState read={read}>
        {(loaded) => <ZoneSections key={loaded.id} zone={loaded} />}
      </ReadState>
    </Screen>
  );
}
