import { expect, test } from "@jest/globals";
import { formats } from "./format";

const now = new Date(2027, 0, 6, 9).getTime();

test("a calendar date is the same day in every time zone", () => {
  expect(formats.en.date("2027-01-15")).toBe("Jan 15, 2027");
  expect(formats.es.date("2027-01-15")).toMatch(/^15 (de )?ene/);
});

test("days are counted by the calendar, not in 24 hours", () => {
  expect(formats.en.when(new Date(2027, 0, 6, 0, 5).getTime(), now)).toMatch(/^12:05\sAM$/);
  expect(formats.es.when(new Date(2027, 0, 5, 23).getTime(), now)).toBe("Ayer");
  expect(formats.en.day("2027-01-07", now)).toBe("Jan 7");
  expect(formats.en.day("2026-12-30", now)).toBe("Dec 30, 2026");
});

test("miles and minutes", () => {
  expect([0, 0.44, 6, 9.96, 12.4].map(formats.en.miles)).toEqual(["0 mi", "0.4 mi", "6 mi", "10 mi", "12 mi"]);
  expect([1, 59, 60, 125].map(formats.en.minutes)).toEqual(["1 min", "59 min", "1 hr", "2 hr 5 min"]);
});
