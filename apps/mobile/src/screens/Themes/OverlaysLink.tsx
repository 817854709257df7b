import Layers from "lucide-react-native/icons/layers";
import { ListRow } from "../../components";
import { useT } from "../../i18n";
import { useOpen } from "../../navigation";
import { selectParcel } from "../../stores/mapSelection";
import { showLayers } from "../Map/mapState";

export function OverlaysLink() {
  const t = useT();
  const { showOnMap } = useOpen();

  function open() {
    selectParcel(null);
    showLayers(true);
    showOnMap();
  }

  return (
    <ListRow
      icon={Layers}
      title={t("themes.overlays")}
      subtitle={t("themes.overlaysNote")}
      onPress={open}
    />
  );
}
