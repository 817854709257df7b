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
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={16} color="muted" />
      </Touchable>
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fact: { borderBottomWidth: 1, borderColor: colors.hairline },
  head: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  label: { maxWidth: "60%" },
  value: { flex: 1 },
  body: { paddingBottom: SPACE.md },
}));
