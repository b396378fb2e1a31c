import { type ServiceAreaId, serviceAreaOf } from "@local-job-map/core/rules/service-areas";
import { openGazetteer, type Zip } from "./gazetteer";

export interface InhabitedPlace extends Zip {
  serviceAreaId: ServiceAreaId;
}

/** The service areas' residential ZIP codes, each at the point where its people live. */
export function inhabitedPlaces(): InhabitedPlace[] {
  const gazetteer = openGazetteer();
  const zips = gazetteer.inhabitedZips();
  gazetteer.close();
  return zips.flatMap((zip) => {
    const area = serviceAreaOf(zip);
    return area ? [{ ...zip, serviceAreaId: area.id }] : [];
  });
}
