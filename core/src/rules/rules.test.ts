import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { ageAt } from "./age";
import { APPLICATION_STATUSES, applicationStatusAfter } from "./application-status";
import { Clustering, MARKER } from "./clustering";
import { boxAround, boxHolds, milesBetween } from "./distance";
import { xOf, yOf } from "./mercator";
import { formatPay, parseDollars, payLabel } from "./pay";
import { asksForAge, scamSigns } from "./posting-checks";
import { termsOfJob, termsOfQuery } from "./words";

test("a 29 February birthday falls on 1 March in other years", () => {
  const noon = (date) => Date.parse(`${date}T20:00:00Z`);
  expect(["2026-02-28", "2026-03-01", "2028-02-28", "2028-02-29"].map((day) => ageAt("2008-02-29", noon(day)))).toEqual(
    [17, 18, 19, 20],
  );
});

test("pay is written with its cents only when it has some, and a pin never overstates it", () => {
  expect(formatPay({ payType: "hourly", payMin: 25.5, payMax: null }, "en")).toBe("$25.50/hr");
  expect(formatPay({ payType: "salaried", payMin: 58_000, payMax: 61_500 }, "es")).toBe("$58,000–$61,500/año");
  expect([
    payLabel({ payType: "hourly", payMin: 21 }, "en"),
    payLabel({ payType: "salaried", payMin: 58_999 }, "en"),
  ]).toEqual(["$21/hr", "$58k"]);
});

test.each([
  ["$18.50", 18.5],
  [" 18,50 ", 18.5],
  ["45,000", 45_000],
  ["45 000", 45_000],
  ["$45,000.00", 45_000],
  ["45.000,50", 45_000.5],
  ["45k", 45_000],
  ["$18.50 per hour", 18.5],
  ["１８.５０", 18.5],
  ["5.2E+04", 52_000],
  ["45.000", Number.NaN],
  ["18-22", Number.NaN],
  ["-5", Number.NaN],
])("%j is read as %d dollars", (typed, dollars) => expect(parseDollars(typed)).toBe(dollars));

test("an application's status never goes back", () => {
  expect(APPLICATION_STATUSES.map((status) => applicationStatusAfter(status, "viewed"))).toEqual([
    "viewed",
    "viewed",
    "replied",
    "closed",
  ]);
});

test("distance agrees with a known one", () => {
  expect(milesBetween({ lat: 39.7392, lng: -104.9903 }, { lat: 45.5202, lng: -122.6742 })).toBeCloseTo(982, -1);
});

describe("words", () => {
  const finds = (query, title) =>
    termsOfQuery(query).every((term) => termsOfJob({ title, employerName: "Joe's Diner", description: "" }).has(term));
  test.each([
    ["enfermeria", "Enfermería"],
    ["cashiers", "Cashier"],
    ["CNA", "Certified Nursing Assistant"],
    ["c.n.a.", "CNA, nights"],
    ["cajera", "Cashier"],
    ["cook", "Cocineros"],
    ["trabajo de almacén", "Warehouse Associate"],
    ["assistant", "Medical Assistant"],
    ["BAKERIES", "Bakery"],
    ["boxes", "Box Packer"],
    ["joes", "Host"],
  ])("%s finds %s", (query, title) => expect(finds(query, title)).toBe(true));

  test.each([
    ["CNA", "Office Assistant"],
    ["cash", "Cashier"],
    ["night cook", "Cook"],
  ])("%s doesn't find %s", (query, title) => expect(finds(query, title)).toBe(false));
});

describe("a posting's wording", () => {
  const job = {
    title: "Cashier",
    schedule: "",
    otherPay: "",
    benefits: "",
    category: "retail",
    noExperience: false,
    payType: "hourly",
    payMin: 20,
    payMax: null,
  };
  test.each([
    [{ description: "Pay a $50 fee to get started." }, ["money"]],
    [{ description: "Hay una cuota de inscripción." }, ["money"]],
    [{ description: "Send your routing number and message us on WhatsApp." }, ["bankDetails", "chatApp"]],
    [{ description: "Easy.", payMin: 95 }, ["pay"]],
    [{ description: "Cash handling, direct deposit, no application fee. We pay $20 an hour." }, []],
    [{ description: "Nights.", category: "healthcare", payMin: 75 }, []],
  ])("%j shows %j", (changes, signs) => expect(scamSigns({ ...job, ...changes })).toEqual(signs));

  test("is noticed when it asks for an age, not when it states a minimum", () => {
    const asks = (description) => asksForAge({ ...job, description });
    expect(["Tell us your age.", "¿Cuántos años tienes?", "You must be 18 or older."].map(asks)).toEqual([
      true,
      true,
      false,
    ]);
  });
});

test("markers never overlap, and account for every job", () => {
  const unit = fc.integer({ min: 0, max: 2000 }).map((step) => step / 2000);
  const screen = fc.record({ width: fc.integer({ min: 300, max: 2600 }), height: fc.integer({ min: 300, max: 1500 }) });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(unit, unit), { maxLength: 600, size: "max" }),
      fc.integer({ min: 1, max: 50 }),
      screen,
      (spots, miles, size) => {
        const bbox = boxAround({ lat: 45.5, lng: -122.7 }, miles);
        const [west, south, east, north] = bbox;
        const points = spots
          .map(([x, y]) => ({ lng: west + x * (east - west), lat: south + y * (north - south) }))
          .filter((point) => boxHolds(bbox, point));
        const clustering = new Clustering(bbox, size);
        for (const [index, { lat, lng }] of points.entries()) clustering.add(index, xOf(lng), yOf(lat));
        const { total, pins, clusters } = clustering.finish();
        expect([total, clusters.reduce((sum, { count }) => sum + count, pins.length)]).toEqual([
          points.length,
          points.length,
        ]);
        expect(
          clusters.filter((cluster) => points.filter((point) => boxHolds(cluster.bbox, point)).length < cluster.count),
        ).toEqual([]);

        const scale = Math.min(size.width / (xOf(east) - xOf(west)), size.height / (yOf(south) - yOf(north)));
        const boxes = [...pins.map((index) => points[index]), ...clusters].map(({ lat, lng, count }) => ({
          x: xOf(lng) * scale,
          y: yOf(lat) * scale,
          half: (count ? MARKER.clusterWidth : MARKER.pinWidth) / 2,
        }));
        const overlap = (a, b) =>
          a !== b && Math.abs(a.x - b.x) < a.half + b.half - 1 && Math.abs(a.y - b.y) < MARKER.height - 1;
        expect(boxes.filter((a) => boxes.some((b) => overlap(a, b)))).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
