import { use, useEffect, useState } from "react";
import { watchConnectivity } from "./api/connectivity";
import { SessionProvider } from "./api/provider";
import { restoreSession } from "./api/session";
import { watchSignOuts } from "./api/sign-out";
import { UserContext } from "./api/user";
import { signInScreens } from "./features/sign-in/screens";
import { restoreLanguage } from "./i18n/choice";
import { ErrorBoundary } from "./navigation/error-boundary";
import { Frame } from "./navigation/frame";
import { restoreLinks, watchLinks } from "./navigation/links";
import { Navigator } from "./navigation/navigator";
import { SignedIn } from "./navigation/signed-in";

function Screens() {
  return use(UserContext) ? <SignedIn /> : <Navigator screens={signInScreens} />;
}

export function App() {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    const stops = [watchConnectivity(), watchLinks(), watchSignOuts()];
    Promise.allSettled([restoreSession(), restoreLanguage(), restoreLinks()]).then(() => setRestored(true));
    return () => {
      for (const stop of stops) stop();
    };
  }, []);

  return (
    <Frame>
      <ErrorBoundary>
        {restored && (
          <SessionProvider>
            <Screens />
          </SessionProvider>
        )}
      </ErrorBoundary>
    </Frame>
  );
}
