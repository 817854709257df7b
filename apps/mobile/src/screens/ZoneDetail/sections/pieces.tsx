import type { ZoneDto } from "@piljido/domain";
import { View } from "react-native";
import { Button, FactRow, Text } from "../../../components";
import { dotted } from "../../../i18n/dotted";
import { SPACE, themedStyles } from "../../../theme";
import { useWording } from "../../../i18n/wording";
import {
  factLabel,
  readFact,
  type FactName,
} from "../../../components/zones/zoneFacts";

export interface SectionProps {
  zone: ZoneDto;
}

export function ZoneFactRow({
  zone,
  name,
  note,
}: SectionProps & { name: FactName; note?: string | null }) {
  const wording = useWording();
  const { text, notes, isBlank } = readFact(name, zone, wording);
  return (
    <FactRow
      label={factLabel(name, wording)}
      value={
        isBlank ? (
          <Text color="muted" align="right">
            {text}
          </Text>
        ) : (
          text
        )
      }
      note={dotted(...notes, note)}
    />
  );
}

export function Subheading({ title, note }: { title: string; note?: string }) {
  return (
    <View style={useStyles().subheading}>
      <Text variant="bodyStrong" role="heading" aria-level={3}>
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function MoreButton(props: { label: string; onPress: () => void }) {
  return <Button variant="secondary" style={useStyles().more} {...props} />;
}

interface BarProps {
  pct: number;
  /** Where to draw a mark across the bar. */
  markPct?: number;
  muted?: boolean;
}

/** Draws a figure that the text beside it states. */
export function Bar({ pct, markPct, muted }: BarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, muted && styles.muted, { width: `${pct}%` }]}
      />
      {markPct !== undefined && (
        <View style={[styles.mark, { left: `${markPct}%` }]} />
      )}
    </View>
  );
}

export function LabelledBar({
  label,
  value,
  ...bar
}: BarProps & { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.labels}>
        <Text variant="caption" color="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="captionStrong">{value}</Text>
      </View>
      <Bar {...bar} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  subheading: { paddingTop: SPACE.xl, paddingBottom: SPACE.xs, gap: 2 },
  more: { marginTop: SPACE.md },
  track: {
    height: 8,
    marginVertical: 6,
    borderRadius: 4,
    backgroundColor: colors.hairline,
  },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
  muted: { backgroundColor: colors.muted },
  mark: {
    position: "absolute",
    top: -4,
    width: 4,
    height: 16,
    marginLeft: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.secondary,
  },
  labels: { flexDirection: "row", gap: SPACE.sm, paddingTop: SPACE.xs },
  label: { flex: 1 },
}));
