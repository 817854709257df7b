import type { UnitSize } from "@piljido/domain";
import Scale from "lucide-react-native/icons/scale";
import { useState } from "react";
import { useRead } from "../../../api";
import { EmptyState, ReadState } from "../../../components";
import { useT } from "../../../i18n";
import { TabPage } from "../TabPage";
import type { TabProps } from "../tabs";
import { ComparableSales } from "./ComparableSales";
import { PriceRange } from "./PriceRange";
import { SubjectPicker } from "./SubjectPicker";

export function ComparablesTab({ parcel }: TabProps) {
  const t = useT();
  const [size, setSize] = useState<UnitSize>();
  const read = useRead("comparables", {
    pnu: parcel.pnu,
    type: size?.propertyType,
    areaM2: size?.areaMax,
  });
  return (
    <TabPage>
      {parcel.hasUnits && (
        <SubjectPicker pnu={parcel.pnu} size={size} onChange={setSize} />
      )}
      <ReadState read={read} banner={false}>
        {({ subject, ...found }) =>
          subject ? (
            <>
              <PriceRange subject={subject} {...found} />
              <ComparableSales parcel={parcel} subject={subject} {...found} />
            </>
          ) : (
            <EmptyState
              icon={Scale}
              title={t("parcel.comparables.noSubject")}
              message={t("parcel.comparables.noSubjectAdvice")}
            />
          )
        }
      </ReadState>
    </TabPage>
  );
}
