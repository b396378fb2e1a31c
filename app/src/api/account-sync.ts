import { useEffect } from "react";
import { useLanguage } from "../i18n/language";
import { useOnline } from "./connectivity";
import { usePushRegistration } from "./push";
import { useRead } from "./reads";
import { useScope } from "./scope";
import { sessionStore, updateUser } from "./session";

/** Keeps the stored user current, and the server told of this device's language and push token. */
export function useAccountSync(): void {
  const { call } = useScope();
  const { data: user } = useRead("account.get", {}, { keep: false });
  const language = useLanguage();
  const online = useOnline();

  useEffect(() => {
    if (user) updateUser(user);
  }, [user]);

  // Mail and push follow the language of the device that was used last.
  useEffect(() => {
    if (!online || sessionStore.getState().session?.user.language === language) return;
    call("account.update", { language }).then(updateUser, console.warn);
  }, [language, online, call]);

  usePushRegistration();
}
