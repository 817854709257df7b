import { View } from "react-native";
import { Text } from "../../../components";
import { useLanguage } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import {
  SPACE,
  themedStyles,
  TYPE_SCALE,
  useLayout,
  type TextVariant,
} from "../../../theme";
import { StageMeter } from "../../../components/zones/StageMeter";
import { useWording } from "../../../i18n/wording";
import {
  factLabel,
  readFact,
  type FactName,
} from "../../../components/zones/zoneFacts";
import { Cells } from "./Cells";
import type { Column } from "./useColumns";

/** The largest type in which a price per pyeong fits a column. */
function useValueVariant(columns: number): TextVariant {
  const { isRoomy } = useLayout();
  const isEnglish = useLanguage() === "en";
  if (isRoomy || columns <= 2) return "bodyStrong";
  return isEnglish && columns > 3 ? "tag" : "captionStrong";
}

export function ComparedFact({
  name,
  columns,
}: {
  name: FactName;
  columns: Column[];
}) {
  const wording = useWording();
  const styles = useStyles();
  const variant = useValueVariant(columns.length);
  const isNarrow = variant !== "bodyStrong";
  const periods = new Set(
    columns.map(({ data }) => data && readFact(name, data, wording).period),
  );
  return (
    <View>
      <Text
        variant="caption"
        color="secondary"
        align="center"
        style={styles.label}
      >
        {dotted(factLabel(name, wording), ...periods)}
      </Text>
      <Cells columns={columns}>
        {({ data: zone }) => {
          if (!zone) return null;
          const { text, notes, measure, isBlank } = readFact(
            name,
            zone,
            wording,
          );
          const isShortened =
            isNarrow && measure?.unit === "won" && name !== "price";
          return (
            <View
              accessible
              role="group"
              aria-label={[zone.name, text, ...notes].join(", ")}
              style={styles.fact}
            >
              {name === "stage" && (
                <View style={styles.meter}>
                  <StageMeter stage={zone.stage} />
                </View>
              )}
              <Text
                variant={isBlank ? "caption" : variant}
                color={isBlank ? "muted" : "text"}
                align="center"
                // A figure that broke across lines would be misread.
                numberOfLines={measure?.unit === "won" ? 1 : undefined}
                adjustsFontSizeToFit={measure?.unit === "won"}
                maxFontSizeMultiplier={isNarrow ? 1.2 : 2}
                style={isBlank && variant === "tag" && styles.small}
              >
                {isShortened ? wording.format.shortMoney(measure.value) : text}
              </Text>
              {notes.map((note) => (
                <Text
                  key={note}
                  variant="caption"
                  color="muted"
                  align="center"
                  style={isNarrow && styles.small}
                >
                  {note}
                </Text>
              ))}
            </View>
          );
        }}
      </Cells>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  label: { paddingVertical: 3, backgroundColor: colors.tint },
  fact: { gap: 1, paddingVertical: 10 },
  meter: { paddingHorizontal: SPACE.sm, paddingTop: 2, paddingBottom: 6 },
  small: {
    fontSize: TYPE_SCALE.tag.fontSize,
    lineHeight: TYPE_SCALE.tag.lineHeight,
  },
}));
