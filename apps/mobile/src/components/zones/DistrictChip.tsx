import { LIMITS, type ZoneDistrictDto } from "@piljido/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { Button, Chip, ChipRow, Dialog, ReadState, SegmentedControl } from "..";
import { useRead } from "../../api";
import { useT } from "../../i18n";
import { toggled } from "../../utils/toggled";

const NAMED_ON_CHIP = 2;

interface Props {
  chosen: string[] | undefined;
  onChange: (chosen: string[] | undefined) => void;
}

/** Names the chosen districts, and opens the choice of them. */
export function DistrictChip({ chosen = [], onChange }: Props) {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const names = chosen.slice(0, NAMED_ON_CHIP).join(", ");
  const more = chosen.length - NAMED_ON_CHIP;
  return (
    <>
      <Chip
        icon={MapPin}
        label={
          more > 0
            ? t("filters.moreDistricts", { names, more })
            : names || t("filters.allDistricts")
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DistrictDialog
          chosen={chosen}
          onChange={(districts) => {
            setOpen(false);
            onChange(districts?.length ? districts : undefined);
          }}
        />
      )}
    </>
  );
}

function DistrictDialog({ chosen, onChange }: Props) {
  const t = useT();
  const read = useRead("districts", { limit: LIMITS.pageSize });
  const [draft, setDraft] = useState(chosen);
  return (
    <Dialog
      title={t("filters.districts")}
      onClose={() => onChange(chosen)}
      actions={
        <>
          <Button
            variant="secondary"
            label={t("filters.anywhere")}
            onPress={() => onChange(undefined)}
          />
          <Button label={t("filters.done")} onPress={() => onChange(draft)} />
        </>
      }
    >
      <ReadState read={read} banner={false}>
        {({ items }) => (
          <Districts all={items} chosen={draft} onChange={setDraft} />
        )}
      </ReadState>
    </Dialog>
  );
}

function Districts({
  all,
  chosen = [],
  onChange,
}: Props & { all: ZoneDistrictDto[] }) {
  const t = useT();
  const names = all.map(({ name }) => name);
  const provinces = [...new Set(all.map(({ sido }) => sido))];
  const [province, setProvince] = useState(
    (all.find(({ name }) => chosen.includes(name)) ?? all[0])?.sido ?? "",
  );
  return (
    <>
      {provinces.length > 1 && (
        <SegmentedControl
          label={t("filters.province")}
          options={provinces.map((value) => ({ value, label: value }))}
          value={province}
          onChange={setProvince}
        />
      )}
      <ChipRow wrap label={province}>
        {all
          .filter(({ sido }) => sido === province)
          .map(({ name }) => (
            <Chip
              key={name}
              label={name}
              selected={chosen.includes(name)}
              onPress={() => onChange(toggled(names, chosen, name))}
            />
          ))}
      </ChipRow>
    </>
  );
}
