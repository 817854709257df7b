import type { DealDto } from "@piljido/domain";
import { useRecyclingState } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { memo } from "react";
import { View } from "react-native";
import { useFormat, useT } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import { SPACE, themedStyles, useLayout } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { DealDetails } from "./DealDetails";
import { DealTags } from "./DealTags";
import { PricesPerPyeong } from "./PricesPerPyeong";
import {
  buildingNameOf,
  leaseOf,
  placementOf,
  placeOf,
  propertyOf,
} from "./wording";

const FACTS_IN_A_LINE = 2;

interface Props {
  deal: DealDto;
  /** Names the deal's lot, for lists that span several. A text goes before the lot. */
  place?: boolean | string;
  /** Why the deal is in this list. */
  note?: string;
  /** Without it, a tap unfolds the details. */
  onOpen?: () => void;
}

export const DealRow = memo(function DealRow({
  deal,
  place,
  note,
  onOpen,
}: Props) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { isCramped } = useLayout();
  const [isOpen, setOpen] = useRecyclingState(false, [deal.id]);
  const isCanceled = deal.status === "canceled";
  const lease = leaseOf(deal, t, format);
  const foldIcon = isOpen ? ChevronUp : ChevronDown;

  return (
    <View testID="deal-row" style={styles.row}>
      <Touchable
        aria-expanded={onOpen ? undefined : isOpen}
        onPress={onOpen ?? (() => setOpen(!isOpen))}
        style={styles.summary}
      >
        {place ? (
          <Text variant="captionStrong" color="secondary">
            {dotted(
              place !== true && place,
              placeOf(deal),
              buildingNameOf(deal),
            )}
          </Text>
        ) : null}
        <View style={!isCramped && styles.head}>
          <View style={[styles.price, !isCramped && styles.beside]}>
            <Text variant="heading" struck={isCanceled} style={styles.amount}>
              {format.dealPrice(deal)}
            </Text>
            <DealTags deal={deal} />
          </View>
          <View style={styles.date}>
            <Text variant="caption" color="secondary">
              {format.date(deal.contractDate)}
            </Text>
            <Icon
              icon={onOpen ? ChevronRight : foldIcon}
              size={16}
              color="muted"
            />
          </View>
        </View>
        <Text variant="caption" color={isCanceled ? "muted" : "secondary"}>
          {propertyOf(deal, t, format)}
        </Text>
        <PricesPerPyeong deal={deal} />
        {lease ? (
          <Text variant="caption" color="muted">
            {lease}
          </Text>
        ) : null}
        {(deal.placement !== "reported" || !deal.onMap) && (
          <Text variant="caption" color={deal.onMap ? "muted" : "warning"}>
            {placementOf(deal, t, FACTS_IN_A_LINE)}
          </Text>
        )}
        {note ? (
          <Text variant="captionStrong" color="success">
            {note}
          </Text>
        ) : null}
      </Touchable>
      {isOpen && <DealDetails deal={deal} linksToMap={!!place} />}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  summary: { gap: 2, paddingVertical: SPACE.md },
  head: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.sm },
  beside: { flex: 1 },
  price: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.xs,
  },
  amount: { flexShrink: 1, marginRight: 2 },
  date: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingTop: 3,
  },
}));
