import Share2 from "lucide-react-native/icons/share-2";
import { useRead } from "../api";
import { useLanguage, useT } from "../i18n";
import { linkTo } from "../navigation/links";
import { useParts } from "../parts";
import { labelOf, refOf, type Target } from "../stores/target";
import { showToast } from "../stores/toast";
import { IconButton } from "./IconButton";

export function ShareButton({ target }: { target: Target }) {
  const t = useT();
  const language = useLanguage();
  const { share } = useParts();
  const publicUrl = useRead("meta", {}).data?.publicUrl ?? null;

  function send() {
    share({
      title: labelOf(target),
      url: linkTo(refOf(target), publicUrl, language),
    }).catch(() => showToast(t("common.shareFailed")));
  }

  return <IconButton icon={Share2} label={t("common.share")} onPress={send} />;
}
