import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { currentLanguage } from "../i18n/language";
import { type Device, push } from "../platform/push";
import { useOnline } from "./connectivity";
import { useScope } from "./scope";
import { useUser } from "./user";

const CHANNEL_NAME = { en: "Replies and job news", es: "Respuestas y novedades de empleo" };
const OFFERED = "push-offered";

// Stale at once, so that it is read again on the way back from the phone's settings.
const PERMISSION = { queryKey: ["push-permission"], queryFn: push.permission, staleTime: 0, meta: { keep: false } };

export const usePushPermission = () => useQuery(PERMISSION).data;

export function useAskForPush(): () => Promise<void> {
  const cache = useQueryClient();
  return useCallback(async () => {
    await push.ask(CHANNEL_NAME[currentLanguage()]).catch(console.warn);
    await cache.invalidateQueries({ queryKey: PERMISSION.queryKey });
  }, [cache]);
}

/** For a moment when a person has begun to wait for an answer. It asks once an account. */
export function usePushOffer(): () => void {
  const { values, setValue } = useScope();
  const ask = useAskForPush();
  return useCallback(() => {
    if (values.getState()[OFFERED]) return;
    setValue(OFFERED, true);
    push.permission().then((permission) => (permission === "unasked" ? ask() : undefined), console.warn);
  }, [values, setValue, ask]);
}

/** Ties this phone's token to the session, so that the server drops it at sign-out. */
export function usePushRegistration(): void {
  const { call, cache } = useScope();
  const { role } = useUser();
  const online = useOnline();
  const wanted = usePushPermission() === "granted" && role !== "reviewer" && online;

  useEffect(() => {
    if (!wanted) return;
    const register = (device: Device) => call("account.registerDevice", device).catch(console.warn);
    push.device().then(register, console.warn);
    return push.watch(register, () => cache.invalidateQueries());
  }, [wanted, call, cache]);
}
