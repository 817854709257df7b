import { useState } from "react";
import { useT } from "../i18n";
import { MAX_NAME_LENGTH, nameSchema } from "../storage/schemas";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { TextField } from "./TextField";

interface Props {
  title: string;
  initialName?: string;
  /** Gets a valid name; `onClose` follows. */
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({
  title,
  initialName = "",
  onSave,
  onClose,
}: Props) {
  const t = useT();
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setSubmitted] = useState(false);
  const name = nameSchema.safeParse(text);
  const problem = text.trim()
    ? t("common.nameTooLong", { max: MAX_NAME_LENGTH })
    : wasSubmitted
      ? t("common.nameRequired")
      : null;

  function submit() {
    setSubmitted(true);
    if (!name.success) return;
    onSave(name.data);
    onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="secondary"
            label={t("common.cancel")}
            onPress={onClose}
          />
          <Button label={t("common.save")} onPress={submit} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("common.name")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        returnKeyType="done"
        error={name.success ? null : problem}
      />
    </Dialog>
  );
}
