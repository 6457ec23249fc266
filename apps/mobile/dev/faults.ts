import { refusals, type RefusalCode } from "@waytally/shared";
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { create } from "zustand";
import type { Platform } from "@/platform";

export const faults = [
  { name: "none", label: "No fault", hint: "Requests reach the server." },
  { name: "offline", label: "Offline", hint: "The device has no network." },
  { name: "failing", label: "Server errors", hint: "Every request gets a 500." },
  { name: "refusing", label: "Refusals", hint: "Every write gets a 400." },
  { name: "dropping", label: "Commit, then drop the reply", hint: "Writes are booked, and the app never hears of it." },
] as const;

export const useFault = create<{ fault: (typeof faults)[number]["name"] }>(() => ({ fault: "none" }));

function refusal(config: InternalAxiosRequestConfig, code: RefusalCode): AxiosResponse {
  const [status, message] = refusals[code];
  const data = { success: false, error: { code, message, details: [] } };
  return { config, status, statusText: "", headers: {}, data };
}

/** The same platform, with the chosen fault between the app and its network. */
export function withFaults(platform: Platform): Platform {
  return {
    ...platform,
    async http(config) {
      const { fault } = useFault.getState();
      const writes = config.method !== "get";
      if (fault === "offline") throw new AxiosError("Switched offline", AxiosError.ERR_NETWORK);
      if (fault === "failing") return refusal(config, "internal");
      if (fault === "refusing" && writes) return refusal(config, "invalid_input");
      const reply = await platform.http(config);
      if (fault === "dropping" && writes) throw new AxiosError("Reply dropped", AxiosError.ETIMEDOUT);
      return reply;
    },
    connectivity: {
      watch(listener) {
        const stopDevice = platform.connectivity.watch((on) => listener(on && useFault.getState().fault !== "offline"));
        const stopSwitch = useFault.subscribe(({ fault }, before) => {
          if (fault === "offline" || before.fault === "offline") listener(fault !== "offline");
        });
        return () => {
          stopDevice();
          stopSwitch();
        };
      },
    },
  };
}
