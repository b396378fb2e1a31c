import type { Bbox, Point } from "@local-job-map/core/rules/distance";
import type { Zip } from "./bundled/gazetteer";
import type { Match } from "./match";

export interface StreetShape {
  name: string;
  roadClass: "highway" | "major" | "local";
  line: [lng: number, lat: number][];
}

/** What an address says, whether or not its street is in the data. */
export interface Interpretation {
  /** Number, street and unit as typed, tidied. */
  street: string;
  hasNumber: boolean;
  poBoxOnly: boolean;
  zip?: Zip;
  /** The matches, or failing those the typed ZIP code or town. */
  candidates: Match[];
}

export interface Geocoder {
  /** Best first. Empty means "address not found". */
  search(query: string): Match[];
  /** Completions of what has been typed so far. */
  suggest(typed: string): Match[];
  /** The nearest known address or place; none far from the United States. */
  reverse(point: Point): Match | undefined;
  interpret(address: string): Interpretation;
  /** The five-digit county code. */
  countyAt(point: Point): string | undefined;
  /** The imported Census streets that reach into the box. */
  streetsIn(bbox: Bbox): StreetShape[];
  /** The imported address points in a box of up to a few kilometres. */
  housesIn(bbox: Bbox): (Point & { number: string })[];
  /** Changes with each import, also one made while the server runs. 0 until there is one. */
  dataVersion(): number;
  close(): void;
}
