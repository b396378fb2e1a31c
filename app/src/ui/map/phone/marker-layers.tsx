import { milesBetween, type Point } from "@local-job-map/core/rules/distance";
import { Image, Images, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import type { Feature, FeatureCollection } from "geojson";
import { type ComponentRef, type ReactNode, useMemo, useRef } from "react";
import { View } from "react-native";
import { useTheme } from "../../theme";
import { HomeDisc, MarkerFace } from "../faces";
import { type Face, MARKER_LIFT, markersOf, pressMarker } from "../markers";
import type { JobMapProps } from "../props";

const symbolAt = ({ lng, lat }: Point, properties: object): Feature => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: [lng, lat] },
  properties,
});

/**
 * Each distinct face is photographed once, and the GPU draws every marker from those pictures. That keeps hundreds of
 * markers smooth, and needs no font from the basemap.
 */
export function MarkerLayers(props: JobMapProps) {
  const { pins, clusters, selectedId, home } = props;
  const scheme = useTheme().dark ? "dark" : "light";
  const markers = useMemo(() => markersOf({ pins, clusters, selectedId }), [pins, clusters, selectedId]);

  const { faces, shape } = useMemo(() => {
    const faces = new Map<string, Face>();
    const features = markers.map(({ id, lat, lng, kind, text, mark, selected }) => {
      const picture = [scheme, kind, text, mark, selected].join(" ");
      faces.set(picture, { kind, text, mark, selected });
      return symbolAt({ lat, lng }, { id, kind, picture, order: selected ? 2 : 0 });
    });
    if (home) features.push(symbolAt(home, { picture: `${scheme} home`, order: 1 }));
    return { faces, shape: { type: "FeatureCollection", features } satisfies FeatureCollection };
  }, [markers, home, scheme]);

  function pressNearest(touched: Feature[], tap: Point) {
    const [nearest] = markers
      .filter(({ id, kind }) => touched.some(({ properties }) => properties?.id === id && properties.kind === kind))
      .sort((a, b) => milesBetween(a, tap) - milesBetween(b, tap));
    if (nearest) pressMarker(props, nearest);
  }

  return (
    <>
      <Picture key={scheme} name={`${scheme} home`}>
        <HomeDisc />
      </Picture>
      {[...faces].map(([name, face]) => (
        <Picture key={name} name={name}>
          <MarkerFace {...face} />
        </Picture>
      ))}
      <ShapeSource
        id="job-map-markers"
        shape={shape}
        // The pictures are already as large as a thumb.
        hitbox={{ width: 1, height: 1 }}
        // A source that takes taps hides them from the map, which needs every tap while a pin is being placed.
        onPress={
          markers.length > 0
            ? ({ features, coordinates }) =>
                pressNearest(features, { lat: coordinates.latitude, lng: coordinates.longitude })
            : undefined
        }
      >
        <SymbolLayer
          id="markers"
          style={{
            iconImage: ["get", "picture"],
            iconOffset: ["case", ["has", "kind"], ["literal", [0, -MARKER_LIFT]], ["literal", [0, 0]]],
            iconAllowOverlap: true,
            symbolSortKey: ["get", "order"],
          }}
        />
      </ShapeSource>
    </>
  );
}

/** In an `Images` of its own, because the native side ignores an `Image` that is added to one already on the map. */
function Picture({ name, children }: { name: string; children: ReactNode }) {
  const image = useRef<ComponentRef<typeof Image>>(null);
  return (
    <Images>
      <Image ref={image} name={name}>
        {/* The padding holds a pin's mark. The first photograph can come before the children are laid out. */}
        <View
          collapsable={false}
          onLayout={() => image.current?.refresh()}
          style={{ alignSelf: "flex-start", paddingHorizontal: 10, paddingVertical: 8 }}
        >
          {children}
        </View>
      </Image>
    </Images>
  );
}
