import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import { useTheme, type ColorRole } from "../theme";

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  size?: number;
  color?: ColorRole;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Shape,
  size = 20,
  color = "text",
  filled,
}: Props) {
  const ink = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Shape size={size} color={ink} fill={filled ? ink : "none"} />
    </View>
  );
});
