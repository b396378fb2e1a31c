import type { Precision } from "@local-job-map/core/contract/geocode";
import { metersBetween } from "@local-job-map/core/rules/distance";
import { MAX_MATCHES, type Site } from "../match";
import type { Reading } from "../text/read-address";
import { placeCost } from "./place-cost";

export interface Candidate {
  site: Site;
  precision: Precision;
  /** Number, street and unit. */
  street: string;
  reading: Reading;
  /** The sum of every slip that it assumes. */
  cost: number;
}

/** More than about three slips, and it is another address. */
const MAX_COST = 9;
/** A candidate within this much of the best is offered as a choice. */
const CHOICE_MARGIN = 2;
/** When the best fits as typed, only one that fits as well is. */
const PERFECT = 0.5;
const SAME_HOUSE_METERS = 25;
const SAME_STREET_METERS = 3_000;

/** Collects candidates, and tells the search when it is no longer worth looking. */
export class Candidates {
  private readonly all: Candidate[] = [];
  private best = Number.POSITIVE_INFINITY;

  admits(cost: number): boolean {
    return cost <= Math.min(MAX_COST, this.best < PERFECT ? PERFECT : this.best + CHOICE_MARGIN);
  }

  /** Adds the cost of the place. */
  offer(offered: Candidate): void {
    const cost = offered.cost + placeCost(offered.reading, offered.site);
    if (!this.admits(cost)) return;
    this.all.push({ ...offered, cost });
    this.best = Math.min(this.best, cost);
  }

  /** Whether the street already has a candidate near the site, which a rougher one would only repeat. */
  covers(street: string, site: Site): boolean {
    return this.all.some((other) => other.street === street && metersBetween(other.site, site) < SAME_STREET_METERS);
  }

  /** Best first, each place once. */
  ranked(): Candidate[] {
    const kept: Candidate[] = [];
    for (const candidate of this.all.filter(({ cost }) => this.admits(cost)).sort((a, b) => a.cost - b.cost)) {
      if (kept.length < MAX_MATCHES && !kept.some((other) => repeats(candidate, other))) kept.push(candidate);
    }
    return kept;
  }
}

function repeats(a: Candidate, b: Candidate): boolean {
  const meters = metersBetween(a.site, b.site);
  return meters < SAME_HOUSE_METERS || (a.street === b.street && a.site.city === b.site.city && meters < 200);
}
