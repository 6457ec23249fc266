import { dayIn, type Day } from "@waytally/shared";
import { useCalendars, useLocales } from "expo-localization";
import { createContext, use, useMemo, useSyncExternalStore, type ReactNode } from "react";
import { AppState } from "react-native";
import { useLanguage, useTranslation } from "@/i18n";
import { createFormat, type Format } from "@/lib/format";
import { useSession } from "@/store/session-store";

const FormatContext = createContext<Format | null>(null);

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 30_000);
  const waking = AppState.addEventListener("change", onTick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

export function FormatProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const fleet = useSession((session) => session.me?.fleet);
  const [{ languageCode, regionCode }] = useLocales();
  const [calendar] = useCalendars();

  const timeZone = fleet?.timeZone ?? calendar.timeZone ?? "UTC";
  const distanceUnit = fleet?.distanceUnit ?? "km";
  const today = useSyncExternalStore(watchClock, () => dayIn(new Date(), timeZone));
  // A browser on Linux can report a region such as "US@posix", which Intl refuses.
  const region = /^([A-Z]{2}|\d{3})$/.test(regionCode ?? "") ? `-${regionCode}` : "";
  const dateLocale = language + region;
  const numberLocale = `${languageCode ?? language}${region}-u-nu-latn`;

  const format = useMemo(
    () => createFormat({ dateLocale, numberLocale, timeZone, distanceUnit, today }, t),
    [dateLocale, numberLocale, timeZone, distanceUnit, today, t],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error("useFormat needs a FormatProvider above it.");
  return format;
}

/** Today in the fleet's zone. It moves on at midnight. */
export const useToday = (): Day => useFormat().today;
