import type { User } from "@local-job-map/core/contract/account";
import { Session } from "@local-job-map/core/contract/auth";
import * as v from "valibot";
import { createStore, useStore } from "zustand";
import { secrets } from "../platform/secrets";

const KEY = "session";

interface SessionState {
  session: Session | null;
  /** The account whose session the server refused, so that Sign in can say why and fill in the email. */
  expired?: User;
}

export const sessionStore = createStore<SessionState>(() => ({ session: null }));

async function load() {
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), Session), await secrets.read(KEY));
  sessionStore.setState({ session: stored.success ? stored.output : null });
}

/** From then on, a sign-in or sign-out in another browser tab applies here too. */
export function restoreSession(): Promise<void> {
  secrets.watch(KEY, load);
  return load();
}

export async function setSession(session: Session | null, expired?: User): Promise<void> {
  sessionStore.setState({ session, expired });
  await secrets.write(KEY, session && JSON.stringify(session)).catch(console.warn);
}

/** These two ignore an answer that comes for an earlier session. */
export function expireSession(token: string): void {
  const { session } = sessionStore.getState();
  if (session?.token === token) setSession(null, session.user);
}

export function updateUser(user: User): void {
  const { session } = sessionStore.getState();
  if (session?.user.id === user.id) setSession({ ...session, user });
}

export const useSessionState = (): SessionState => useStore(sessionStore);
