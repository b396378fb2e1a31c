import fc from "fast-check";
import { expect, test } from "vitest";
import { formulaMinutes, formulaReachMiles, formulaTimes, streetLimit, TRAVEL_MODES, transitMinutes } from "./travel";

test("the formula drives at 30 mph, bikes at 10 and walks at 3", () => {
  expect(formulaTimes(6)).toEqual({ driveMin: 12, bikeMin: 36, walkMin: 120, transitEstMin: 32 });
});

test("no distance takes one minute", () => {
  expect(formulaTimes(0)).toEqual({ driveMin: 1, bikeMin: 1, walkMin: 1, transitEstMin: 12 });
});

test("transit is estimated from the rounded drive", () => {
  // The drive takes 3.49 minutes, which unrounded would give 16.
  expect(formulaTimes(1.745)).toMatchObject({ driveMin: 3, transitEstMin: 15 });
});

test("a transit limit becomes the longest drive whose estimate fits", () => {
  for (let maxMinutes = 12; maxMinutes <= 240; maxMinutes++) {
    const drive = streetLimit({ mode: "transit", maxMinutes });
    expect(drive.mode).toBe("drive");
    expect(transitMinutes(drive.maxMinutes)).toBeLessThanOrEqual(maxMinutes);
    expect(transitMinutes(drive.maxMinutes + 1)).toBeGreaterThan(maxMinutes);
  }
});

test("transit reaches nothing in under 12 minutes", () => {
  for (const maxMinutes of [1, 10, 11]) expect(formulaReachMiles({ mode: "transit", maxMinutes })).toBe(0);
});

test("a job is inside the formula's reach exactly when its minutes fit", () => {
  const share = fc.integer({ min: 0, max: 2000 }).filter((thousandths) => thousandths !== 1000);
  fc.assert(
    fc.property(
      fc.constantFrom(...TRAVEL_MODES),
      fc.integer({ min: 1, max: 120 }),
      share,
      (mode, maxMinutes, share) => {
        const reach = formulaReachMiles({ mode, maxMinutes });
        const miles = ((reach || 1) * share) / 1000;
        expect(miles < reach).toBe(formulaMinutes(mode, miles) <= maxMinutes);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
