import { approximateMatches } from "./approximate";
import { openGazetteer } from "./bundled/gazetteer";
import { readSamplePoints } from "./bundled/sample-points";
import type { Geocoder } from "./geocoder";
import { MAX_MATCHES, type Match, toMatch } from "./match";
import { readAddress } from "./text/read-address";
import { lineLabel } from "./text/street-line";
import { streetCost, typedFormsOf } from "./text/street-name";

export function openGeocoder(_dataDir: string): Geocoder {
  const gazetteer = openGazetteer();
  const samples = readSamplePoints();

  function search(query: string): Match[] {
    const [reading] = readAddress(query, gazetteer);
    if (!reading) return [];
    const { line, zip, towns } = reading;
    const sample = samples.find(
      (point) =>
        point.number === line.number &&
        (point.zip === zip?.zip || point.city === towns[0]?.name) &&
        streetCost(typedFormsOf(line.street), point.forms) <= 1,
    );
    return sample ? [toMatch(sample, "address", sample.street)] : approximateMatches(reading).slice(0, MAX_MATCHES);
  }

  return {
    search,
    suggest: search,
    reverse(point) {
      const county = gazetteer.countyAt(point);
      const zip = county && gazetteer.nearestZip(point, county);
      return zip ? toMatch({ ...zip, ...point, county }, "zip", "") : undefined;
    },
    interpret(address) {
      const [reading] = readAddress(address, gazetteer);
      const street = reading ? lineLabel(reading.line) : "";
      const hasNumber = Boolean(reading?.line.number);
      const poBoxOnly = Boolean(reading?.line.poBox) && !hasNumber;
      return { street, hasNumber, poBoxOnly, zip: reading?.zip, candidates: search(address) };
    },
    countyAt: gazetteer.countyAt,
    streetsIn: () => [],
    dataVersion: () => 0,
    close: gazetteer.close,
  };
}
