import { approximateMatches } from "./approximate";
import type { Geocoder, Interpretation } from "./geocoder";
import { type AddressIndex, openAddressIndex } from "./imported/address-index";
import { countyAt, housesIn, reverse } from "./reverse";
import { search } from "./search";
import { suggest } from "./suggest";
import { readAddress } from "./text/read-address";
import { lineLabel } from "./text/street-line";

/** Answers from the addresses imported into the data folder, and from the bundled places where there are none. */
export function openGeocoder(dataDir: string): Geocoder {
  const index = openAddressIndex(dataDir);
  return {
    search: (query) => search(index, readAddress(query)),
    suggest: (typed) => suggest(index, typed),
    reverse: (point) => reverse(index, point),
    interpret: (address) => interpret(index, address),
    countyAt: (point) => countyAt(index, point),
    streetsIn: index.streetsIn,
    housesIn: (bbox) => housesIn(index, bbox),
    dataVersion: index.version,
    close: index.close,
  };
}

function interpret(index: AddressIndex, address: string): Interpretation {
  const readings = readAddress(address);
  const [reading] = readings;
  if (!reading) return { street: "", hasNumber: false, poBoxOnly: false, candidates: [] };

  const { line, zip } = reading;
  const matches = search(index, readings);
  const candidates = matches.length > 0 ? matches : approximateMatches(reading);
  const hasNumber = line.number !== "" && line.street.length > 0;
  return { street: lineLabel(line), hasNumber, poBoxOnly: line.poBox !== "" && !hasNumber, zip, candidates };
}
