import type { ReactNode } from "react";
import { Deferred } from "../../../components";
import { MOTION_MS } from "../../../theme";
import { useSheet } from "../panelContext";

/** What the resting sheet hides waits until the sheet has risen. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const delayMs = useSheet() ? MOTION_MS.sheetRise : 0;
  return <Deferred delayMs={delayMs}>{children}</Deferred>;
}
