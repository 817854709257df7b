import bold from "pretendard/dist/public/static/Pretendard-Bold.otf";
import regular from "pretendard/dist/public/static/Pretendard-Regular.otf";
import semibold from "pretendard/dist/public/static/Pretendard-SemiBold.otf";
import { FONTS } from "./typography";

export const FONT_FILES = {
  [FONTS.regular]: regular,
  [FONTS.semibold]: semibold,
  [FONTS.bold]: bold,
};
