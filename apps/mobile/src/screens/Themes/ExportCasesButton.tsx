import type { ThemeCaseDto, ThemeCasesQuery } from "@piljido/domain";
import type { TFunction } from "i18next";
import { ExportButton, pagedTable, type Column } from "../../export";
import { useT } from "../../i18n";
import { useParts } from "../../parts";

function caseColumns(t: TFunction): Column<ThemeCaseDto>[] {
  const won = (name: string) => t("parcel.export.inWon", { name });
  return [
    [t("themes.district"), (each) => each.district],
    [t("parcel.field.lot"), (each) => each.lotLabel],
    [t("parcel.field.pnu"), (each) => each.pnu],
    [t("themes.kind"), (each) => t(`terms.caseKind.${each.kind}`)],
    [
      t("parcel.field.propertyType"),
      (each) => t(`terms.propertyType.${each.propertyType}`),
    ],
    [
      t("parcel.export.inM2", { name: t("terms.basis.landArea") }),
      (each) => each.landAreaM2,
    ],
    [t("themes.purchaseDate"), (each) => each.purchaseDate],
    [won(t("themes.purchase")), (each) => each.purchaseWon],
    [
      won(t("themes.construction")),
      (each) => each.rebuild && each.buildCostWon,
    ],
    [t("themes.saleDate"), (each) => each.saleDate],
    [won(t("themes.sale")), (each) => each.saleWon],
    [won(t("themes.profit")), (each) => each.profitWon],
  ];
}

interface Props {
  query: ThemeCasesQuery;
  place: string | undefined;
}

export function ExportCasesButton({ query, place = "" }: Props) {
  const t = useT();
  const { backend } = useParts();
  return (
    <ExportButton
      name={`${place} ${t("themes.cases")}`.trim()}
      table={() =>
        pagedTable(caseColumns(t), (page) =>
          backend.get("themeCases", { ...query, ...page }),
        )
      }
    />
  );
}
