import { FactRow } from "../../components";
import { useRegisterWord } from "../../i18n/registerWords";

/** A translated term keeps its Korean under it, since that is what the papers say. */
export function RegisterFact({
  label,
  value,
}: {
  label: string;
  value: string | null;
}) {
  const shown = useRegisterWord()(value);
  return (
    <FactRow
      label={label}
      value={shown}
      note={shown === value ? null : value}
    />
  );
}
