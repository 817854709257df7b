import CloudOff from "lucide-react-native/icons/cloud-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { Paging, Read } from "../api";
import { useT } from "../i18n";
import { useTheme } from "../theme";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { OfflineBanner } from "./OfflineBanner";

const FAILURE_ICONS = {
  notFound: MapPinOff,
  unreachable: CloudOff,
  refused: TriangleAlert,
};

interface Props<Data> {
  read: Read<Data>;
  /** Shown in place of the children while `when` holds. */
  empty?: EmptyStateProps & { when: (data: Data) => boolean };
  /** False where a parent already shows the Offline banner. */
  banner?: boolean;
  children: (data: Data) => ReactNode;
}

/** Draws a read's loading, failed, empty and offline states, and its data through `children`. */
export function ReadState<Data>({
  read,
  empty,
  banner = true,
  children,
}: Props<Data>) {
  const { data, failure } = read;
  if (failure) return <Failure kind={failure} onRetry={read.retry} />;
  if (data === undefined) return <Loading />;
  return (
    <>
      {banner && <OfflineBanner cachedAt={read.cachedAt} />}
      {empty?.when(data) ? <EmptyState {...empty} /> : children(data)}
    </>
  );
}

/** The end of a paged list: a spinner, or a retry for a page that failed. */
export function PagingFooter({ paging }: { paging: Paging }) {
  if (paging.more === "failed")
    return <Failure kind="unreachable" onRetry={paging.loadMore} />;
  return paging.more === "loading" ? <Loading /> : null;
}

export function Loading() {
  const t = useT();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.primary}
      style={styles.loading}
    />
  );
}

function Failure({
  kind,
  onRetry,
}: {
  kind: keyof typeof FAILURE_ICONS;
  onRetry: () => void;
}) {
  const t = useT();
  return (
    <EmptyState
      icon={FAILURE_ICONS[kind]}
      title={t(`common.failure.${kind}`)}
      message={t(`common.advice.${kind}`)}
      action={
        kind === "notFound"
          ? undefined
          : { label: t("common.retry"), onPress: onRetry }
      }
    />
  );
}

const styles = StyleSheet.create({ loading: { paddingVertical: 40 } });
