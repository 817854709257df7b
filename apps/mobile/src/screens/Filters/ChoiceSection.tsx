import { Chip, ChipRow, Section } from "../../components";
import { toggled } from "../../utils/toggled";

interface Props<Value> {
  title: string;
  note?: string;
  all: readonly Value[];
  chosen: Value[] | undefined;
  nameOf: (value: Value) => string;
  colorOf?: (value: Value) => string;
  onChange: (chosen: Value[]) => void;
}

export function ChoiceSection<Value extends string>({
  title,
  note,
  all,
  chosen = [],
  nameOf,
  colorOf,
  onChange,
}: Props<Value>) {
  return (
    <Section title={title} note={note}>
      <ChipRow wrap label={title}>
        {all.map((value) => (
          <Chip
            key={value}
            label={nameOf(value)}
            dotColor={colorOf?.(value)}
            selected={chosen.includes(value)}
            onPress={() => onChange(toggled(all, chosen, value))}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
