import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Alert } from "react-native";
import { sessionStore } from "../../api/session";
import { storage } from "../../platform/storage";
import { mockClient, renderScreen, sampleUser } from "../../testing/render-screen";
import { AccountScreen } from "./account-screen";
import { ChangePasswordScreen } from "./change-password-screen";

jest.mock("../../api/transport", () => ({ clientFor: () => ({ auth: { signOut: async () => ({}) } }) }));

const alert = jest.spyOn(Alert, "alert");
const press = async (name) => void fireEvent.press(await screen.findByRole("button", { name }));
const session = () => sessionStore.getState().session;

async function answer(title, label) {
  await waitFor(() => expect(alert.mock.lastCall?.[0]).toBe(title));
  const buttons = alert.mock.lastCall[2];
  alert.mockClear();
  await act(async () => buttons.find(({ text }) => text === label).onPress());
}

test("a seeker sees their home, and changes their name", async () => {
  const client = mockClient();
  client.home.get.mockResolvedValue({ home: { street: "1 Home St", city: "Denver", radiusMiles: 10 } });
  client.account.update.mockResolvedValue(sampleUser("seeker", { displayName: "New name" }));
  const { moves } = await renderScreen(AccountScreen, { client });
  await press(/1 Home St, Denver · within 10 mi/);
  expect(moves).toMatchObject([{ name: "HomeSetup" }]);

  await press("Edit your name");
  fireEvent.changeText(screen.getByLabelText("Your name"), " New  name ");
  await press("Save");
  await waitFor(() => expect(session().user.displayName).toBe("New name"));
  expect(client.account.update).toHaveBeenCalledWith({ displayName: "New name" });
});

test("signing out asks first if writes are unsent, and then wipes them", async () => {
  const { queue } = await renderScreen(AccountScreen, { role: "employer", offline: true });
  await act(() => queue.add("messages.send", { id: "m", body: "Hello" }, { refreshes: [] }));

  await press("Sign out");
  await answer("1 change hasn't been sent", "Stay signed in");
  expect(session()).not.toBeNull();

  await press("Sign out");
  await answer("1 change hasn't been sent", "Sign out anyway");
  await waitFor(() => expect(session()).toBeNull());
  expect(await storage.read("test/queue")).toBeUndefined();
});

test("a deletion that gets no answer leaves the person signed in, and says so", async () => {
  await renderScreen(AccountScreen, { role: "reviewer" });
  await press("Delete account");
  await answer("Delete your account?", "Delete for good");
  await screen.findByText(/This needs a connection/);
  expect(session()).not.toBeNull();
});

test("changing the password takes a code, and keeps this device signed in", async () => {
  const client = mockClient();
  client.auth.requestCode.mockResolvedValue({ delivery: "mail" });
  client.auth.resetPassword.mockResolvedValue({ token: "renewed", user: sampleUser("seeker") });
  await renderScreen(ChangePasswordScreen, { client });
  await press("Email me a code");
  fireEvent.changeText(await screen.findByLabelText("Six-digit code"), "123456");
  fireEvent.changeText(screen.getByLabelText("New password"), "a long password");
  await press("Save password");
  await screen.findByText("Password saved.");
  expect(session().token).toBe("renewed");
});
