import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useState } from "react";
import { Button, Dialog } from "../../components";
import { useT } from "../../i18n";

/** Asks before changes that were not applied are lost. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }) {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  const stay = () => setLeaving(null);
  const discard = () => {
    stay();
    navigation.dispatch(leaving);
  };
  return (
    <Dialog
      title={t("filters.leaveTitle")}
      message={t("filters.leaveMessage")}
      onClose={stay}
      actions={
        <>
          <Button
            variant="secondary"
            label={t("filters.discard")}
            onPress={discard}
          />
          <Button label={t("filters.keepEditing")} onPress={stay} />
        </>
      }
    />
  );
}
