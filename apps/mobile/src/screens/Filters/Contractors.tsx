import { LIMITS } from "@piljido/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useRead } from "../../api";
import { Chip, ChipRow, ReadState, Section } from "../../components";
import { useT } from "../../i18n";
import { toggled } from "../../utils/toggled";

const FIRST_CONTRACTORS = 8;

interface Props {
  chosen: string[] | undefined;
  onChange: (chosen: string[]) => void;
}

export function Contractors({ chosen = [], onChange }: Props) {
  const t = useT();
  const read = useRead("contractors", { limit: LIMITS.pageSize });
  const [showsAll, setShowsAll] = useState(false);
  // A chosen company stays in sight, also offline or once no zone names it.
  const all = [
    ...new Set([
      ...(read.data?.items.map(({ name }) => name) ?? []),
      ...chosen,
    ]),
  ];
  const shown = all.filter(
    (name, index) =>
      showsAll || index < FIRST_CONTRACTORS || chosen.includes(name),
  );
  const more = all.length - shown.length;
  const title = t("filters.contractors");

  return (
    <Section
      title={title}
      note={t(
        read.data?.total === 0
          ? "filters.noContractors"
          : "filters.contractorsNote",
      )}
    >
      <ChipRow wrap label={title}>
        {shown.map((name) => (
          <Chip
            key={name}
            label={name}
            selected={chosen.includes(name)}
            onPress={() => onChange(toggled(all, chosen, name).sort())}
          />
        ))}
        {more > 0 && (
          <Chip
            icon={ChevronDown}
            label={t("filters.moreContractors", { more })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipRow>
      <ReadState read={read} banner={false}>
        {() => null}
      </ReadState>
    </Section>
  );
}
