import { expect, test } from "@jest/globals";
import { accountExists, noAccount, wrongCode, wrongPassword } from "@local-job-map/core/contract/auth";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { sessionStore } from "../../api/session";
import { mockClient, refused, renderScreen, sampleUser } from "../../testing/render-screen";
import { CodeScreen } from "./code-screen";
import { signInScreens } from "./screens";
import { SignInScreen } from "./sign-in-screen";
import { SignUpScreen } from "./sign-up-screen";
import { WelcomeScreen } from "./welcome-screen";

const email = "seeker@example.com";
const session = { token: "new-token", user: sampleUser("seeker") };
const profile = { role: "seeker", displayName: "Test seeker", birthDate: "2001-05-20" };

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const signedIn = () => waitFor(() => expect(sessionStore.getState().session).toEqual(session), { timeout: 10_000 });
const awaiting = (request) => ({ challenge: { email, delivery: "mail", askedAt: Date.now(), ...request } });

function fillSignUp(year) {
  type("Your name", "Test seeker");
  type("Month", "1");
  type("Day", "1");
  type("Year", String(year));
  type("Email", " Seeker@Example.com ");
}

test("Welcome signs in to a sample account in the demo", async () => {
  const client = mockClient();
  client.site.info.mockResolvedValue({ demo: true, mapStyleUrl: null });
  client.demo.signIn.mockResolvedValue(session);
  await renderScreen(WelcomeScreen, { client, role: null });

  await press("Sample seeker in Portland");
  await signedIn();
  expect(client.demo.signIn).toHaveBeenCalledWith({ role: "seeker", area: "portland" });
});

test("Welcome switches language, and offers no samples outside the demo", async () => {
  const { moves } = await renderScreen(WelcomeScreen, { role: null });
  expect(screen.queryByText("Sample employer")).toBeNull();
  await press("Español");
  await press("Crear una cuenta");
  expect(moves).toMatchObject([{ name: "SignUp" }]);
});

test("Sign up checks the role's age before it asks for a code", async () => {
  const client = mockClient();
  client.auth.requestCode.mockResolvedValue({ delivery: "log" });
  await renderScreen(SignUpScreen, { client, role: null, screens: signInScreens.slice(-1) });
  fireEvent.press(screen.getByRole("radio", { name: /Hire people/ }));
  fillSignUp(new Date().getFullYear() - 17);
  await press("Email me a code");
  await screen.findByText("You must be 18 or older to hire here.");
  expect(client.auth.requestCode).not.toHaveBeenCalled();

  fillSignUp(1990);
  await press("Email me a code");
  await screen.findByText("Your code is in the server's log");
  expect(client.auth.requestCode).toHaveBeenCalledWith({ email });
});

test("Sign in shows a wrong password, and tries again by itself when no answer comes", async () => {
  const client = mockClient();
  client.auth.signIn
    .mockRejectedValueOnce(refused(wrongPassword()))
    .mockRejectedValueOnce(new TypeError("Network request failed"))
    .mockResolvedValue(session);
  await renderScreen(SignInScreen, { client, role: null });
  type("Email", email);
  type("Password", "a long password");
  await press("Sign in");
  await screen.findByText(wrongPassword.phrase.en);

  await press("Sign in");
  await screen.findByText("Can't sign in right now");
  await signedIn();
});

test("Code shows a wrong code, and signs in to an account that the address already has", async () => {
  const client = mockClient();
  client.auth.signUp.mockRejectedValueOnce(refused(wrongCode())).mockRejectedValue(refused(accountExists()));
  client.auth.signIn.mockResolvedValue(session);
  await renderScreen(CodeScreen, { client, role: null, stored: awaiting({ purpose: "sign-up", profile }) });
  type("Six-digit code", "111111");
  await press("Create my account");
  await screen.findByText(wrongCode.phrase.en);

  type("Six-digit code", "123 456");
  await press("Create my account");
  await signedIn();
  expect(client.auth.signIn).toHaveBeenCalledWith({ email, code: "123456" });
});

test("Code offers sign-up to an address with no account", async () => {
  const client = mockClient();
  client.auth.signIn.mockRejectedValue(refused(noAccount()));
  const { moves } = await renderScreen(CodeScreen, { client, role: null, stored: awaiting({ purpose: "sign-in" }) });
  type("Six-digit code", "123456");
  await press("Sign in");
  await press("Create an account");
  expect(moves).toMatchObject([{ name: "SignUp" }]);
});

test("Code forgets a sign-up that was abandoned", async () => {
  await renderScreen(CodeScreen, { role: null, stored: awaiting({ purpose: "sign-up", profile, askedAt: 0 }) });
  expect(screen.getByText("No code is waiting")).toBeTruthy();
});
