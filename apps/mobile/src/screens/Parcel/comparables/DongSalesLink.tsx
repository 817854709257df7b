import type { DealsQuery, ParcelDto, PropertyType } from "@piljido/domain";
import List from "lucide-react-native/icons/list";
import { ListRow } from "../../../components";
import { useT } from "../../../i18n";
import { useRootNavigation } from "../../../navigation";

interface Props {
  parcel: ParcelDto;
  type: PropertyType;
}

/** The way on where few sales are alike enough. */
export function DongSalesLink({ parcel: { dongCode, dongName }, type }: Props) {
  const t = useT();
  const navigation = useRootNavigation();
  const query: DealsQuery = {
    dong: dongCode,
    types: [type],
    dealTypes: ["sale"],
  };
  const title = t("parcel.comparables.inDong", {
    dong: dongName ?? t("parcel.history.thisDong"),
    type: t(`terms.propertyType.${type}`),
  });
  return (
    <ListRow
      icon={List}
      title={title}
      subtitle={t("parcel.comparables.inDongNote")}
      onPress={() => navigation.navigate("Deals", { query, title })}
    />
  );
}
