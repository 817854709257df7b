import type { PropertyType, UnitSize } from "@piljido/domain";
import { Card, FactRow, LedgerLine } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { rangeOf } from "../rangeOf";
import { FoldingFact } from "./FoldingFact";
import { JeonseRatioFact } from "./JeonseRatioFact";

/** Leases are reported only for homes. */
const HOME_TYPES: PropertyType[] = ["apartment", "villa", "officetel"];

/** What the units of one size have in common. */
export function SizeFacts({ pnu, size }: { pnu: string; size: UnitSize }) {
  const t = useT();
  const format = useFormat();
  const { landShareM2, officialPrices, unitCount } = size;
  const latest = officialPrices.at(-1);
  const officialPrice = t("parcel.field.officialPrice");
  return (
    <>
      {HOME_TYPES.includes(size.propertyType) && (
        <JeonseRatioFact pnu={pnu} size={size} />
      )}
      {latest ? (
        <FoldingFact
          label={`${officialPrice} ${latest.year}`}
          value={rangeOf(latest.lowWon, latest.highWon, format.shortMoney, t)}
        >
          <Card>
            {[...officialPrices].reverse().map(({ year, lowWon, highWon }) => (
              <LedgerLine
                key={year}
                label={String(year)}
                value={rangeOf(lowWon, highWon, format.money, t)}
              />
            ))}
          </Card>
        </FoldingFact>
      ) : (
        <FactRow label={officialPrice} value={null} />
      )}
      {landShareM2 && (
        <FactRow
          label={t("parcel.field.landShare")}
          value={rangeOf(
            landShareM2.low,
            landShareM2.high,
            format.shortArea,
            t,
          )}
        />
      )}
      {unitCount !== null && (
        <FactRow
          label={t("parcel.units.count")}
          value={format.number(unitCount)}
        />
      )}
    </>
  );
}
