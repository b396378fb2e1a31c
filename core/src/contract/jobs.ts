import * as v from "valibot";
import { SORTS } from "../rules/filters";
import { ROLES } from "../rules/roles";
import { Cursor, Id, Latitude, Longitude, Nothing, pageOf, say, Timestamp } from "./fields";
import { Commute, Filters, TravelMode } from "./filters";
import { JobText } from "./job-text";
import { group } from "./procedure";

export const OFFLINE_JOBS = 500;

const Bbox = v.pipe(
  v.strictTuple([Longitude, Latitude, Longitude, Latitude]),
  v.check(
    ([west, south, east, north]) => west <= east && south <= north,
    say({ en: "Give west, south, east, north.", es: "Indica oeste, sur, este, norte." }),
  ),
);
const ScreenSide = v.pipe(v.number(), v.minValue(50), v.maxValue(10_000));
const Line = v.array(v.tuple([v.number(), v.number()]));

const Pin = v.object({
  id: v.string(),
  ...v.pick(JobText, ["lat", "lng", "payType", "payMin"]).entries,
  liveAt: Timestamp,
});

/** What a card or a row shows of a job, whoever is looking. */
export const JobSummary = v.object({
  ...Pin.entries,
  ...v.pick(JobText, ["title", "employerName", "category", "payMax", "employmentType", "city", "showFullAddress"])
    .entries,
});
export type JobSummary = v.InferOutput<typeof JobSummary>;

const JobRow = v.object({
  ...JobSummary.entries,
  distanceMiles: v.number(),
  /** By the mode that was asked for. Null without one, and for an area-only job. */
  minutes: v.nullable(v.number()),
  approximate: v.boolean(),
});
export type JobRow = v.InferOutput<typeof JobRow>;

const WholeJob = v.object({ id: v.string(), ...JobText.entries, liveAt: Timestamp, expiresAt: Timestamp });
export type WholeJob = v.InferOutput<typeof WholeJob>;

const JobDetail = v.object({
  id: v.string(),
  ...JobText.entries,
  open: v.boolean(),
  distanceMiles: v.nullable(v.number()),
  /** Null for an area-only job, and when times are unavailable. */
  travel: v.nullable(
    v.object({
      driveMin: v.number(),
      bikeMin: v.number(),
      walkMin: v.number(),
      transitEstMin: v.number(),
      approximate: v.boolean(),
    }),
  ),
  saved: v.boolean(),
  applied: v.boolean(),
  applicationId: v.nullable(v.string()),
});
export type JobDetail = v.InferOutput<typeof JobDetail>;

/** How a commute filter was judged: `approximate` by straight lines, and `pending` if asking again soon will be exact. */
const COMMUTE_STATE = { approximate: v.boolean(), pending: v.boolean() };

export const jobs = group("postings", {
  inBox: {
    summary: "The matching jobs in a box, as pins and clusters",
    access: ["seeker"],
    kind: "read",
    input: v.object({
      bbox: Bbox,
      filters: v.optional(Filters, {}),
      /** The size in points at which the box is drawn. */
      screen: v.optional(v.object({ width: ScreenSide, height: ScreenSide })),
    }),
    output: v.object({
      total: v.number(),
      pins: v.array(Pin),
      clusters: v.array(
        v.object({
          lat: v.number(),
          lng: v.number(),
          count: v.number(),
          bbox: v.tuple([v.number(), v.number(), v.number(), v.number()]),
        }),
      ),
      ...COMMUTE_STATE,
    }),
  },
  list: {
    summary: "The matching jobs of the radius, or of a box within it, a page at a time",
    access: ["seeker"],
    kind: "read",
    input: v.object({
      filters: v.optional(Filters, {}),
      sort: v.optional(v.picklist(SORTS), "distance"),
      cursor: Cursor,
      bbox: v.optional(Bbox),
      mode: v.optional(TravelMode),
    }),
    output: v.object({ ...pageOf(JobRow).entries, total: v.number(), ...COMMUTE_STATE }),
  },
  nearest: {
    summary: `The nearest ${OFFLINE_JOBS} jobs of the radius, whole, for use offline`,
    access: ["seeker"],
    kind: "read",
    input: Nothing,
    output: v.object({ items: v.array(WholeJob), total: v.number() }),
  },
  reach: {
    summary: "The area that a commute reaches, as a guide to draw",
    access: ["seeker"],
    kind: "read",
    input: Commute,
    output: v.object({ area: v.array(v.array(Line)), ...COMMUTE_STATE }),
  },
  get: {
    summary: "One job, with the seeker's distance and travel times",
    access: ROLES,
    kind: "read",
    input: v.object({ id: Id }),
    output: JobDetail,
  },
  route: {
    summary: "The way from home to a job, where streets are known",
    access: ["seeker"],
    kind: "read",
    input: v.object({ id: Id, mode: TravelMode }),
    output: v.object({ line: v.nullable(Line) }),
  },
});
