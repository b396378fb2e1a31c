import { useEffect, useState } from "react";
import { NO_BASEMAP } from "../shapes";

const BLANK = JSON.stringify(NO_BASEMAP);
const PATIENCE_MILLISECONDS = 5000;
const RETRY_MILLISECONDS = 10_000;

/**
 * Mapbox draws nothing until it has a style. It keeps the last one for offline use; failing that, a blank style
 * carries the pins until the basemap's address answers again.
 */
export function useBasemap(styleUrl: string | undefined) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const [loadedStyle, setLoadedStyle] = useState<string>();
  const failed = styleUrl !== undefined && failedUrl === styleUrl;
  const style = styleUrl === undefined || failed ? BLANK : styleUrl;
  const loaded = loadedStyle === style;

  useEffect(() => {
    if (loaded || style === BLANK) return;
    const timer = setTimeout(() => setFailedUrl(style), PATIENCE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [loaded, style]);

  useEffect(() => {
    if (!failed) return;
    const timer = setInterval(async () => {
      const answer = await fetch(styleUrl).catch(() => undefined);
      if (answer?.ok) setFailedUrl(undefined);
    }, RETRY_MILLISECONDS);
    return () => clearInterval(timer);
  }, [failed, styleUrl]);

  return {
    basemap: style === BLANK ? { styleJSON: style } : { styleURL: style },
    loaded,
    events: {
      onDidFinishLoadingStyle: () => setLoadedStyle(style),
      // Once the style has loaded, this is only a tile.
      onMapLoadingError: () => loaded || setFailedUrl(styleUrl),
    },
  };
}
