import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { setSession } from "../api/session";
import { App } from "../app";
import { mockClient, sampleUser } from "../testing/render-screen";

const mockServer = mockClient();
jest.mock("../api/transport", () => ({ clientFor: () => mockServer, fetchText: async () => ({ status: 200 }) }));

jest.mock("./roles/seeker", () => {
  const { Text } = require("react-native");
  const { usePushOffer } = require("../api/push");
  const { useParams } = require("./routes");
  const title = (en) => ({ en, es: en });
  const Jobs = () => <Text onPress={usePushOffer()}>Apply</Text>;
  const Thread = () => <Text>Thread {useParams("Thread").id}</Text>;
  return {
    screens: [
      { name: "Map", path: "map", title: title("Map"), icon: "map", useBadge: () => 3, component: Jobs },
      { name: "Thread", path: "thread/:id", title: title("Messages"), component: Thread },
    ],
  };
});

/** As each system hands a tapped push over. */
const tapOn = (path) => ({
  notification: {
    request:
      Platform.OS === "ios"
        ? { content: { data: null }, trigger: { type: "push", payload: { aps: {}, path } } }
        : { content: { data: { path } }, trigger: { type: "push" } },
  },
});

const session = { token: "token", user: sampleUser("seeker") };
const find = (text) => screen.findByText(text, {}, { timeout: 20_000 });

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

test("a tapped push opens its thread, from a cold start and while running", async () => {
  await setSession(session);
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn("/thread/1"));
  render(<App />);
  await find("Thread 1");

  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn("/thread/2")));
  await find("Thread 2");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  await find("Thread 1");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(await screen.findByRole("tab", { name: /Map/ })).toHaveTextContent("Map3");
});

test("a push tapped while signed out waits for sign-in", async () => {
  await setSession(null);
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn("/thread/3"));
  render(<App />);
  await find("Create an account");

  await act(() => setSession(session));
  await find("Thread 3");
});

test("permission is asked for once, not at the start, and the token then reaches the server", async () => {
  mockServer.account.registerDevice.mockResolvedValue({});
  await setSession(session);
  render(<App />);
  const apply = await find("Apply");
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  });
  fireEvent.press(apply);
  fireEvent.press(apply);
  await waitFor(() =>
    expect(mockServer.account.registerDevice).toHaveBeenCalledWith({
      platform: Platform.OS,
      token: "0123456789abcdef",
    }),
  );
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
