import type { PriceGroup } from "@piljido/domain";
import { View } from "react-native";
import { Chip, ChipRow } from "..";
import { useT } from "../../i18n";
import { useLayout } from "../../theme";
import { groupKey, groupName } from "./zoneWords";

interface Props {
  groups: PriceGroup[];
  value: PriceGroup;
  onChange: (group: PriceGroup) => void;
}

/** Stands in padded content, and scrolls out to the screen's edges. */
export function PriceGroupChips({ groups, value, onChange }: Props) {
  const t = useT();
  const { gutter } = useLayout();
  return (
    <View style={{ marginHorizontal: -gutter }}>
      <ChipRow role="radiogroup" label={t("zones.prices.group")} inset={gutter}>
        {groups.map((group) => (
          <Chip
            key={groupKey(group)}
            role="radio"
            label={groupName(group, t)}
            selected={groupKey(group) === groupKey(value)}
            onPress={() =>
              onChange({ propertyType: group.propertyType, basis: group.basis })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
