import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../../components";
import { SPACE, themedStyles, type ColorRole } from "../../../theme";

interface Props {
  label: string;
  value: string;
  color?: ColorRole;
  children: ReactNode;
}

/** A figure that unfolds into what it is made of. */
export function FoldingFact({ label, value, color, children }: Props) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.fact}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.head}
      >
        <View style={styles.words}>
          <Text color="secondary" style={styles.label}>
            {label}
          </Text>
          <Text
            variant="bodyStrong"
            color={color}
            align="right"
            style={styles.value}
          >
            {value}
          </Text>
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={16} color="muted" />
      </Touchable>
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fact: { borderBottomWidth: 1, borderColor: colors.hairline },
  head: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.md,
    paddingVertical: 10,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
  body: { paddingBottom: SPACE.md },
}));
