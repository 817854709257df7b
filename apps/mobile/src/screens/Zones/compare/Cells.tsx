import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../../theme";
import type { Column } from "./useColumns";

const PADDING = 3;
/** What a cell's padding and rule take of its width. */
export const CELL_INSETS = 2 * PADDING + 1;

interface Props {
  columns: Column[];
  children: (column: Column) => ReactNode;
}

/** A line of the table. Labels stand above it, which leaves the whole width to four zones on a phone. */
export function Cells({ columns, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      {columns.map((column, index) => (
        <View key={column.id} style={[styles.cell, index > 0 && styles.parted]}>
          {children(column)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cells: { flexDirection: "row" },
  cell: { flex: 1, paddingHorizontal: PADDING },
  parted: { borderLeftWidth: 1, borderColor: colors.hairline },
}));
