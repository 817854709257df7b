import { useFormat, useT } from "../../../i18n";
import type { Wording } from "../../../map/features/wording";

export function useWording(): Wording {
  return { t: useT(), format: useFormat() };
}
