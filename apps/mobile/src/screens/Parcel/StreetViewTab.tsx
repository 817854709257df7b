import type { StreetImage } from "@piljido/domain";
import { useQuery } from "@tanstack/react-query";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { Image } from "react-native";
import { failureOf, type Read } from "../../api";
import { EmptyState, Footnote, ReadState } from "../../components";
import { useFormat, useT } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import { useParts } from "../../parts";
import { RADIUS, SPACE, themedStyles } from "../../theme";
import { TabPage } from "./TabPage";
import type { TabProps } from "./tabs";

export function StreetViewTab({ parcel: { lat, lng, lotLabel } }: TabProps) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { streetImages } = useParts();
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  const [isBroken, setBroken] = useState(false);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["streetPhoto", lat, lng],
    queryFn: () => streetImages.imageAt({ lat, lng }),
  });
  const read: Read<StreetImage | null> = {
    data,
    failure: isBroken ? "unreachable" : error && failureOf(error),
    cachedAt: null,
    isFetching,
    retry() {
      setBroken(false);
      void refetch();
    },
  };

  return (
    <TabPage>
      <ReadState read={read}>
        {(image) =>
          image ? (
            <>
              <Image
                source={{ uri: image.url }}
                accessible
                aria-label={t("parcel.streetView.photo", { place: lotLabel })}
                onLoad={() =>
                  Image.getSize(image.url, (width, height) =>
                    setAspectRatio(width / height),
                  )
                }
                onError={() => setBroken(true)}
                style={[styles.photo, { aspectRatio }]}
              />
              <Footnote>
                {dotted(
                  t("parcel.streetView.taken", {
                    distance: format.distance(image.meters),
                  }),
                  image.takenOn && format.fullDate(image.takenOn),
                  image.credit,
                )}
              </Footnote>
            </>
          ) : (
            <EmptyState
              icon={ImageOff}
              title={t("parcel.streetView.none")}
              message={t("parcel.streetView.noneAdvice")}
            />
          )
        }
      </ReadState>
    </TabPage>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: {
    width: "100%",

    marginTop: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.neutralTint,
  },
}));
