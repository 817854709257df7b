import type { ReactNode } from "react";
import { Deferred } from "../../../components";
import { useSheet } from "../panelContext";

/** What the resting sheet hides waits until the sheet has risen. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return <Deferred delayMs={useSheet()?.msUntilRisen}>{children}</Deferred>;
}
