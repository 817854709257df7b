import { FactRow, Footnote } from "../../components";
import { useT } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import { useRegisterWord } from "../../i18n/registerWords";

export type Fact = [label: string, value: string | null, note?: string | null];

/** Known facts as rows, and the unknown ones in one line. A translated term keeps its Korean, since that is what the papers say. */
export function RegisterFacts({ facts }: { facts: Fact[] }) {
  const t = useT();
  const word = useRegisterWord();
  const unknown = facts.filter(([, value]) => !value).map(([label]) => label);
  return (
    <>
      {facts.map(([label, value, note]) =>
        value ? (
          <FactRow
            key={label}
            label={label}
            value={word(value)}
            note={dotted(word(value) !== value && value, note)}
          />
        ) : null,
      )}
      {unknown.length > 0 && (
        <Footnote>{`${t("common.notDisclosed")}: ${unknown.join(", ")}`}</Footnote>
      )}
    </>
  );
}
