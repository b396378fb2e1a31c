import type { Cluster } from "@local-job-map/core/rules/clustering";
import { payLabel } from "@local-job-map/core/rules/pay";
import { useMemo } from "react";
import { useLanguage } from "../../../i18n/language";
import type { MapCluster, MapPin } from "../../../ui/map/props";
import { useMarks } from "../../saved/marks";
import { useLastVisit } from "../search/preferences";
import type { useMarkers } from "../search/queries";
import { useStrings } from "../strings";

/** An answer's pins and clusters as the map draws and names them. */
export function useMapMarkers(markers: ReturnType<typeof useMarkers>["markers"]) {
  const t = useStrings();
  const language = useLanguage();
  const { saved, applied } = useMarks();
  const lastVisit = useLastVisit();

  return useMemo(() => {
    const pins = (markers?.pins ?? []).map(({ id, lat, lng, liveAt, ...pay }): MapPin => {
      const mark = applied.has(id) ? "applied" : saved.has(id) ? "saved" : liveAt > lastVisit ? "new" : undefined;
      const label = payLabel(pay, language);
      return {
        id,
        lat,
        lng,
        label,
        mark,
        description: [t("pin", { pay: label }), ...(mark ? [t(mark)] : [])].join(", "),
      };
    });
    const clusters = (markers?.clusters ?? []).map((cluster): Cluster & MapCluster => ({
      ...cluster,
      id: `${cluster.lat},${cluster.lng}`,
      description: t("here", { count: cluster.count }),
    }));
    return { pins, clusters };
  }, [markers, saved, applied, lastVisit, language, t]);
}
