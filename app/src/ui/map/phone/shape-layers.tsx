import { FillLayer, LineLayer, ShapeSource } from "@rnmapbox/maps";
import { useTheme } from "../../theme";
import type { JobMapProps } from "../props";
import { shapePaints, useShapes } from "../shapes";

export function ShapeLayers(props: JobMapProps) {
  const { fills, lines } = shapePaints(useTheme().colors);
  return (
    <ShapeSource id="job-map-shapes" shape={useShapes(props)} tolerance={0}>
      {[
        ...fills.map(({ id, filter, color, opacity }) => (
          <FillLayer key={id} id={id} filter={filter} style={{ fillColor: color, fillOpacity: opacity }} />
        )),
        ...lines.map(({ id, filter, color, width }) => (
          <LineLayer
            key={id}
            id={id}
            filter={filter}
            style={{ lineColor: color, lineWidth: width, lineCap: "round", lineJoin: "round" }}
          />
        )),
      ]}
    </ShapeSource>
  );
}
