import type { ZoneDto } from "@piljido/domain";
import { useWindowDimensions, View } from "react-native";
import { Text } from "../../../components";
import { StageMeter } from "../../../components/zones/StageMeter";
import {
  factLabel,
  noteLines,
  readFact,
  type FactName,
} from "../../../components/zones/zoneFacts";
import { dotted } from "../../../i18n/dotted";
import { useWording } from "../../../i18n/wording";
import { SPACE, themedStyles, type TextVariant } from "../../../theme";
import { CELL_INSETS, Cells } from "./Cells";
import { fittingVariant, withUnitsAttached } from "./fit";
import type { Column } from "./useColumns";

interface Props {
  name: FactName;
  columns: Column[];
  tableWidth: number;
}

export function ComparedFact(props: Props) {
  const wording = useWording();
  const styles = useStyles();
  const facts = props.columns.flatMap(({ data }) =>
    data ? readFact(props.name, data, wording) : [],
  );
  return (
    <View>
      <Text
        variant="caption"
        color="secondary"
        align="center"
        style={styles.label}
      >
        {dotted(
          factLabel(props.name, wording),
          ...new Set(facts.map(({ period }) => period)),
        )}
      </Text>
      <Values {...props} facts={facts} />
    </View>
  );
}

/** Side by side where they fit, or else a line for each zone. Words that all zones share are said once. */
function Values({
  name,
  columns,
  tableWidth,
  facts,
}: Props & { facts: ReturnType<typeof readFact>[] }) {
  const { t } = useWording();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [words, ...otherWords] = new Set(
    facts.map(({ text, notes }) => dotted(text, ...notes)),
  );
  const [first] = facts;
  if (
    facts.length > 2 &&
    facts.length === columns.length &&
    otherWords.length === 0 &&
    !first?.measure
  )
    return (
      <Text
        variant={first?.isBlank ? "caption" : "captionStrong"}
        color={first?.isBlank ? "muted" : "text"}
        align="center"
        style={styles.shared}
      >
        {t("zones.compare.allAlike", { words })}
      </Text>
    );

  const variant = fittingVariant(
    facts,
    (tableWidth / columns.length - CELL_INSETS) / fontScale,
  );
  if (variant)
    return (
      <Cells columns={columns}>
        {({ data }) =>
          data && (
            <Value zone={data} name={name} variant={variant} align="center" />
          )
        }
      </Cells>
    );
  return columns.map(
    ({ id, data, color }, index) =>
      data && (
        <View key={id} style={[styles.line, index > 0 && styles.parted]}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text
            aria-hidden
            variant="caption"
            color="secondary"
            style={styles.name}
          >
            {data.name}
          </Text>
          <Value
            zone={data}
            name={name}
            variant="captionStrong"
            align="right"
          />
        </View>
      ),
  );
}

interface ValueProps {
  zone: ZoneDto;
  name: FactName;
  variant: TextVariant;
  align: "center" | "right";
}

function Value({ zone, name, variant, align }: ValueProps) {
  const styles = useStyles();
  const { text, notes, isBlank } = readFact(name, zone, useWording());
  const isCell = align === "center";
  return (
    <View
      accessible
      role="group"
      aria-label={[zone.name, text, ...notes].join(", ")}
      style={isCell ? styles.inCell : styles.inLine}
    >
      {name === "stage" && isCell && (
        <View style={styles.meter}>
          <StageMeter stage={zone.stage} />
        </View>
      )}
      <Text
        variant={isBlank ? "caption" : variant}
        color={isBlank ? "muted" : "text"}
        align={align}
      >
        {withUnitsAttached(text)}
      </Text>
      {notes.length > 0 && (
        <Text variant="caption" color="muted" align={align}>
          {(isCell ? notes : noteLines(notes)).join("\n")}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  label: { paddingVertical: 3, backgroundColor: colors.tint },
  shared: { paddingHorizontal: SPACE.lg, paddingVertical: 10 },
  inCell: { gap: 1, paddingVertical: 10 },
  meter: { paddingHorizontal: SPACE.sm, paddingTop: 2, paddingBottom: 6 },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    paddingVertical: 6,
  },
  parted: { borderTopWidth: 1, borderColor: colors.hairline },
  swatch: { width: 4, height: 16, borderRadius: 2 },
  name: { flex: 1, minWidth: 0 },
  inLine: { maxWidth: "68%" },
}));
