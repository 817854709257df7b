import { File } from "expo-file-system";
import { Image, Platform } from "react-native";
import { FIXED_SPRITES, STRETCHED_SPRITES } from "../../assets/map";
import { bubbleFrame, SPRITE_SCALE } from "../map/spriteFrames";

/** iOS ignores `scale` for a file in a release's bundle, and would draw it at twice its size. */
function sourceOf(image: number) {
  const { uri } = Image.resolveAssetSource(image);
  return uri.startsWith("file:")
    ? { url: `data:image/png;base64,${new File(uri).base64Sync()}` }
    : { image };
}

export function spriteImages() {
  // iOS takes stretch areas in points, Android in image pixels.
  const frame = bubbleFrame(Platform.OS === "ios" ? 1 : SPRITE_SCALE);
  return Object.fromEntries(
    Object.entries({ ...STRETCHED_SPRITES, ...FIXED_SPRITES }).map(
      ([name, image]) => [
        name,
        {
          ...sourceOf(image),
          scale: SPRITE_SCALE,
          ...(name in STRETCHED_SPRITES && frame),
        },
      ],
    ),
  );
}
