import { useRoute } from "@react-navigation/native";
import { useMemo, type ComponentType } from "react";
import { ErrorBoundary, Spinner } from "@/components/ui";
import { onDemand } from "@/lib/on-demand";
import type { ScreenDefinition } from "./define-screen";
import { ParamsContext, useGoBack } from "./hooks";
import { NotFoundScreen } from "./not-found-screen";
import { readParams } from "./params";

/** What a navigator mounts for a screen: it checks the params, fetches the code, and contains a crash. */
export function screenComponent({ load, params: rules }: ScreenDefinition): ComponentType {
  const Content = onDemand(load, <Spinner />);
  return function RoutedScreen() {
    const given = useRoute().params;
    const params = useMemo(() => readParams(rules, given), [given]);
    const goBack = useGoBack();
    if (!params) return <NotFoundScreen />;
    return (
      <ParamsContext value={params}>
        <ErrorBoundary onBack={goBack}>
          <Content />
        </ErrorBoundary>
      </ParamsContext>
    );
  };
}
