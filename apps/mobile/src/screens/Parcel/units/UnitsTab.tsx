import { useRead } from "../../../api";
import { EmptyState, ReadState } from "../../../components";
import { useT } from "../../../i18n";
import type { SizedTabProps } from "../tabs";
import { mostTraded } from "./sizes";
import { UnitDeals } from "./UnitDeals";

export function UnitsTab({ parcel, size, onSizeChange }: SizedTabProps) {
  const t = useT();
  const read = useRead("parcelUnits", { pnu: parcel.pnu });
  return (
    <ReadState read={read} banner={false}>
      {({ sizes }) => {
        const first = size ?? mostTraded(sizes);
        return first ? (
          <UnitDeals
            parcel={parcel}
            sizes={sizes}
            first={first}
            onSizeChange={onSizeChange}
          />
        ) : (
          <EmptyState title={t("parcel.units.none")} />
        );
      }}
    </ReadState>
  );
}
