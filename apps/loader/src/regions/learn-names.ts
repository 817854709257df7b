import { dongCodeOf } from "@piljido/domain";
import type { Output } from "../reading/output.js";
import { tidyName } from "./codes.js";
import { AUTHORITY, REGIONS } from "./stages.js";

const FULL_NAME = /^[가-힣]+[시도] .*[가-힣)]$/;

/** For each file being read, the name that it last gave each dong. */
const stagedNames = new WeakMap<Output, Map<string, string>>();

/** Stages a dong's name once for each parcel file. It counts where no code table has the dong. */
export function learnName(
  pnu: string,
  dongName: string | undefined,
  out: Output,
): void {
  const code = dongCodeOf(pnu);
  const staged = stagedNames.get(out) ?? new Map<string, string>();
  if (!dongName || staged.get(code) === dongName) return;
  stagedNames.set(out, staged.set(code, dongName));
  const name = tidyName(dongName);
  if (FULL_NAME.test(name))
    out.put(REGIONS, {
      code,
      name,
      authority: AUTHORITY.parcelFile,
      is_abolished: false,
    });
}
