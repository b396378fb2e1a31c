import { MINUTE } from "@local-job-map/core/rules/calendar";
import type { SignUpRole } from "@local-job-map/core/rules/roles";
import { useEffect } from "react";
import type { OutputOf } from "../../api/procedures";
import { useStoredState } from "../../api/stored-state";
import { useWrite } from "../../api/writes";
import { useGo } from "../../navigation/routes";

/** Longer than a code lasts, so that a new one can be asked for without filling the form in again. */
const KEPT_MS = 30 * MINUTE;

type Request = { email: string } & (
  | { purpose: "sign-in" | "reset" }
  | { purpose: "sign-up"; profile: { role: SignUpRole; displayName: string; birthDate: string } }
);

export type Challenge = Request & OutputOf<"auth.requestCode"> & { askedAt: number };

/** What a mailed code is for. It is stored, since a phone may restart the app while its owner reads the mail. */
export function useChallenge() {
  const [stored, setChallenge] = useStoredState<Challenge | undefined>("challenge", undefined);
  const stale = !!stored && stored.askedAt < Date.now() - KEPT_MS;
  useEffect(() => {
    if (stale) setChallenge(undefined);
  }, [stale, setChallenge]);
  return [stale ? undefined : stored, setChallenge] as const;
}

/** Asks for a code and opens the screen that takes it. */
export function useAskForCode(): (request: Request) => Promise<void> {
  const go = useGo();
  const requestCode = useWrite("auth.requestCode");
  const [, setChallenge] = useChallenge();
  return async (request) => {
    const { delivery } = await requestCode.mutateAsync({ email: request.email });
    setChallenge({ ...request, delivery, askedAt: Date.now() });
    go.to("Code");
  };
}
