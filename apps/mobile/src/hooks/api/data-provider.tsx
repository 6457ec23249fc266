import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, type ReactElement, type ReactNode } from "react";
import type { Platform } from "@/platform";
import { installPlatform } from "@/platform/current";
import { queryClient } from "@/services/cache";
import { keepInSync } from "@/store/keep-in-sync";
import { LookupsProvider } from "./lookups";

type Props = { platform: Platform; children: ReactNode };

/** Restores the session, and keeps the cache, the outbox and live updates running for as long as it is mounted. */
export function DataProvider({ platform, children }: Props): ReactElement {
  installPlatform(platform);
  useEffect(() => keepInSync(platform), [platform]);
  return (
    <QueryClientProvider client={queryClient}>
      <LookupsProvider>{children}</LookupsProvider>
    </QueryClientProvider>
  );
}
