import { readFileSync } from "node:fs";
import type { Point } from "@local-job-map/core/rules/distance";
import { assetPath } from "../../assets";
import type { Site } from "../match";
import { joinLine, parseStreetLine } from "../text/street-line";
import { formsOf, type StreetForm, streetLabel } from "../text/street-name";
import { titleCase, wordsOf } from "../text/words";

export const SAMPLE_POINTS_FILE = "places-addresses.json";

export interface AddressRecord extends Point {
  /** Such as "100 SAMPLE ST, DENVER, CO, 80202". */
  matchedAddress: string;
  stateFips: string;
  countyFips: string;
}

interface SamplePoint extends Site {
  /** With its number. */
  street: string;
  forms: StreetForm[];
}

let records: AddressRecord[] | undefined;

/** Those of the few exact addresses that ship with the program which have this house number. */
export function samplePointsNumbered(number: string): SamplePoint[] {
  records ??= JSON.parse(readFileSync(assetPath(SAMPLE_POINTS_FILE), "utf8")) as AddressRecord[];
  const start = `${number} `;
  return records
    .filter(({ matchedAddress }) => matchedAddress.startsWith(start))
    .map(({ matchedAddress, lat, lng, stateFips, countyFips }) => {
      const [line = "", city = "", state = "", zip = ""] = matchedAddress.split(", ");
      const { street } = parseStreetLine(wordsOf(line));
      const place = { city: titleCase(city), state, zip, county: stateFips + countyFips };
      return { ...place, lat, lng, street: joinLine(number, streetLabel(street)), forms: formsOf(street) };
    });
}
