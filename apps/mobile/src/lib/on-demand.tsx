import { useEffect, useState, type ComponentType, type ReactNode } from "react";
import { useErrorBoundary } from "react-error-boundary";

/**
 * A component whose code is fetched when it is first shown. Unlike `React.lazy`, it does not remember a failed fetch,
 * so "Try again" works once the signal is back.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  meanwhile: ReactNode = null,
): ComponentType<Props> {
  const cache: { part?: ComponentType<Props> } = {};
  const fetchPart = async () => (cache.part = await load());

  return function OnDemand(props) {
    const [Part, setPart] = useState(() => cache.part);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!Part) fetchPart().then((part) => setPart(() => part), showBoundary);
    }, [Part, showBoundary]);
    return Part ? <Part {...props} /> : meanwhile;
  };
}
