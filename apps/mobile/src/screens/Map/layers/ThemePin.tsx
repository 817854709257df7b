import type { Theme } from "@piljido/domain";
import { Image } from "react-native";
import { FIXED_SPRITES } from "../../../../assets/map";

/** The very image that the map draws. */
export function ThemePin({ theme, size }: { theme: Theme; size: number }) {
  return (
    <Image
      aria-hidden
      source={FIXED_SPRITES[`theme-${theme}`]}
      style={{ width: size, height: size }}
    />
  );
}
