import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useT } from "../i18n";
import { SPACE } from "../theme";
import { IconButton } from "./IconButton";

export function BackButton() {
  const t = useT();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label={t("common.back")}
      onPress={() => navigation.goBack()}
      style={{ marginLeft: -SPACE.md }}
    />
  );
}
