import { type ServiceAreaId, serviceAreaOf } from "@local-job-map/core/rules/service-areas";
import { gazetteer, type Zip } from "./gazetteer";

export interface InhabitedPlace extends Zip {
  serviceAreaId: ServiceAreaId;
}

/** The service areas' residential ZIP codes, each at the point where its people live. */
export const inhabitedPlaces = (): InhabitedPlace[] =>
  gazetteer()
    .inhabitedZips()
    .flatMap((zip) => {
      const area = serviceAreaOf(zip);
      return area ? [{ ...zip, serviceAreaId: area.id }] : [];
    });
