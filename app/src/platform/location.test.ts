import { afterEach, expect, jest, test } from "@jest/globals";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { locate } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
afterEach(() => jest.useRealTimers());

test("a fix comes with its accuracy", async () => {
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 45.5, longitude: -122.6, accuracy: 12 } });
  expect(await locate()).toEqual({ lat: 45.5, lng: -122.6, accuracyMeters: 12 });
});

test("a refusal is told apart from having no fix in ten seconds", async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, status: "denied" });
  expect(await locate()).toBe("denied");

  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const fix = locate();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await fix).toBe("unavailable");
});
