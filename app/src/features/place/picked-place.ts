import type { GeocodeMatch, Precision } from "@local-job-map/core/contract/geocode";
import type { Point } from "@local-job-map/core/rules/distance";

export interface PickedPlace extends Point {
  /** What to send the server with the pin. A device's position has none. */
  address?: string;
  inServiceArea: boolean;
  /** How the pin got where it is. A place that was saved earlier has none. */
  precision?: Precision | "device" | "rough-device" | "unplaced" | "moved";
  /** The typed street isn't in the address data. */
  streetNotFound?: boolean;
  /** The town or address nearest to a pin that no search placed. */
  near?: string;
}

export const placeOf = ({
  matchedAddress,
  lat,
  lng,
  inServiceArea,
  precision,
  streetNotFound,
}: GeocodeMatch): PickedPlace => ({
  address: matchedAddress,
  lat,
  lng,
  inServiceArea,
  precision,
  streetNotFound,
});
