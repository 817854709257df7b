import type { ParcelDto } from "@piljido/domain";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { StyleSheet, View } from "react-native";
import { ListRow } from "../../../components";
import { useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { useRootNavigation } from "../../../navigation";
import { SPACE } from "../../../theme";

export function UnplacedDealsLink({ parcel }: { parcel: ParcelDto }) {
  const t = useT();
  const navigation = useRootNavigation();
  const count = parcel.offMapDealsInDong;
  if (count === 0) return null;

  const title = t("parcel.history.offMap", {
    dong: parcel.dongName ?? t("parcel.history.thisDong"),
  });
  const query = { dong: parcel.dongCode, onMap: false };
  return (
    <View style={styles.link}>
      <ListRow
        icon={MapPinOff}
        title={title}
        subtitle={dotted(
          t("common.deals", { count }),
          t("parcel.history.offMapNote"),
        )}
        onPress={() => navigation.navigate("Deals", { query, title })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ link: { marginTop: SPACE.md } });
