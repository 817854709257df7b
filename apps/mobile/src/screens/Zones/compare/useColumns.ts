import type { ZoneDto } from "@piljido/domain";
import { useQueries } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsOffline, useReader, type Read } from "../../../api";
import { readStateOf } from "../../../api/readState";
import {
  addToCompare,
  removeFromCompare,
  useCompare,
} from "../../../stores/compare";
import { useTheme } from "../../../theme";

/** Each zone loads and fails on its own, so that one that is gone can still be removed. */
export interface Column extends Read<ZoneDto> {
  id: string;
  color: string;
}

export function useColumns(): Column[] {
  const reader = useReader();
  const isOffline = useIsOffline();
  const { colors, seriesColors } = useTheme();
  const zoneIds = useCompare((state) => state.zoneIds);
  const queries = useQueries({
    queries: zoneIds.map((id) => reader.queryOf("zone", { id })),
  });
  const columns = zoneIds.flatMap((id, index) => {
    const query = queries[index];
    return query
      ? {
          id,
          color: seriesColors[index] ?? colors.primary,
          ...readStateOf("zone", query.data, query, isOffline),
        }
      : [];
  });

  // A zone stored under an earlier id would otherwise be added a second time.
  useEffect(() => {
    for (const { id, data } of columns) {
      if (!data || data.id === id) continue;
      removeFromCompare(id);
      addToCompare(data.id);
    }
  }, [columns]);

  return columns;
}
