import { composePnu, isPnu } from "@piljido/domain";

/** District, dong, land kind, main and sub number, as the building register lists them. */
const REGISTER_LOT =
  /(?:^|\|)(\d{5})\|(\d{5})\|([01])\|(\d{1,4})\|(\d{0,4})(?:\||$)/;

/** The lot that a rejected row is about. It goes by the cells' looks, since they may have shifted. */
export function lotOfRow(row: object): string | null {
  const cells = Object.values(row).map((cell) => String(cell).trim());
  const [, district, dong, kind, main, sub] =
    REGISTER_LOT.exec(cells.join("|")) ?? [];
  return district
    ? composePnu(`${district}${dong}`, {
        isMountain: kind === "1",
        main: Number(main),
        sub: Number(sub),
      })
    : (cells.find(isPnu) ?? null);
}
