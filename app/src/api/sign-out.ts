import { onlineManager } from "@tanstack/react-query";
import { push } from "../platform/push";
import { secrets } from "../platform/secrets";
import { isPassing, toApiError } from "./errors";
import type { Scope } from "./scope";
import { sessionStore, setSession } from "./session";
import { clientFor } from "./transport";

/** Tokens of sessions that ended here but not yet on the server, which goes on pushing until it hears. */
const KEY = "ended-sessions";

const endedTokens = async () => (await secrets.read(KEY))?.split(" ") ?? [];
const storeTokens = (tokens: string[]) => secrets.write(KEY, tokens.join(" ") || null);

async function tellServer() {
  for (const token of await endedTokens()) {
    const error = await clientFor(token)
      .auth.signOut({})
      .then(() => undefined, toApiError);
    if (error && isPassing(error)) return;
    await storeTokens((await endedTokens()).filter((other) => other !== token));
  }
}

/** Finishes sign-outs that were made offline, now and on each reconnection. */
export function watchSignOuts(): () => void {
  const finish = () => tellServer().catch(console.warn);
  finish();
  return onlineManager.subscribe((online) => online && finish());
}

/** Leaves nothing of the account on this device. */
export async function forgetAccount(scope: Scope): Promise<void> {
  await Promise.allSettled([scope.wipe(), push.dismissAll()]);
  await setSession(null);
}

/** Never waits for the server, so that it works offline. */
export async function signOut(scope: Scope): Promise<void> {
  const { session } = sessionStore.getState();
  if (session) await storeTokens([...(await endedTokens()), session.token]).catch(console.warn);
  await forgetAccount(scope);
  tellServer().catch(console.warn);
}
