import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { View } from "react-native";
import { useT } from "../i18n";
import { selectParcel } from "../stores/mapSelection";
import { themedStyles } from "../theme";
import { EmptyState } from "./EmptyState";

export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasCrashed: boolean }
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  startOver = () => {
    // The open parcel may be what crashed.
    selectParcel(null);
    this.setState({ hasCrashed: false });
  };

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={this.startOver} />;
  }
}

function Crashed({ onRetry }: { onRetry: () => void }) {
  const t = useT();
  return (
    <View style={useStyles().page}>
      <EmptyState
        icon={TriangleAlert}
        title={t("common.crashed")}
        message={t("common.crashedAdvice")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: "center", backgroundColor: colors.surface },
}));
