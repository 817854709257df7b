import { dongCodeOf } from "@piljido/domain";
import type { Output } from "../reading/output.js";
import { tidyName } from "./codes.js";
import { AUTHORITY, REGIONS } from "./stages.js";

const FULL_NAME = /^[가-힣]+[시도] .*[가-힣)]$/;

export type NameLearner = (
  pnu: string,
  dongName: string | undefined,
  out: Output,
) => void;

/** Stages each dong name of one parcel file once. It counts where no code table has the dong. */
export function nameLearner(): NameLearner {
  const seen = new Set<string>();
  return (pnu, dongName, out) => {
    const code = dongCodeOf(pnu);
    if (!dongName || seen.has(code + dongName)) return;
    seen.add(code + dongName);
    const name = tidyName(dongName);
    if (FULL_NAME.test(name))
      out.put(REGIONS, {
        code,
        name,
        authority: AUTHORITY.parcelFile,
        is_abolished: false,
      });
  };
}
