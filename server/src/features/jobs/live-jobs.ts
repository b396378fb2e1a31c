import type { JobSummary } from "@local-job-map/core/contract/jobs";
import type { Bbox, Point } from "@local-job-map/core/rules/distance";
import { type Criteria, traitsOf } from "@local-job-map/core/rules/filters";
import { topYearlyCents } from "@local-job-map/core/rules/pay";
import { termsOfJob } from "@local-job-map/core/rules/words";
import { jobTextOf, type NamedPosting } from "../postings/job-text";
import { Grid } from "./grid";
import type { Matches } from "./matches";
import { WordIndex } from "./word-index";

export interface Search {
  home: Point;
  criteria: Criteria;
  terms: string[];
  /** The commute's own test, where distance alone doesn't settle it. */
  reaches?(lat: number, lng: number): boolean;
}

/** The live postings in memory. Each version of a job gets a new slot, by which the grid and the words know it. */
export class LiveJobs {
  private readonly summaries: (JobSummary | undefined)[] = [];
  private readonly slots = new Map<string, number>();
  private readonly grid = new Grid();
  private readonly words = new WordIndex();
  /** Titles, towns and names repeat, and are kept once. */
  private readonly strings = new Map<string, string>();

  /** Slots whose job has changed or gone, less those in use. */
  get waste(): number {
    return this.summaries.length - 2 * this.slots.size;
  }

  summary(slot: number): JobSummary {
    return this.summaries[slot] as JobSummary;
  }

  apply(posting: NamedPosting): void {
    const { id, status, expiresAt, liveAt } = posting;
    this.remove(id);
    if (status !== "live") return;

    const job = jobTextOf(posting);
    const { lat, lng, payMin, payMax, showFullAddress } = job;
    const slot = this.summaries.length;
    this.slots.set(id, slot);
    this.summaries.push({
      id,
      lat,
      lng,
      payType: this.shared(job.payType),
      payMin,
      payMax,
      liveAt: liveAt ?? 0,
      title: this.shared(job.title),
      employerName: this.shared(job.employerName),
      category: this.shared(job.category),
      employmentType: job.employmentType && this.shared(job.employmentType),
      city: this.shared(job.city),
      showFullAddress,
    });
    this.grid.add({ slot, lat, lng, traits: traitsOf(job), topYearlyCents: topYearlyCents(job), expiresAt });
    this.words.add(slot, termsOfJob(job));
  }

  /** The one search behind the map, the list and alerts. */
  search({ home, criteria, terms, reaches }: Search, bbox?: Bbox): Matches {
    const termCounts = terms.length > 0 ? this.words.count(terms) : undefined;
    const wanted = (slot: number) =>
      (!termCounts || termCounts[slot] === terms.length) &&
      (!reaches || reaches(this.summary(slot).lat, this.summary(slot).lng));
    return this.grid.search(home, criteria, bbox, termCounts || reaches ? wanted : undefined);
  }

  private remove(id: string): void {
    const slot = this.slots.get(id);
    if (slot === undefined) return;
    this.grid.remove(slot, this.summary(slot));
    this.summaries[slot] = undefined;
    this.slots.delete(id);
  }

  private shared<Text extends string>(text: Text): Text {
    if (!this.strings.has(text)) this.strings.set(text, text);
    return this.strings.get(text) as Text;
  }
}
