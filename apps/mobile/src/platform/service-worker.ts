/** A phone has the app installed, and gets new releases from its store. */
export function registerServiceWorker(): void {}
