import { getCountryCode, rawTimeZones } from "@vvo/tzdb";
import type { Fleet } from "@waytally/shared";
import { countries, type ICountry } from "countries-list";
import { currencies } from "countries-list/currencies";
import type { Locale } from "expo-localization";
import type { Option } from "@/components/ui";

const countryByCode = new Map<string | null, ICountry>(Object.entries(countries));
const countriesInMiles = new Set<string | null>(["US", "GB", "LR", "MM"]);

/** What a new fleet most likely uses. A browser knows no currency, and its zone says more than its language does. */
export function likelySettings(
  timeZone: string,
  { regionCode, currencyCode }: Pick<Locale, "regionCode" | "currencyCode">,
): Pick<Fleet, "timeZone" | "currency" | "distanceUnit"> {
  const country = getCountryCode(timeZone) ?? regionCode;
  return {
    timeZone,
    currency: countryByCode.get(country)?.currency[0] ?? currencyCode ?? "USD",
    distanceUnit: countriesInMiles.has(country) ? "mi" : "km",
  };
}

/** The value in use leads the list, and is there even if the list lacks it, as with an older name of a zone. */
function leadingWith(value: string, options: Option[]): Option[] {
  const own = options.find((option) => option.value === value) ?? { value, label: value };
  return [own, ...options.filter((option) => option !== own)];
}

export function timeZoneOptions(current: string): Option[] {
  const home = getCountryCode(current);
  const homeFirst = [...rawTimeZones].sort((a, b) => Number(b.countryCode === home) - Number(a.countryCode === home));
  const zones = homeFirst.map(({ name, alternativeName, countryName, countryCode, mainCities }) => {
    const country = new Set([countryName, countryByCode.get(countryCode)?.native ?? countryName]);
    const detail = [alternativeName, ...country, mainCities.join(", ")].join(" · ");
    return { value: name, label: name.replaceAll("_", " "), detail };
  });
  return leadingWith(current, [...zones, { value: "UTC", label: "UTC" }]);
}

export function currencyOptions(current: string): Option[] {
  const inUse = new Set<string>(Object.values(countries).flatMap(({ currency }) => currency));
  const options = Object.entries(currencies)
    .filter(([code]) => inUse.has(code))
    .map(([code, { name, native }]) => ({
      value: code,
      label: `${code} · ${native}`,
      detail: name === native ? undefined : name,
    }));
  return leadingWith(current, options);
}
