import type { SearchItem } from "@piljido/domain";
import Building from "lucide-react-native/icons/building";
import LandPlot from "lucide-react-native/icons/land-plot";
import MapPin from "lucide-react-native/icons/map-pin";
import Signpost from "lucide-react-native/icons/signpost";
import TrainFront from "lucide-react-native/icons/train-front";
import type { ReactNode } from "react";
import { ListRow, Text } from "../../components";
import { splitAtMatch } from "./matchedPart";

const ICONS = {
  address: Signpost,
  lot: MapPin,
  building: Building,
  station: TrainFront,
  zone: LandPlot,
};

interface Props {
  item: SearchItem;
  query?: string;
  actions?: ReactNode;
  onPress: () => void;
}

export function ResultRow({ item, query = "", actions, onPress }: Props) {
  const [before, match, after] = splitAtMatch(item.title, query);
  return (
    <ListRow
      icon={ICONS[item.kind]}
      title={
        <>
          {before}
          <Text variant="bodyStrong" color="accent">
            {match}
          </Text>
          {after}
        </>
      }
      subtitle={item.subtitle}
      trailing={null}
      actions={actions}
      onPress={onPress}
    />
  );
}
