import type { User } from "@local-job-map/core/contract/account";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { createScope, type Scope, ScopeContext } from "./scope";
import { expireSession, useSessionState } from "./session";
import { clientFor } from "./transport";
import { UserContext } from "./user";

export function ApiProvider({ scope, user, children }: { scope: Scope; user: User | null; children: ReactNode }) {
  return (
    <ScopeContext value={scope}>
      <UserContext value={user}>
        <QueryClientProvider client={scope.cache}>{children}</QueryClientProvider>
      </UserContext>
    </ScopeContext>
  );
}

function RestoredScope({ token, user, children }: { token?: string; user: User | null; children: ReactNode }) {
  const [scope, setScope] = useState<Scope>();
  const owner = user?.id ?? "signed-out";

  useEffect(() => {
    const created = createScope(owner, clientFor(token), () => token && expireSession(token));
    let wanted = true;
    created.restore().then(() => {
      if (!wanted) return;
      created.start();
      setScope(created);
    });
    return () => {
      wanted = false;
      created.stop();
    };
  }, [owner, token]);

  return (
    scope && (
      <ApiProvider scope={scope} user={user}>
        {children}
      </ApiProvider>
    )
  );
}

/** Each session gets a new tree, so that no screen carries one account's state into another's. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const { session } = useSessionState();
  return (
    <RestoredScope key={session?.token} token={session?.token} user={session?.user ?? null}>
      {children}
    </RestoredScope>
  );
}
