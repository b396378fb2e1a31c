import type { Map as MapLibre } from "maplibre-gl";
import { useEffect, useState } from "react";
import { IconButton } from "../../icon-button";
import { Stack } from "../../layout";
import { Text } from "../../text";
import { useTheme } from "../../theme";
import { useStrings } from "../strings";

interface ControlProps {
  map: MapLibre;
  /** Points of the map's bottom edge that something covers. */
  bottom?: number;
}

export function ZoomButtons({ map, bottom = 0 }: ControlProps) {
  const t = useStrings();
  // An original event marks a move as a person's own.
  const zoom = (by: number) => () => map.zoomTo(map.getZoom() + by, {}, { originalEvent: new Event("zoom") });
  return (
    <Stack gap={4} style={{ position: "absolute", right: 8, bottom: bottom + 24 }}>
      <IconButton icon="plus" label={t("zoomIn")} variant="floating" onPress={zoom(1)} />
      <IconButton icon="minus" label={t("zoomOut")} variant="floating" onPress={zoom(-1)} />
    </Stack>
  );
}

/** A style gives its sources' credits as HTML. Only the text is shown, so a third party's style can't add markup. */
function creditsOf(map: MapLibre): string {
  const html = Object.keys(map.getStyle()?.sources ?? {}).flatMap((id) => map.getSource(id)?.attribution || []);
  return new DOMParser().parseFromString([...new Set(html)].join(", "), "text/html").body.textContent ?? "";
}

export function Credits({ map, bottom = 0 }: ControlProps) {
  const { colors } = useTheme();
  const [credits, setCredits] = useState("");
  useEffect(
    () =>
      map.on("sourcedata", ({ sourceDataType }) => sourceDataType === "metadata" && setCredits(creditsOf(map)))
        .unsubscribe,
    [map],
  );
  if (!credits) return null;
  return (
    <Text
      variant="caption"
      color="muted"
      style={{
        position: "absolute",
        right: 0,
        bottom,
        paddingHorizontal: 4,
        fontSize: 10,
        backgroundColor: colors.raised,
        pointerEvents: "none",
      }}
    >
      {credits}
    </Text>
  );
}
