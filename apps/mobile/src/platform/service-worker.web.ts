import { Workbox } from "workbox-window";
import { useNewRelease } from "./new-release";

/**
 * Keeps the app's files in the browser, so that it starts without a network. A new release takes over when the page
 * is next loaded or when the user asks, and never under a form that is being filled in.
 */
export function registerServiceWorker(): void {
  // Browsers offer it only over HTTPS and on localhost.
  if (!("serviceWorker" in navigator)) return;
  const worker = new Workbox("/sw.js");
  const reload = (): void => window.location.reload();
  const open = (): void => {
    worker.addEventListener("controlling", reload);
    worker.messageSkipWaiting();
  };

  worker.addEventListener("waiting", ({ wasWaitingBeforeRegister }) => {
    if (wasWaitingBeforeRegister) return open();
    useNewRelease.setState({ open });
    // Another tab may let it take over first.
    worker.addEventListener("controlling", () => useNewRelease.setState({ open: reload }));
  });

  // Both fail without a network, and are tried again at the next load or return to the tab.
  const ignore = (): void => undefined;
  worker.register().then(() => {
    document.addEventListener("visibilitychange", () => document.hidden || worker.update().catch(ignore));
  }, ignore);
}
