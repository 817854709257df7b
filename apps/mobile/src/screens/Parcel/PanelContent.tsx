import { memo } from "react";
import { useRead } from "../../api";
import { OfflineBanner, ReadState } from "../../components";
import { PanelHeader } from "./PanelHeader";
import { PanelTabs } from "./PanelTabs";

interface Props {
  pnu: string;
  onClose: () => void;
}

export const PanelContent = memo(function PanelContent({
  pnu,
  onClose,
}: Props) {
  const read = useRead("parcel", { pnu });
  return (
    <>
      <PanelHeader parcel={read.data} onClose={onClose} />
      <OfflineBanner cachedAt={read.cachedAt} />
      <ReadState read={read} banner={false}>
        {(parcel) => <PanelTabs parcel={parcel} />}
      </ReadState>
    </>
  );
});
