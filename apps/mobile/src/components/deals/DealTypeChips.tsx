import { DEAL_TYPES, type DealCounts, type DealType } from "@piljido/domain";
import { useFormat, useT } from "../../i18n";
import { Chip, ChipRow } from "../Chip";

interface Props {
  /** Null stands for all. */
  value: DealType | null;
  onChange: (value: DealType | null) => void;
  among?: readonly DealType[];
  counts?: DealCounts;
  inset?: number;
}

/** Shows nothing where there is no choice to make. */
export function DealTypeChips({
  value,
  onChange,
  among = DEAL_TYPES,
  counts,
  inset,
}: Props) {
  const t = useT();
  const format = useFormat();
  const types = among.filter((type) => counts?.[type] !== 0);
  if (types.length < 2) return null;
  return (
    <ChipRow role="radiogroup" label={t("parcel.field.dealType")} inset={inset}>
      {[null, ...types].map((type) => {
        const name = type ? t(`terms.dealType.${type}`) : t("common.all");
        return (
          <Chip
            key={name}
            role="radio"
            label={
              counts
                ? `${name} ${format.number(counts[type ?? "total"])}`
                : name
            }
            selected={type === value}
            onPress={() => onChange(type)}
          />
        );
      })}
    </ChipRow>
  );
}
