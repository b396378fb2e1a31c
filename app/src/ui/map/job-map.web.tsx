import { useEffect, useState } from "react";
import { View } from "react-native";
import { useTheme } from "../theme";
import type * as Chunk from "./browser/browser-map";
import { CannotDraw } from "./browser/cannot-draw";
import type { JobMapProps } from "./props";

let loaded: typeof Chunk | undefined;

/** Fills its parent. MapLibre is a large download, so it is fetched only when a map is first shown. */
export function JobMap(props: JobMapProps) {
  const { colors } = useTheme();
  const [chunk, setChunk] = useState(loaded);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (chunk || failed) return;
    import("./browser/browser-map").then(
      (module) => {
        loaded = module;
        setChunk(module);
      },
      () => setFailed(true),
    );
  }, [chunk, failed]);

  return (
    <View role="group" aria-label={props.label} testID="map" style={{ flex: 1, backgroundColor: colors.sunken }}>
      {chunk && !failed && <chunk.BrowserMap {...props} onFail={() => setFailed(true)} />}
      {failed && <CannotDraw onRetry={() => setFailed(false)} />}
    </View>
  );
}
