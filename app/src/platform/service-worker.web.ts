/** The worker downloads the whole app, so it waits until the first screen has had the connection to itself. */
const HEAD_START_MS = 1500;

/** Makes the web app start offline. Browsers offer service workers only over HTTPS and on localhost. */
export function registerServiceWorker(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const register = () => navigator.serviceWorker.register("/service-worker.js").catch(console.warn);
  addEventListener("load", () => setTimeout(register, HEAD_START_MS));
}
