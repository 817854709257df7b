import { LIMITS, type DealsQuery } from "@piljido/domain";
import { ExportButton, ExportRefusal, type Table } from "../../export";
import { useT } from "../../i18n";
import { useParts } from "../../parts";
import { dealTable } from "./dealTable";

const MAX_EXPORTED_DEALS = 30_000;

interface Props {
  query: DealsQuery;
  title: string;
}

/** Exports every page of a deal list, or nothing. */
export function ExportDealsButton({ query, title }: Props) {
  const t = useT();
  const { backend } = useParts();

  async function table(): Promise<Table> {
    const { header, rowOf } = dealTable(t);
    const rows: Table = [header];
    let cursor: string | undefined;
    do {
      // Past the cache: so many pages would push out what the user has looked at.
      const page = await backend.get("deals", {
        ...query,
        limit: LIMITS.pageSize,
        cursor,
      });
      if (page.total > MAX_EXPORTED_DEALS)
        throw new ExportRefusal(
          t("parcel.export.tooMany", { max: MAX_EXPORTED_DEALS }),
        );
      rows.push(...page.items.map(rowOf));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return rows;
  }

  return <ExportButton name={title} table={table} />;
}
