import type { DealsQuery } from "@piljido/domain";
import { ExportButton, pagedTable } from "../../export";
import { useT } from "../../i18n";
import { useParts } from "../../parts";
import { dealColumns } from "./dealColumns";

interface Props {
  query: DealsQuery;
  title: string;
}

export function ExportDealsButton({ query, title }: Props) {
  const t = useT();
  const { backend } = useParts();
  return (
    <ExportButton
      name={title}
      table={() =>
        pagedTable(dealColumns(t), (page) =>
          backend.get("deals", { ...query, ...page }),
        )
      }
    />
  );
}
