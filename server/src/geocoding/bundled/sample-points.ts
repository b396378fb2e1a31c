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

export interface SamplePoint extends Site {
  number: string;
  street: string;
  forms: StreetForm[];
}

/** The few exact addresses that ship with the program. */
export function readSamplePoints(): SamplePoint[] {
  const records: AddressRecord[] = JSON.parse(readFileSync(assetPath(SAMPLE_POINTS_FILE), "utf8"));
  return records.map(({ matchedAddress, lat, lng, stateFips, countyFips }) => {
    const [line = "", city = "", state = "", zip = ""] = matchedAddress.split(", ");
    const { number, street } = parseStreetLine(wordsOf(line));
    const place = { city: titleCase(city), state, zip, county: stateFips + countyFips };
    return { ...place, lat, lng, number, street: joinLine(number, streetLabel(street)), forms: formsOf(street) };
  });
}
