import { ApiError, type Client } from "@local-job-map/core/client";
import type { User } from "@local-job-map/core/contract/account";
import type { Refusal } from "@local-job-map/core/contract/refusal";
import type { Language } from "@local-job-map/core/rules/language";
import type { Role } from "@local-job-map/core/rules/roles";
import { createNavigationContainerRef, NavigationContainer, type ParamListBase } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { onlineManager } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { type DeepMockProxy, mockDeep } from "jest-mock-extended";
import { type ComponentType, type ReactNode, useEffect } from "react";
import { ApiProvider } from "../api/provider";
import { createScope } from "../api/scope";
import { setSession } from "../api/session";
import { i18n } from "../i18n/language";
import { Frame } from "../navigation/frame";
import { isTab, type ScreenDeclaration } from "../navigation/screen";

export const sampleUser = (role: Role, changes: Partial<User> = {}): User => ({
  id: `${role}-1`,
  role,
  email: "seeker@example.com",
  displayName: "Test seeker",
  birthDate: "2001-05-20",
  language: "en",
  mailOn: true,
  setUp: true,
  ...changes,
});

/** What the client throws for one of the contract's refusals. */
export const refused = ({ status, code, phrase, details: { field } }: Refusal) =>
  new ApiError(status, { code, message: phrase.en, fields: field ? [{ path: field, message: phrase.en }] : [] });

/** A call that a test gives no answer for fails as if there were no connection. */
export const mockClient = (): DeepMockProxy<Client> =>
  mockDeep<Client>({ fallbackMockImplementation: () => Promise.reject(new Error("No answer")) });

interface Setup {
  client?: Client;
  /** Null for a signed-out screen. */
  role?: Role | null;
  user?: Partial<User>;
  params?: object;
  language?: Language;
  offline?: boolean;
  /** What `useStoredState` finds. */
  stored?: Record<string, unknown>;
  /** Further screens that the test walks on to. */
  screens?: ScreenDeclaration[];
}

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

/** Renders a screen with the app's providers, its real cache and queue, and a mock client. */
export async function renderScreen(Screen: ComponentType, setup: Setup = {}) {
  const { client = mockClient(), role = "seeker", language = "en", screens = [] } = setup;
  const user = role && sampleUser(role, setup.user);
  const scope = createScope("test", client, () => {});
  await scope.wipe();
  await setSession(user && { token: "test-token", user });
  await i18n.changeLanguage(language);
  onlineManager.setOnline(!setup.offline);
  scope.values.setState(setup.stored ?? {});

  function Running({ children }: { children: ReactNode }) {
    useEffect(() => {
      scope.start();
      return () => {
        scope.stop();
        // Clearing cancels the cache's timers, which the screens set as they unmount.
        setTimeout(() => scope.cache.clear());
      };
    }, []);
    return children;
  }

  const navigation = createNavigationContainerRef<ParamListBase>();
  /** The payload of each move to a screen that isn't rendered here, such as `{ name: "Job", params: { id } }`. */
  const moves: unknown[] = [];
  render(
    <Running>
      <ApiProvider scope={scope} user={user}>
        <Frame>
          <NavigationContainer
            ref={navigation}
            initialState={{ index: 1, routes: [{ name: "Before" }, { name: "Screen", params: setup.params }] }}
            onUnhandledAction={({ payload }) => moves.push(payload)}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Before" component={Elsewhere} />
              <Stack.Screen name="Screen" component={Screen} />
              {screens.map(
                (each) => !isTab(each) && <Stack.Screen key={each.name} name={each.name} component={each.component} />,
              )}
            </Stack.Navigator>
          </NavigationContainer>
        </Frame>
      </ApiProvider>
    </Running>,
  );
  await act(async () => {});
  return { moves, queue: scope.queue, wentBack: () => navigation.getCurrentRoute()?.name === "Before" };
}
