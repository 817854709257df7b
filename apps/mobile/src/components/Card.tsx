import { View, type ViewProps } from "react-native";
import { RADIUS, SPACE, themedStyles } from "../theme";

/** A tinted ground for a group of figures. */
export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint,
  },
}));
