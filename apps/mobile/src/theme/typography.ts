import type { TextStyle } from "react-native";

export const FONTS = {
  regular: "Pretendard-Regular",
  semibold: "Pretendard-SemiBold",
  bold: "Pretendard-Bold",
} as const;

function face(fontFamily: string, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight } satisfies TextStyle;
}

export const TYPE_SCALE = {
  headline: face(FONTS.bold, 26, 34),
  title: face(FONTS.bold, 22, 30),
  heading: face(FONTS.bold, 17, 24),
  body: face(FONTS.regular, 15, 22),
  bodyStrong: face(FONTS.semibold, 15, 22),
  caption: face(FONTS.regular, 13, 19),
  captionStrong: face(FONTS.semibold, 13, 19),
  tag: face(FONTS.semibold, 11, 15),
};

export type TextVariant = keyof typeof TYPE_SCALE;
