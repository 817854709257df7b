import { createContext, use } from "react";
import { SPACE } from "../../theme";

export const PANEL_INSET = SPACE.xl;

interface Sheet {
  expand: () => void;
  /** Lowers the sheet, so that the map shows. */
  rest: () => void;
  msUntilRisen: () => number;
}

export const SheetContext = createContext<Sheet | null>(null);

/** Null in the side panel. */
export function useSheet(): Sheet | null {
  return use(SheetContext);
}
