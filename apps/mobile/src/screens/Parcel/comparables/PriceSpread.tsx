import type { ComparablesDto } from "@piljido/domain";
import { View } from "react-native";
import { Text } from "../../../components";
import { useFormat } from "../../../i18n";
import { RADIUS, SPACE, themedStyles } from "../../../theme";

type Props = NonNullable<ComparablesDto["range"]> & { prices: number[] };

/** Each sale as a dot from the cheapest to the dearest, over the middle half and the median. */
export function PriceSpread({ prices, lowWon, medianWon, highWon }: Props) {
  const format = useFormat();
  const styles = useStyles();
  const [min, max] = [Math.min(...prices), Math.max(...prices)];
  if (min === max) return null;

  const share = (won: number) => `${(100 * won) / (max - min)}%` as const;
  return (
    <View style={styles.spread}>
      <View aria-hidden style={styles.plot}>
        <View style={styles.axis} />
        <View
          style={[
            styles.band,
            { left: share(lowWon - min), width: share(highWon - lowWon) },
          ]}
        />
        <View style={[styles.median, { left: share(medianWon - min) }]} />
        {prices.map((won, index) => (
          <View key={index} style={[styles.dot, { left: share(won - min) }]} />
        ))}
      </View>
      <View style={styles.ends}>
        {[min, max].map((won) => (
          <Text key={won} variant="tag" color="muted">
            {format.perPyeongAmount(won)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  spread: { gap: 2, marginBottom: SPACE.sm },
  plot: { height: 28, justifyContent: "center", marginHorizontal: 5 },
  axis: { height: 2, backgroundColor: colors.border },
  band: {
    position: "absolute",
    height: 20,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.border,
  },
  median: {
    position: "absolute",
    width: 2,
    height: 28,
    marginLeft: -1,
    backgroundColor: colors.accent,
  },
  dot: {
    position: "absolute",
    width: 10,
    height: 10,
    marginLeft: -5,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.tint,
    backgroundColor: colors.primary,
  },
  ends: { flexDirection: "row", justifyContent: "space-between" },
}));
