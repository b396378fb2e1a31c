import type { Role } from "@local-job-map/core/rules/roles";
import { lazy, Suspense, useEffect } from "react";
import { ActivityIndicator } from "react-native";
import { useAccountSync } from "../api/account-sync";
import { useScope } from "../api/scope";
import { useUser } from "../api/user";
import { IconButton } from "../ui/icon-button";
import { Stack } from "../ui/layout";
import { useTheme } from "../ui/theme";
import { toast } from "../ui/toast";
import { Navigator } from "./navigator";
import { useGo } from "./routes";
import { isTab, type ScreenDeclaration } from "./screen";
import { useStrings } from "./strings";

function AccountButton() {
  const go = useGo();
  return <IconButton icon="user" label={useStrings()("account")} onPress={() => go.to("SetupAccount")} />;
}

/** Until the account is set up there is only the setup screen, and Account for a way out. */
function RoleNavigator({ screens }: { screens: ScreenDeclaration[] }) {
  const setup = screens.find((screen) => !isTab(screen) && screen.setup);
  if (useUser().setUp || !setup)
    return <Navigator key="tabs" screens={screens.filter(({ name }) => name !== "SetupAccount")} />;
  const account = screens.filter(({ name }) => name === "SetupAccount" || name === "ChangePassword");
  return <Navigator key="setup" screens={[setup, ...account]} firstAction={<AccountButton />} />;
}

const navigatorOf = (load: () => Promise<{ screens: ScreenDeclaration[] }>) =>
  lazy(async () => {
    const { screens } = await load();
    return { default: () => <RoleNavigator screens={screens} /> };
  });

const NAVIGATORS: Record<Role, ReturnType<typeof navigatorOf>> = {
  seeker: navigatorOf(() => import("./roles/seeker")),
  employer: navigatorOf(() => import("./roles/employer")),
  reviewer: navigatorOf(() => import("./roles/reviewer")),
};

/** A queued write can fail long after its screen has closed. */
function useFailureToasts() {
  const t = useStrings();
  const { store } = useScope().queue;
  useEffect(
    () =>
      store.subscribe(({ writes }, before) => {
        const failed = writes.find(
          ({ error, key }) => error && before.writes.some((write) => write.key === key && !write.error),
        );
        if (failed?.error) toast(t("notSent", { reason: failed.error.message }), { tone: "bad" });
      }),
    [store, t],
  );
}

export function SignedIn() {
  const OfRole = NAVIGATORS[useUser().role];
  useAccountSync();
  useFailureToasts();
  const waiting = (
    <Stack grow justify="center" aria-hidden>
      <ActivityIndicator size="large" color={useTheme().colors.accent} />
    </Stack>
  );
  return (
    <Suspense fallback={waiting}>
      <OfRole />
    </Suspense>
  );
}
