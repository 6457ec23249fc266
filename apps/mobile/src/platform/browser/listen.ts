import type { Unsubscribe } from "../types";

export function listen<Name extends keyof WindowEventMap>(
  names: Name[],
  listener: (event: WindowEventMap[Name]) => void,
): Unsubscribe {
  const listening = new AbortController();
  for (const name of names) window.addEventListener(name, listener, { signal: listening.signal });
  return () => listening.abort();
}
