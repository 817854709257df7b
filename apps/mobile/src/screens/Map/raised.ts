import { FLOATING } from "../../theme";

/** A shadow alone is lost on the dark map, so controls also get a faint edge. */
export const RAISED = {
  boxShadow: `0 0 0 1px rgba(148, 163, 184, 0.3), ${FLOATING.boxShadow}`,
};
